import { Text, useTheme } from 'react-native-paper';

/** Secondary text, or with `isError` what is wrong with the field beside it. */
export function Hint({ isError = false, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Text
      variant="bodyMedium"
      role={isError ? 'alert' : undefined}
      style={[{ color: isError ? colors.error : colors.onSurfaceVariant }, style]}
      {...props}
    />
  );
}
