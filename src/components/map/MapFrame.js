import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { roomIn } from './room.js';

/** One picture to a screen reader, deaf to touch. Calls `children(room)` once it has a size. */
export function MapFrame({ label, style, inset, target, children }) {
  const { colors } = useTheme();
  const [size, setSize] = useState(null);

  // A covered screen measures zero on the web.
  function keepSize({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0)
      setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={keepSize}
      style={[styles.frame, { backgroundColor: colors.backgroundFade }, style]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {size && children(roomIn(size, inset, target))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
