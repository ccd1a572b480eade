import { useNavigation } from '@react-navigation/native';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { hasBreakQuestion } from '../../rules/drive/breaks.js';
import { Action } from '../common/Action.js';
import { CameraDot } from './CameraDot.js';

/** On a screen that covers Drive: what the camera sees, and the way back to a break card. */
export function MonitorStrip() {
  const navigation = useNavigation();
  const hasQuestion = useDrive(hasBreakQuestion);
  return (
    <>
      {hasQuestion && (
        <Action
          driving
          icon="coffee"
          label={text.drive.seeProposal}
          onPress={() => navigation.popToTop()}
        />
      )}
      <CameraDot />
    </>
  );
}
