import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CORNER, GAP } from '../../constants/layout.js';
import { ALARM_COLORS } from '../../constants/theme.js';
import { SECOND } from '../../constants/time.js';
import { useDrive } from '../../hooks/useDrive.js';
import { useIsLandscape } from '../../hooks/useIsLandscape.js';
import { text } from '../../i18n/index.js';
import { answerImOk, answerWithNearestStop } from '../../stores/drive.js';

const { ground, ink, buttonInk } = ALARM_COLORS;

function Answer({ label, isMain = false, disabled = false, onPress }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.answer,
        isMain && styles.main,
        disabled && styles.locked,
        pressed && styles.pressed,
      ]}
    >
      <Text
        variant="headlineMedium"
        maxFontSizeMultiplier={1.3}
        style={{ color: isMain ? buttonInk : ink }}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function AlarmOverlay() {
  const isLandscape = useIsLandscape();
  const shown = useDrive(
    ({ alarm, now }) =>
      alarm && {
        cause: alarm.cause,
        lockS: Math.max(0, Math.ceil((alarm.lockedUntil - now) / SECOND)),
      },
  );
  if (!shown) return null;

  const { cause, lockS } = shown;
  return (
    <SafeAreaView
      role="alertdialog"
      aria-modal
      aria-label={text.alarm.title}
      style={styles.overlay}
    >
      <View style={[styles.content, isLandscape && styles.sideBySide]}>
        <View style={styles.message}>
          <Icon source="alert" size={96} color={ink} />
          <Text variant="displayMedium" maxFontSizeMultiplier={1.3} style={styles.words}>
            {text.alarm.title}
          </Text>
          <Text variant="titleLarge" maxFontSizeMultiplier={1.3} style={styles.words}>
            {text.alarm.causes[cause]}
          </Text>
        </View>
        <View style={[styles.answers, isLandscape && styles.half]}>
          <Answer isMain label={text.alarm.nearestStop} onPress={answerWithNearestStop} />
          <Answer
            label={lockS > 0 ? text.alarm.imOkIn(lockS) : text.alarm.imOk}
            disabled={lockS > 0}
            onPress={answerImOk}
          />
        </View>
      </View>
    </SafeAreaView>
  );
}

/** Keeps a screen reader out of what the overlay covers. */
export function BehindAlarm({ children }) {
  const isCovered = useDrive(({ alarm }) => alarm !== null) ?? false;
  return (
    <View collapsable={false} aria-hidden={isCovered} style={styles.half}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, backgroundColor: ground },
  content: { flex: 1, padding: GAP.lg, gap: GAP.lg },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  message: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP.sm },
  words: { color: ink, textAlign: 'center' },
  answers: { gap: GAP.md, justifyContent: 'center' },
  answer: {
    minHeight: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER,
    borderWidth: 3,
    borderColor: ink,
  },
  main: { backgroundColor: ink },
  locked: { borderStyle: 'dashed' },
  pressed: { opacity: 0.8 },
});
