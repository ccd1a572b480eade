import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { TARGET } from '../../constants/layout.js';

export function IconAction({ label, ...props }) {
  return <IconButton accessibilityLabel={label} style={styles.icon} {...props} />;
}

const styles = StyleSheet.create({
  icon: { width: TARGET.parked, height: TARGET.parked, borderRadius: TARGET.parked, margin: 0 },
});
