import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useShallow } from 'zustand/react/shallow';
import { CORNER, GAP } from '../../constants/layout.js';
import { SECOND } from '../../constants/time.js';
import { distance, duration } from '../../i18n/format.js';
import { text } from '../../i18n/index.js';
import { findRoute } from '../../stores/journey.js';
import { useTrip } from '../../stores/trip.js';
import { Action } from '../common/Action.js';
import { Callout } from '../common/Callout.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { RouteMap } from '../map/RouteMap';

function Figure({ label, value }) {
  return (
    <View style={styles.figure}>
      <Hint>{label}</Hint>
      <Text variant="titleLarge">{value}</Text>
    </View>
  );
}

/** The route that the journey's ends give, or why there is none. */
export function RoutePreview() {
  const [route, problem, isRouting, sampleId] = useTrip(
    useShallow((trip) => [trip.route, trip.routeProblem, trip.isRouting, trip.sampleId]),
  );

  if (isRouting) return <Callout icon="progress-clock" message={text.journey.finding} />;
  if (problem) {
    return (
      <Callout tone="alert" message={text.journey.routeProblems[problem]}>
        <Action mode="text" label={text.app.retry} onPress={findRoute} />
      </Callout>
    );
  }
  if (!route) return null;
  return (
    <Panel>
      <View style={styles.figures}>
        <Figure label={text.journey.distance} value={distance(route.distanceM)} />
        <Figure label={text.journey.duration} value={duration(route.durationS * SECOND)} />
      </View>
      <RouteMap routeLine={route.routeLine} label={text.journey.map} style={styles.map} />
      <Hint>{text.journey.straightLine}</Hint>
      {sampleId && <Callout icon="flask-outline" message={text.journey.isSample} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: GAP.md },
  figure: { flex: 1 },
  map: { height: 180, borderRadius: CORNER },
});
