import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Action } from '../components/common/Action.js';
import { Hint } from '../components/common/Hint.js';
import { Panel } from '../components/common/Panel.js';
import { PressableRow } from '../components/common/PressableRow.js';
import { Column } from '../components/common/Screen.js';
import { DepartureField } from '../components/setup/DepartureField.js';
import { PlaceField } from '../components/setup/PlaceField.js';
import { PlanPreview } from '../components/setup/PlanPreview.js';
import { RoutePreview } from '../components/setup/RoutePreview.js';
import { SetupStep } from '../components/setup/SetupStep.js';
import { text } from '../i18n/index.js';
import { geoService } from '../services/geo/index.js';
import { SAMPLE_TRIPS } from '../services/geo/sampleTrips.js';
import { acceptJourney, chooseSampleTrip, skipRoute } from '../stores/journey.js';
import { useTrip } from '../stores/trip.js';

const townOf = ({ label }) => label.split(',')[0];

function SampleTrips() {
  return (
    <>
      <Hint>{text.journey.sampleTrips}</Hint>
      {SAMPLE_TRIPS.map((sample) => (
        <PressableRow
          key={sample.id}
          icon="flask-outline"
          title={text.journey.sampleTrip(townOf(sample.origin), townOf(sample.destination))}
          onPress={() => chooseSampleTrip(sample)}
        />
      ))}
    </>
  );
}

export function JourneyScreen({ navigation }) {
  const { origin, destination, destinationText, route, sleep } = useTrip(
    useShallow((trip) => ({
      origin: trip.origin,
      destination: trip.destination,
      destinationText: trip.destinationText,
      route: trip.route,
      sleep: trip.sleep,
    })),
  );

  const goOn = (settle) => () => {
    settle();
    navigation.navigate('Preferences');
  };

  const footer = (
    <>
      <Action label={text.app.next} disabled={!route} onPress={goOn(acceptJourney)} />
      {!route && <Action mode="text" label={text.journey.withoutRoute} onPress={goOn(skipRoute)} />}
    </>
  );

  useEffect(() => {
    geoService.warmUp();
  }, []);

  return (
    <SetupStep step={1} title={text.journey.title} footer={footer}>
      <Column>
        <Panel>
          <PlaceField
            end="origin"
            icon="crosshairs-gps"
            label={text.journey.start}
            placeholder={text.journey.currentLocation}
            near={destination}
          />
          <PlaceField
            end="destination"
            icon="magnify"
            label={text.journey.destination}
            near={origin}
          />
          {destinationText === '' && <SampleTrips />}
        </Panel>
        <RoutePreview />
        <Panel>
          <DepartureField />
        </Panel>
        {route && <PlanPreview sleep={sleep} />}
      </Column>
    </SetupStep>
  );
}
