import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';

const SIZE = 104;

/** The one main action of Drive and of Break. */
export function RoundButton({ icon, label, onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <LinearGradient colors={[colors.primary, colors.link]} style={styles.face}>
        <Icon source={icon} size={32} color={colors.onPrimary} />
        <Text
          variant="labelLarge"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { color: colors.onPrimary }]}
        >
          {label}
        </Text>
      </LinearGradient>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', borderRadius: SIZE, boxShadow: '0 3px 8px rgba(0, 0, 0, 0.3)' },
  pressed: { opacity: 0.85, transform: [{ scale: 0.96 }] },
  face: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    padding: GAP.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { textAlign: 'center', lineHeight: 16 },
});
