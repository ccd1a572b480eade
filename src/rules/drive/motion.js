// Whether the car moves, judged by distance: phones disagree on how to report an unknown speed.
import { SECOND } from '../../constants/time.js';
import { distanceBetween } from '../geometry.js';
import { MOTION } from '../thresholds.js';

/** The last `point` that the car clearly moved to, `since` when, and how it got there. */
export function followMotion(motion, point, now) {
  if (!point) return null;
  if (!motion) return { point, since: now, hasMoved: false, wasDriven: false };
  const movedM = distanceBetween(motion.point, point);
  if (movedM < MOTION.movedM) return motion;
  const speed = movedM / ((now - motion.since) / SECOND);
  const wasDriven = speed >= MOTION.drivingSpeed || movedM >= MOTION.drivenStepM;
  return { point, since: now, hasMoved: true, wasDriven };
}

/** With no position, the driver's word is taken that the car has stopped. */
export const isMoving = (motion, now) =>
  motion !== null && motion.hasMoved && now - motion.since < MOTION.stoppedMs;

/** Moving too fast to be the driver stretching their legs. */
export const isDriven = (motion, now) => isMoving(motion, now) && motion.wasDriven;

export const isLongStandstill = (motion, now) =>
  motion !== null && now - motion.since > MOTION.standstillMs;
