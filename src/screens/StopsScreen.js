import { Callout } from '../components/common/Callout.js';
import { Header } from '../components/common/Header.js';
import { Column, Screen } from '../components/common/Screen.js';
import { MonitorStrip } from '../components/drive/MonitorStrip.js';
import { StopList } from '../components/drive/StopList.js';
import { text } from '../i18n/index.js';
import { useTrip } from '../stores/trip.js';

export function StopsScreen() {
  const hasRoute = useTrip((trip) => trip.route !== null);
  return (
    <Screen header={<Header title={text.stops.title} hasBack />} footer={<MonitorStrip />}>
      {hasRoute ? (
        <StopList />
      ) : (
        <Column>
          <Callout message={text.stops.noRoute} />
        </Column>
      )}
    </Screen>
  );
}
