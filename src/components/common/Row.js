import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { Hint } from './Hint.js';

/** An icon, a line or two, and at the right a `value` or a control. */
export function Row({ icon, title, detail, value, lines, style, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon source={icon} size={24} color={colors.primary} />}
      <View style={styles.words}>
        <Text variant="bodyLarge" numberOfLines={lines}>
          {title}
        </Text>
        {detail ? <Hint numberOfLines={lines}>{detail}</Hint> : null}
      </View>
      {value !== undefined && <Text variant="titleMedium">{value}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, paddingVertical: GAP.xs },
  words: { flex: 1 },
});
