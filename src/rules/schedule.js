import { MINUTE } from '../constants/time.js';
import { riskWindowsBetween } from './riskWindows.js';
import { SCHEDULE, SCORE } from './thresholds.js';

export const isShortSleep = (sleepHours) => sleepHours < SCORE.shortSleep.underHours;

export function legLengthMs({ sleepHours, breakIntervalMin }) {
  const intervalMs = Math.min(breakIntervalMin, SCHEDULE.intervalMin.most) * MINUTE;
  return intervalMs - (isShortSleep(sleepHours) ? SCHEDULE.shortSleepCutMs : 0);
}

/** When the leg that starts at `legStart` should end, as {at, reason}. */
export function plannedBreak(legStart, driver) {
  const dueAt = legStart + legLengthMs(driver);
  // Seconds are dropped, so that leaving at 12:00:40 counts as leaving at 12:00.
  const earliest = Math.floor(legStart / MINUTE) * MINUTE + SCHEDULE.leastLegBeforeWindowMs;
  const window = riskWindowsBetween(legStart, dueAt).find(({ from }) => from >= earliest);
  return window ? { at: window.from, reason: 'riskWindow' } : { at: dueAt, reason: 'schedule' };
}

/**
 * The breaks of `drivingMs` at the wheel, each taken on time for the suggested length, with the
 * arrival time and the risk windows on the way. A null `drivingMs`, for no route, gives the coming
 * hours instead. `legStart` is earlier than `from` in mid-leg.
 */
export function planBreaks({ from, legStart = from, drivingMs, ...driver }) {
  const isOpenEnded = drivingMs === null;
  const breaks = [];
  let to = from + (drivingMs ?? SCHEDULE.previewWithoutRouteMs);
  for (let leg = legStart; ;) {
    const planned = plannedBreak(leg, driver);
    const at = Math.max(planned.at, from);
    if (at >= to) break;
    breaks.push({ ...planned, at });
    leg = at + SCHEDULE.breakMs;
    if (!isOpenEnded) to += SCHEDULE.breakMs;
  }
  return { from, to, isOpenEnded, breaks, riskWindows: riskWindowsBetween(from, to) };
}
