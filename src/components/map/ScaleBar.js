import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';

export function ScaleBar({ distanceM, width, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.scale, style]}>
      <Text variant="labelSmall" style={[styles.figure, { color: colors.onSurfaceVariant }]}>
        {distanceM < 1000 ? `${distanceM} m` : `${distanceM / 1000} km`}
      </Text>
      <View style={[styles.bar, { width, borderColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { position: 'absolute', margin: GAP.sm + GAP.xs, alignItems: 'center' },
  figure: { marginBottom: -2 },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
