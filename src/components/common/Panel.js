import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CORNER, GAP } from '../../constants/layout.js';

/** A tinted card. */
export function Panel({ title, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors.surfaceVariant }, style]} {...props}>
      {title && (
        <Text variant="titleMedium" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: CORNER,
    padding: GAP.md,
    gap: GAP.sm,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)',
  },
});
