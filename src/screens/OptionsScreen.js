import { Icon } from 'react-native-paper';
import { AlarmCheck } from '../components/common/AlarmCheck.js';
import { Choices } from '../components/common/Choices.js';
import { Header } from '../components/common/Header.js';
import { Hint } from '../components/common/Hint.js';
import { Panel } from '../components/common/Panel.js';
import { PressableRow } from '../components/common/PressableRow.js';
import { Row } from '../components/common/Row.js';
import { Column, Screen } from '../components/common/Screen.js';
import { StepperRow } from '../components/common/StepperRow.js';
import { SwitchRow } from '../components/common/SwitchRow.js';
import { UnsavedNote } from '../components/common/UnsavedNote.js';
import { MonitorStrip } from '../components/drive/MonitorStrip.js';
import { text } from '../i18n/index.js';
import { SENSITIVITIES } from '../rules/preferences.js';
import { SCHEDULE } from '../rules/thresholds.js';
import { healthSource } from '../services/health/healthSource';
import { setPreferences, usePreferences } from '../stores/preferences.js';
import { setHealthAccess } from '../stores/sleep.js';
import { useTrip } from '../stores/trip.js';

/** Settings. Each control applies at once, in mid-drive too. */
export function OptionsScreen({ navigation }) {
  const preferences = usePreferences((store) => store.preferences);
  const isDriving = useTrip((trip) => trip.drive !== null);
  const volumePercent = Math.round(preferences.alertVolume * 100);

  return (
    <Screen
      header={<Header title={text.settings.title} hasBack hasSettings={false} />}
      footer={isDriving && <MonitorStrip />}
    >
      <Column>
        <UnsavedNote />
        <AlarmCheck>
          <StepperRow
            icon="volume-high"
            title={text.settings.volume}
            detail={text.settings.volumeValue(volumePercent)}
            value={volumePercent}
            least={0}
            most={100}
            step={20}
            onChange={(percent) => setPreferences({ alertVolume: percent / 100 })}
          />
          <SwitchRow
            icon="vibrate"
            title={text.settings.vibration}
            isOn={preferences.vibration}
            onChange={(vibration) => setPreferences({ vibration })}
          />
        </AlarmCheck>
        <Panel title={text.settings.breaks}>
          <StepperRow
            icon="timer-outline"
            title={text.settings.interval}
            detail={text.settings.intervalValue(preferences.breakIntervalMin)}
            value={preferences.breakIntervalMin}
            {...SCHEDULE.intervalMin}
            step={15}
            onChange={(breakIntervalMin) => setPreferences({ breakIntervalMin })}
          />
          <Row
            icon="tune"
            title={text.settings.sensitivity}
            detail={text.settings.sensitivityHint}
          />
          <Choices
            label={text.settings.sensitivity}
            options={SENSITIVITIES}
            labels={text.settings.sensitivities}
            chosen={preferences.sensitivity}
            onPress={(sensitivity) => setPreferences({ sensitivity })}
          />
        </Panel>
        <Panel title={text.settings.privacy}>
          <SwitchRow
            icon="heart-pulse"
            title={text.settings.health}
            detail={healthSource.isOffered ? text.settings.healthHint : text.settings.noHealthStore}
            isOn={preferences.healthEnabled}
            disabled={!healthSource.isOffered}
            onChange={setHealthAccess}
          />
          <PressableRow
            icon="information-outline"
            title={text.settings.showNotice}
            onPress={() => navigation.navigate('Notice')}
          >
            <Icon source="chevron-right" size={24} />
          </PressableRow>
        </Panel>
        <Hint>{text.settings.credits}</Hint>
      </Column>
    </Screen>
  );
}
