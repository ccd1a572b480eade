import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { text } from '../../i18n/index.js';
import { useTrip } from '../../stores/trip.js';
import { Hint } from '../common/Hint.js';
import { Meter } from '../common/Meter.js';

function LabelledMeter(props) {
  return (
    <View>
      <Hint>{props.label}</Hint>
      <Meter {...props} />
    </View>
  );
}

/** How far calibration has got, with its live meters. */
export function CalibrationStatus() {
  const { colors } = useTheme();
  const { stage, progress = 0, eyeOpening } = useTrip((trip) => trip.cameraSetup);
  const isLive = stage === 'finding' || stage === 'measuring';
  return (
    <View style={styles.status}>
      <Text variant="titleMedium" role="status">
        {text.camera.stages[stage]}
      </Text>
      {(isLive || stage === 'ready') && (
        <LabelledMeter label={text.camera.progress} share={isLive ? progress : 1} />
      )}
      {isLive && (
        <LabelledMeter label={text.camera.eyeOpening} share={eyeOpening ?? 0} color={colors.ok} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexShrink: 1, gap: GAP.sm } });
