import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';
import { TARGET } from '../../constants/layout.js';
import { Row } from './Row.js';

/** The whole row is the switch, so that it is easy to hit. */
export function SwitchRow({ isOn, onChange, disabled = false, ...row }) {
  return (
    <TouchableRipple
      role="switch"
      aria-label={row.title}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Row {...row} style={styles.target}>
        <View aria-hidden style={styles.inert}>
          <Switch value={isOn} disabled={disabled} focusable={false} />
        </View>
      </Row>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET.parked },
  inert: { pointerEvents: 'none' },
});
