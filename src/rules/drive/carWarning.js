// The car's own drowsiness warning, passed on by the driver. It stands until the next break.
import { CAR } from '../thresholds.js';

export const NO_CAR_WARNING = { count: 0, firstAt: null, lastAt: null };

export const isCarWarningStanding = ({ car }) => car.count > 0;

export const isRepeatedWarning = ({ car, now }) =>
  car.lastAt !== null && now - car.lastAt < CAR.sameWarningMs;

export const countWarning = ({ car, now }) => ({
  count: car.count + 1,
  firstAt: car.firstAt ?? now,
  lastAt: now,
});

/** Whether a second sign backs the car's warning, which makes a proposal urgent. */
export function doSignsAgree({ car, isTired, lastAlarmAt }) {
  if (car.count === 0) return false;
  const hasAlarmed = lastAlarmAt !== null && lastAlarmAt >= car.firstAt - CAR.agreesWithAlarmMs;
  return car.count > 1 || isTired || hasAlarmed;
}

/** A standing warning keeps the gauge at least amber, and changes neither score nor level. */
export const gaugeTone = (drive) =>
  drive.fatigue.level === 'ok' && isCarWarningStanding(drive) ? 'warn' : drive.fatigue.level;
