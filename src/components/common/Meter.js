import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { clamp } from '../../utils/clamp.js';

/** A bar filled to `share`, 0 to 1. It does not animate, so that a blink shows at once. */
export function Meter({ label, share, color }) {
  const { colors } = useTheme();
  const percent = Math.round(clamp(share, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.outlineVariant }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color ?? colors.primary }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: GAP.sm, borderRadius: GAP.xs, overflow: 'hidden' },
});
