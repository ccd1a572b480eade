// Going on a break and coming back from it.
import { MINUTE } from '../../constants/time.js';
import { NO_CLOSED_SAMPLES } from '../camera/perclos.js';
import { distanceBetween } from '../geometry.js';
import { MOTION } from '../thresholds.js';
import { isCarWarningStanding, NO_CAR_WARNING } from './carWarning.js';
import { isDriven, isLongStandstill, isMoving } from './motion.js';
import { NO_PROPOSALS } from './proposals.js';

/** All that a break resets. */
export const newLeg = (now) => ({
  legStartedAt: now,
  rest: null,
  card: null,
  proposals: NO_PROPOSALS,
  car: NO_CAR_WARNING,
  isTired: false,
  isNapAdvised: false,
});

/** Whether anything on this leg, other than the time, calls for a break. */
export const isDrowsy = (drive) =>
  isCarWarningStanding(drive) || drive.isNapAdvised || drive.isTired;

export const hasBreakQuestion = ({ card, isAskingIfBreak }) => card !== null || isAskingIfBreak;

function reasonFor(drive) {
  if (isDrowsy(drive)) return 'drowsy';
  return drive.proposals.plan.shownAt === null ? 'manual' : 'schedule';
}

/** `rest.stop` is where and when the car stopped, and null while it is still pulling over. */
export function beginBreak(drive, { placeId = null } = {}) {
  const { now, motion } = drive;
  // Yes to "Taking a break?" dates the break from when the car stopped.
  const at = drive.isAskingIfBreak ? motion.since : now;
  const stop = isMoving(motion, now) ? null : { at, point: motion?.point ?? null };
  return {
    ...drive,
    rest: { askedAt: now, stop, placeId, reason: reasonFor(drive) },
    card: null,
    isAskingIfBreak: false,
  };
}

/** The break as a BreakEvent, added to those before it. */
export function breaksSoFar({ breaks, rest, now }) {
  if (!rest) return breaks;
  const at = rest.stop?.at ?? rest.askedAt;
  return [
    ...breaks,
    { at, placeId: rest.placeId, reason: rest.reason, durationMin: (now - at) / MINUTE },
  ];
}

const pendingOnly = (timer) => (timer.shownAt === null ? timer : NO_PROPOSALS.awake);

export const endBreak = (drive) => ({
  ...drive,
  ...newLeg(drive.now),
  // Seventeen hours awake come once, whatever the leg.
  proposals: { ...NO_PROPOSALS, awake: pendingOnly(drive.proposals.awake) },
  breaks: breaksSoFar(drive),
  watch: { ...drive.watch, closedSamples: NO_CLOSED_SAMPLES },
  askedAboutStillSince: drive.motion?.since ?? null,
});

const wasNoBreak = (drive) => ({ ...drive, rest: null });

function followBreak(drive) {
  const { rest, motion, now } = drive;
  const withStop = (stop) => ({ ...drive, rest: { ...rest, stop } });

  if (!rest.stop) {
    if (!isMoving(motion, now)) return withStop({ at: motion?.since ?? now, point: motion?.point });
    return now - rest.askedAt >= MOTION.pullOverMs ? wasNoBreak(drive) : drive;
  }
  if (!motion) return drive;
  // A position that only arrives during the break marks where the car stands.
  if (!rest.stop.point) return withStop({ ...rest.stop, point: motion.point });
  if (distanceBetween(rest.stop.point, motion.point) < MOTION.drivenOffM) return drive;
  return now - rest.stop.at >= MOTION.leastBreakMs ? endBreak(drive) : wasNoBreak(drive);
}

/** Asks "Taking a break?" once for each standstill, and takes the question back on moving. */
function followStandstill(drive) {
  const { motion, now } = drive;
  if (!isLongStandstill(motion, now)) {
    return drive.isAskingIfBreak ? { ...drive, isAskingIfBreak: false } : drive;
  }
  if (drive.askedAboutStillSince === motion.since) return drive;
  return { ...drive, isAskingIfBreak: true, askedAboutStillSince: motion.since };
}

/** Lets the car's movement start, cancel or end a break. */
export const followStops = (drive) => (drive.rest ? followBreak(drive) : followStandstill(drive));

/** A break with the car standing: the only time that nobody is watched. */
export const isResting = ({ rest, motion, now }) => Boolean(rest?.stop) && !isDriven(motion, now);
