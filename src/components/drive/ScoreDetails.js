import { Divider } from 'react-native-paper';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { isCarWarningStanding } from '../../rules/drive/carWarning.js';
import { levelLimits } from '../../rules/score.js';
import { usePreferences } from '../../stores/preferences.js';
import { Callout } from '../common/Callout.js';
import { Hint } from '../common/Hint.js';
import { Popup } from '../common/Popup.js';
import { Row } from '../common/Row.js';

const ICONS = {
  sleep: 'bed-outline',
  riskWindow: 'clock-alert-outline',
  driving: 'steering',
  steps: 'walk',
  camera: 'eye-outline',
};

export function ScoreDetails({ onClose }) {
  const { warn, alert } = levelLimits(usePreferences((store) => store.preferences.sensitivity));
  const shown = useDrive((drive) => ({
    ...drive.fatigue.parts,
    total: drive.fatigue.score,
    hasCarWarned: isCarWarningStanding(drive),
  }));
  if (!shown) return null;

  return (
    <Popup title={text.gauge.title} onClose={onClose}>
      {Object.entries(ICONS).map(([part, icon]) => (
        <Row key={part} icon={icon} title={text.gauge.parts[part]} value={`+${shown[part]}`} />
      ))}
      <Divider />
      <Row title={text.gauge.total} value={shown.total} />
      <Hint>{text.gauge.thresholds(warn, alert)}</Hint>
      {shown.hasCarWarned && <Callout tone="warn" message={text.drive.carWarningStands} />}
    </Popup>
  );
}
