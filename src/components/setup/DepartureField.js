import { isSameDay } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout.js';
import { useNow } from '../../hooks/useNow.js';
import { text } from '../../i18n/index.js';
import { setDepartTime } from '../../stores/journey.js';
import { useTrip } from '../../stores/trip.js';
import { departureAt } from '../../utils/timeOfDay.js';
import { Action } from '../common/Action.js';
import { Hint } from '../common/Hint.js';
import { TimeField } from './TimeField';

export function DepartureField() {
  const now = useNow();
  const departTime = useTrip((trip) => trip.departTime);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.field}>
          <TimeField
            label={text.journey.departure}
            placeholder={text.journey.now}
            value={departTime}
            onChange={setDepartTime}
          />
        </View>
        {departTime && (
          <Action mode="text" label={text.journey.leaveNow} onPress={() => setDepartTime(null)} />
        )}
      </View>
      {!isSameDay(departureAt(departTime, now), now) && <Hint>{text.journey.tomorrow}</Hint>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  field: { flex: 1 },
});
