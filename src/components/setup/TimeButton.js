import { Pressable, StyleSheet, View } from 'react-native';
import { Text, TextInput, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { timeOfDayText } from '../../utils/timeOfDay.js';

/** Looks like an outlined field holding a time, and opens a picker when pressed. */
export function TimeButton({ label, value, placeholder, error, onPress }) {
  const { colors } = useTheme();
  const text = value ? timeOfDayText(value) : placeholder;
  const color = value ? colors.onSurface : colors.onSurfaceVariant;

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <View style={styles.inert}>
        <TextInput
          mode="outlined"
          label={label}
          value={text}
          error={error}
          render={() => (
            <View style={styles.content}>
              <Text variant="bodyLarge" numberOfLines={1} style={{ color }}>
                {text}
              </Text>
            </View>
          )}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  inert: { pointerEvents: 'none' },
  content: { minHeight: 56, justifyContent: 'center', paddingHorizontal: GAP.md },
});
