import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { TARGET } from '../../constants/layout.js';
import { Row } from './Row.js';

export function PressableRow({ onPress, ...row }) {
  return (
    <TouchableRipple role="button" onPress={onPress}>
      <Row {...row} style={styles.target} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TARGET.parked, paddingVertical: 2 } });
