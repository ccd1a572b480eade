import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP, TARGET } from '../../constants/layout.js';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { dotState } from '../../rules/drive/blindness.js';

/** Grey is for a camera that is meant to be idle, amber for one that should see and does not. */
const TONES = { watching: 'ok', paused: 'outline', off: 'outline', looking: 'outline' };

/** What the camera sees, in a colour and in words. A tap leads to calibration. */
export function CameraDot() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const state = useDrive(dotState);
  if (!state) return null;

  const tone = TONES[state] ?? 'warn';
  const isAmber = tone === 'warn';
  const color = isAmber ? colors.onWarnContainer : colors.onSurface;
  const backgroundColor = isAmber ? colors.warnContainer : colors.surfaceVariant;
  return (
    <Pressable
      role="button"
      accessibilityHint={text.drive.recalibrate}
      onPress={() => navigation.navigate('Recalibrate', { startsAtOnce: isAmber })}
      style={({ pressed }) => [styles.pill, { backgroundColor }, pressed && styles.pressed]}
    >
      <View testID={`dot-${tone}`} style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <Text variant="titleMedium" aria-live="polite" style={[styles.words, { color }]}>
        {text.dot[state]}
      </Text>
      {isAmber && <Icon source="camera-retake-outline" size={22} color={color} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: GAP.sm,
    minHeight: TARGET.parked,
    paddingHorizontal: GAP.md,
    borderRadius: TARGET.parked / 2,
  },
  pressed: { opacity: 0.7 },
  dot: { width: 14, height: 14, borderRadius: 7 },
  words: { flexShrink: 1, lineHeight: 20 },
});
