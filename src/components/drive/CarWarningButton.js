import { useTheme } from 'react-native-paper';
import { text } from '../../i18n/index.js';
import { reportCarWarning } from '../../stores/drive.js';
import { Action } from '../common/Action.js';

export function CarWarningButton() {
  const { colors } = useTheme();
  return (
    <Action
      driving
      mode="outlined"
      icon="coffee"
      buttonColor={colors.warnContainer}
      textColor={colors.onWarnContainer}
      label={text.drive.carWarned}
      onPress={reportCarWarning}
    />
  );
}
