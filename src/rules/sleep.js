import { HOUR } from '../constants/time.js';
import { onDayOf } from '../utils/timeOfDay.js';
import { SLEEP } from './thresholds.js';

/**
 * The night that two times of day describe: {ok: true, night: {bedtime, wakeTime, hours}}, or
 * {ok: false, problem}. Bedtime is the last such time before waking.
 */
export function nightFrom({ bed, wake, wakeDay }, now) {
  if (!bed || !wake) return { ok: false, problem: bed ? 'noWake' : 'noBed' };
  const wakeTime = onDayOf(now, wake, wakeDay === 'yesterday' ? -1 : 0);
  if (wakeTime > now) return { ok: false, problem: 'futureWake' };

  const sameDay = onDayOf(wakeTime, bed);
  const bedtime = sameDay <= wakeTime ? sameDay : onDayOf(wakeTime, bed, -1);
  const hours = (wakeTime - bedtime) / HOUR;
  if (hours > SLEEP.mostHours) return { ok: false, problem: 'tooLong', hours };
  return { ok: true, night: { bedtime, wakeTime, hours } };
}

export const longAwakeAt = (sleep) => sleep.wakeTime + SLEEP.longAwakeMs;

/** What a driver should be told before setting off at `departAt`. */
export const sleepCautions = (sleep, departAt) => [
  ...(sleep.hours < SLEEP.veryShortHours ? ['veryShort'] : []),
  ...(departAt >= longAwakeAt(sleep) ? ['longAwake'] : []),
];
