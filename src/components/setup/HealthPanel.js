import { useEffect } from 'react';
import { text } from '../../i18n/index.js';
import { currentPreferences } from '../../stores/preferences.js';
import { readHealth } from '../../stores/sleep.js';
import { currentTrip, useTrip } from '../../stores/trip.js';
import { Action } from '../common/Action.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { Row } from '../common/Row.js';

function Snapshot({ steps, restingHr, sleepHours }) {
  return (
    <>
      {sleepHours === null && <Hint>{text.health.noNight}</Hint>}
      {steps !== null && <Row icon="walk" title={text.health.steps} value={steps} />}
      {restingHr !== null && (
        <Row
          icon="heart-pulse"
          title={text.health.restingHr}
          value={text.health.perMinute(restingHr)}
        />
      )}
    </>
  );
}

export function HealthPanel() {
  const health = useTrip((trip) => trip.health);

  useEffect(() => {
    if (currentPreferences().healthEnabled && !currentTrip().health) readHealth();
  }, []);

  return (
    <Panel title={text.health.title}>
      {health?.readAt ? (
        <Snapshot {...health} />
      ) : (
        <>
          <Hint>{text.health.problems[health?.problem] ?? text.health.hint}</Hint>
          <Action
            mode="outlined"
            icon="heart-pulse"
            label={text.health.use}
            loading={health?.isReading}
            disabled={health?.isReading}
            onPress={readHealth}
          />
        </>
      )}
    </Panel>
  );
}
