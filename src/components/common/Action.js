import { StyleSheet } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { CORNER, GAP, TARGET } from '../../constants/layout.js';

/** The app's button. `driving` makes it big enough for the wheel; `grow` shares out a row. */
export function Action({ label, mode = 'contained', driving = false, grow = false, ...props }) {
  const { colors, fonts } = useTheme();
  const isPlain = mode === 'text' || mode === 'outlined';
  return (
    <Button
      mode={mode}
      // The primary blue is too pale for text on a tinted card.
      textColor={isPlain ? colors.link : undefined}
      style={[styles.button, grow && styles.grow]}
      contentStyle={{ minHeight: driving ? TARGET.driving : TARGET.parked }}
      labelStyle={[driving && fonts.titleMedium, grow && !props.icon && styles.snug]}
      {...props}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER },
  grow: { flexGrow: 1, flexShrink: 1 },
  snug: { marginHorizontal: GAP.sm },
});
