// A time of day is `{ hours, minutes }`, on no particular date.
import { lightFormat } from 'date-fns';

/** On a day when no zone changed its clocks, so that every time of day exists. */
export const dateAt = ({ hours, minutes }) => new Date(2001, 0, 17, hours, minutes);

export const timeOfDay = (date) => ({ hours: date.getHours(), minutes: date.getMinutes() });

export const timeOfDayText = (time) => lightFormat(dateAt(time), 'HH:mm');
