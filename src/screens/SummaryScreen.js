import { Action } from '../components/common/Action.js';
import { Callout } from '../components/common/Callout.js';
import { Header } from '../components/common/Header.js';
import { Panel } from '../components/common/Panel.js';
import { Row } from '../components/common/Row.js';
import { Column, Screen } from '../components/common/Screen.js';
import { distance, duration } from '../i18n/format.js';
import { text } from '../i18n/index.js';
import { finishTrip } from '../stores/drive.js';
import { useTrip } from '../stores/trip.js';

export function SummaryScreen() {
  const summary = useTrip((trip) => trip.summary);
  if (!summary) return null;

  const { hasArrived, travelledM, durationMs, breaks, alarmCount } = summary;
  const travelled = travelledM === null ? text.summary.notMeasured : distance(travelledM);
  return (
    <Screen
      header={<Header title={text.summary.title} />}
      footer={<Action label={text.summary.done} onPress={finishTrip} />}
    >
      <Column>
        <Panel title={hasArrived ? text.summary.arrived : text.summary.ended}>
          <Row icon="map-marker-distance" title={text.summary.distance} value={travelled} />
          <Row icon="clock-outline" title={text.summary.duration} value={duration(durationMs)} />
          <Row icon="coffee-outline" title={text.summary.breaks} value={breaks.length} />
          <Row icon="bell-ring-outline" title={text.summary.alerts} value={alarmCount} />
        </Panel>
        <Callout icon="shield-lock-outline" message={text.summary.wipe} />
      </Column>
    </Screen>
  );
}
