import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { CATEGORIES, PLACE_ICONS } from '../../constants/categories.js';
import { COLUMN_WIDTH, GAP } from '../../constants/layout.js';
import { useAnswer } from '../../hooks/useAnswer.js';
import { text } from '../../i18n/index.js';
import { speedOn } from '../../rules/progress.js';
import { currentPreferences } from '../../stores/preferences.js';
import { addStop, carPoint, removeStop } from '../../stores/route.js';
import { stopsOfKinds } from '../../stores/stops.js';
import { useTrip } from '../../stores/trip.js';
import { Action } from '../common/Action.js';
import { Callout } from '../common/Callout.js';
import { Choices } from '../common/Choices.js';
import { Hint } from '../common/Hint.js';
import { Row } from '../common/Row.js';
import { placeLine } from './placeLine.js';

function StopRow({ row, name, isAdded, onPress }) {
  return (
    <Row {...row}>
      <Action
        mode={isAdded ? 'text' : 'contained-tonal'}
        compact
        label={isAdded ? text.stops.remove : text.stops.add}
        accessibilityLabel={isAdded ? text.stops.removeNamed(name) : text.stops.addNamed(name)}
        onPress={onPress}
      />
    </Row>
  );
}

export function StopList() {
  const { route, progressM, sampleId, waypoints, isLocated } = useTrip(
    useShallow((trip) => ({
      route: trip.route,
      // In steps, so that the list does not shift under a finger with every position.
      progressM: Math.floor(trip.progressM / 500) * 500,
      sampleId: trip.sampleId,
      waypoints: trip.waypoints,
      isLocated: carPoint(trip) !== null,
    })),
  );
  const [preferred] = useState(() => currentPreferences().categories);
  const [category, setCategory] = useState(preferred[0]);
  const [problem, setProblem] = useState(null);
  const found = useAnswer(
    useCallback(
      () => stopsOfKinds({ route, progressM, sampleId }, [category]),
      [route, progressM, sampleId, category],
    ),
  );

  const isAdded = (place) => waypoints.some(({ id }) => id === place.id);
  const toggle = async (place) => setProblem(await (isAdded(place) ? removeStop : addStop)(place));
  const leftM = route.distanceM - progressM;

  const notes = (
    <View style={styles.notes}>
      {!sampleId && <Callout title={text.stops.noPlaceData} message={text.stops.townsAhead} />}
      {found?.offline && <Callout tone="warn" icon="wifi-off" message={text.stops.offline} />}
      {sampleId && <Hint>{text.stops.samples}</Hint>}
      {!isLocated && <Hint>{text.stops.fromStart}</Hint>}
    </View>
  );
  const emptyLine = sampleId ? text.stops.empty : text.stops.noTowns;

  return (
    <View style={styles.body}>
      {sampleId && (
        <View>
          <ScrollView horizontal contentContainerStyle={styles.filter}>
            <Choices
              wrap={false}
              label={text.stops.filter}
              options={[...new Set([...preferred, ...CATEGORIES])]}
              labels={text.categories}
              icons={PLACE_ICONS}
              chosen={category}
              onPress={setCategory}
            />
          </ScrollView>
        </View>
      )}
      <FlashList
        data={found?.lists[0] ?? []}
        extraData={waypoints}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={notes}
        ListEmptyComponent={found && !found.offline ? <Hint>{emptyLine}</Hint> : null}
        renderItem={({ item }) => (
          <StopRow
            row={placeLine(item, progressM)}
            name={item.name}
            isAdded={isAdded(item)}
            onPress={() => toggle(item)}
          />
        )}
      />
      <View style={styles.list}>
        {problem ? (
          <Callout tone="alert" message={text.journey.routeProblems[problem]} />
        ) : (
          <Callout
            icon="map-marker-path"
            title={text.stops.route(leftM, leftM / speedOn(route))}
            message={waypoints.length > 0 && text.stops.via(waypoints.map(({ name }) => name))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  filter: { paddingHorizontal: GAP.md, paddingBottom: GAP.sm },
  list: { paddingHorizontal: GAP.md },
  notes: { gap: GAP.sm, paddingBottom: GAP.sm },
});
