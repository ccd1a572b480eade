import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import { create } from 'zustand';
import { CORNER } from '../../constants/layout.js';
import { useIsLandscape } from '../../hooks/useIsLandscape.js';
import { text } from '../../i18n/index.js';

/** Where in the window the Camera step wants the preview, or null. */
export const usePreviewPlace = create(() => ({ rect: null }));

/** Always the sensor's own shape, because iOS crops each still to the preview's. */
export const previewSize = (longer, isLandscape) =>
  isLandscape ? { width: longer, height: longer * 0.75 } : { width: longer * 0.75, height: longer };

/** Holds a place for the preview, which the camera host lays over it. */
export function PreviewSlot() {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const isLandscape = useIsLandscape();
  const isFocused = useIsFocused();
  const slot = useRef(null);
  const [layout, setLayout] = useState(null);
  const longer = Math.min(320, Math.round((isLandscape ? width * 0.3 : height * 0.28) / 4) * 4);

  useEffect(() => {
    if (!isFocused) return undefined;
    let isCurrent = true;
    slot.current.measureInWindow((left, top, slotWidth, slotHeight) => {
      const rect = { left, top, width: slotWidth, height: slotHeight };
      if (isCurrent && slotWidth > 0) usePreviewPlace.setState({ rect });
    });
    return () => {
      isCurrent = false;
      usePreviewPlace.setState({ rect: null });
    };
  }, [isFocused, layout, width, height]);

  return (
    <View
      ref={slot}
      accessible
      role="img"
      aria-label={text.camera.preview}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      style={[
        styles.slot,
        previewSize(longer, isLandscape),
        { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Icon source="face-recognition" size={longer / 3} color={colors.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { borderRadius: CORNER, alignItems: 'center', justifyContent: 'center' },
});
