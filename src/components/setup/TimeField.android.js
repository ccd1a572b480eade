import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { dateAt, timeOfDay } from '../../utils/timeOfDay.js';
import { TimeButton } from './TimeButton.js';

export function TimeField({ value, onChange, ...field }) {
  const openClock = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: true,
      value: dateAt(value ?? timeOfDay(new Date())),
      onValueChange: (_event, date) => onChange(timeOfDay(date)),
    });

  return <TimeButton {...field} value={value} onPress={openClock} />;
}
