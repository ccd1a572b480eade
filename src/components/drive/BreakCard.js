import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { GAP } from '../../constants/layout.js';
import { useDrive } from '../../hooks/useDrive.js';
import { text } from '../../i18n/index.js';
import { ROUTE } from '../../rules/thresholds.js';
import { deferProposal, dismissProposal, navigateTo } from '../../stores/drive.js';
import { carPoint } from '../../stores/route.js';
import { Action } from '../common/Action.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { PressableRow } from '../common/PressableRow.js';
import { placeLine } from './placeLine.js';

function noteOnStops(trip) {
  const { route, sampleId, stopsAhead, progressM } = trip;
  if (route && !carPoint(trip)) return text.drive.needsPosition;
  if (stopsAhead.offline) return text.stops.offline;
  const [first] = stopsAhead.places;
  if (!first || first.distanceAlongRouteM - progressM > ROUTE.nearM) return text.drive.pullOver;
  return sampleId ? null : text.stops.noPlaceData;
}

export function BreakCard() {
  const { colors } = useTheme();
  const shown = useDrive(
    ({ card }, trip) =>
      card && {
        ...card,
        places: trip.stopsAhead.places,
        progressM: trip.progressM,
        note: noteOnStops(trip),
      },
  );
  if (!shown) return null;

  const { reason, urgent, canDefer, places, progressM, note } = shown;
  const skin = { backgroundColor: colors.raised, borderColor: urgent ? colors.alert : colors.warn };
  return (
    <Panel role="alert" style={[styles.card, skin]}>
      <ScrollView>
        <Text variant="titleLarge" role="heading" style={urgent && { color: colors.alert }}>
          {urgent ? text.card.urgentTitle : text.card.title}
        </Text>
        <Hint>{urgent ? text.card.urgentReason : text.card.reasons[reason]}</Hint>
        {places.map((place) => (
          <PressableRow
            key={place.id}
            {...placeLine(place, progressM)}
            lines={1}
            onPress={() => navigateTo(place)}
          />
        ))}
        {note && <Hint>{note}</Hint>}
      </ScrollView>
      <View style={styles.actions}>
        {places.length > 0 && (
          <Action driving grow label={text.card.navigate} onPress={() => navigateTo(places[0])} />
        )}
        {canDefer && (
          <Action
            driving
            grow
            mode="contained-tonal"
            label={text.card.later}
            onPress={deferProposal}
          />
        )}
        <Action driving grow mode="outlined" label={text.card.dismiss} onPress={dismissProposal} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, borderWidth: 2, padding: GAP.sm + GAP.xs, gap: GAP.xs },
  actions: { flexDirection: 'row', gap: GAP.sm },
});
