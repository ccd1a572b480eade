import { lightFormat } from 'date-fns';
import { MINUTE } from '../constants/time.js';

export const clockTime = (instant) => lightFormat(instant, 'HH:mm');

/** "45 min", "2 h" or "1 h 05 min". */
export function duration(ms) {
  const total = Math.round(ms / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')} min`;
}

/** Two units of a running clock: "1:05". */
export const counter = (count) =>
  `${Math.floor(count / 60)}:${String(Math.floor(count % 60)).padStart(2, '0')}`;

export function distance(metres) {
  if (metres < 950) return `${Math.round(metres / 50) * 50} m`;
  return `${(metres / 1000).toFixed(metres < 9950 ? 1 : 0)} km`;
}
