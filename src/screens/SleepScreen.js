import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../components/common/Action.js';
import { Callout } from '../components/common/Callout.js';
import { Choices } from '../components/common/Choices.js';
import { Hint } from '../components/common/Hint.js';
import { Panel } from '../components/common/Panel.js';
import { Column } from '../components/common/Screen.js';
import { HealthPanel } from '../components/setup/HealthPanel.js';
import { PlanPreview } from '../components/setup/PlanPreview.js';
import { SetupStep } from '../components/setup/SetupStep.js';
import { SleepCautions } from '../components/setup/SleepCautions.js';
import { TimeField } from '../components/setup/TimeField';
import { GAP } from '../constants/layout.js';
import { HOUR } from '../constants/time.js';
import { useNow } from '../hooks/useNow.js';
import { text } from '../i18n/index.js';
import { healthSource } from '../services/health/healthSource';
import { acceptSleep, editSleep, sleepEntry } from '../stores/sleep.js';
import { useTrip } from '../stores/trip.js';

/** For each field, the problems that are its own. */
const FIELDS = {
  bed: { label: text.sleep.bedtime, problems: ['noBed', 'tooLong'] },
  wake: { label: text.sleep.wakeTime, problems: ['noWake', 'futureWake', 'tooLong'] },
};

export function SleepScreen({ navigation }) {
  const sleepForm = useTrip((trip) => trip.sleepForm);
  const health = useTrip((trip) => trip.health);
  const [hasPressedNext, setPressedNext] = useState(false);
  const { sleep, problem } = sleepEntry({ sleepForm, health }, useNow());
  // An empty field is no mistake until the driver tries to go on.
  const shownProblem = hasPressedNext || (sleepForm.bed && sleepForm.wake) ? problem : null;

  function next() {
    setPressedNext(true);
    if (!sleep) return;
    acceptSleep(sleep);
    navigation.navigate('Camera');
  }

  return (
    <SetupStep
      step={3}
      title={text.sleep.title}
      footer={<Action label={text.app.next} onPress={next} />}
    >
      <Column>
        <Panel title={text.sleep.question}>
          <View style={styles.times}>
            {Object.entries(FIELDS).map(([field, { label, problems }]) => (
              <View key={field} style={styles.time}>
                <TimeField
                  label={label}
                  value={sleepForm[field]}
                  error={problems.includes(shownProblem)}
                  onChange={(time) => editSleep({ [field]: time })}
                />
              </View>
            ))}
          </View>
          {shownProblem && <Hint isError>{text.sleep.problems[shownProblem]}</Hint>}
          <Hint>{text.sleep.woke}</Hint>
          <Choices
            label={text.sleep.woke}
            options={['today', 'yesterday']}
            labels={text.sleep.days}
            chosen={sleepForm.wakeDay}
            onPress={(wakeDay) => editSleep({ wakeDay })}
          />
          {sleep && <Callout icon="bed-outline" title={text.sleep.slept(sleep.hours * HOUR)} />}
        </Panel>
        {sleep && <SleepCautions sleep={sleep} />}
        {healthSource.isOffered && <HealthPanel />}
        {sleep && <PlanPreview sleep={sleep} />}
      </Column>
    </SetupStep>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', gap: GAP.sm },
  time: { flex: 1 },
});
