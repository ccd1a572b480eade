// A time of day is `{ hours, minutes }`, on no particular date.
import { addDays, lightFormat, set, startOfMinute } from 'date-fns';

/** On a day when no zone changed its clocks, so that every time of day exists. */
export const dateAt = ({ hours, minutes }) => new Date(2001, 0, 17, hours, minutes);

export const timeOfDay = (date) => ({ hours: date.getHours(), minutes: date.getMinutes() });

export const timeOfDayText = (time) => lightFormat(dateAt(time), 'HH:mm');

/** The instant of a time of day on the day of `instant` or `days` from it. */
export const onDayOf = (instant, time, days = 0) =>
  set(addDays(instant, days), { ...time, seconds: 0, milliseconds: 0 }).getTime();

/** The next time that the clock shows `time`, counting the present minute; null means now. */
export function departureAt(time, now) {
  if (!time) return now;
  const today = onDayOf(now, time);
  return today >= startOfMinute(now) ? today : onDayOf(now, time, 1);
}
