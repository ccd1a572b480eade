// A whole drive as one value, and how each thing that can happen changes it.
//
// Instants are on a steady clock. `clockShiftMs` is how far the phone's own clock has been set
// ahead of that one; only the risk windows go by the phone's.
import { perclos } from '../camera/perclos.js';
import { seesDriver } from '../camera/sight.js';
import { observe, resumeWatch, signOfSleep, startWatch } from '../camera/watch.js';
import { plannedBreak } from '../schedule.js';
import { levelLimits, levelOf, scoreOf } from '../score.js';
import { longAwakeAt } from '../sleep.js';
import { SCORE } from '../thresholds.js';
import { ACTIONS } from './actions.js';
import { alarmOnScore, raiseAlarm } from './alarm.js';
import { followBlindness, NOTHING_SAID } from './blindness.js';
import { followStops, isResting, newLeg } from './breaks.js';
import { followMotion } from './motion.js';
import { proposeAt, proposeOnTiring, showDueProposals } from './proposals.js';

export const planInputs = ({ sleep, preferences }) => ({
  sleepHours: sleep.hours,
  breakIntervalMin: preferences.breakIntervalMin,
});

/** The drive clock stands still from the moment the car stops for a break. */
export const drivenMs = ({ now, legStartedAt, rest }) =>
  Math.max(0, (rest?.stop?.at ?? now) - legStartedAt);

function fatigueOf(drive) {
  const { now, watch } = drive;
  const closedShare = perclos(watch.closedSamples, now);
  const { parts, baseline, score } = scoreOf({
    clockTime: now + drive.clockShiftMs,
    sleepHours: drive.sleep.hours,
    fewSteps: drive.fewSteps,
    drivenMs: drivenMs(drive),
    perclos: closedShare,
  });
  const level = levelOf(score, drive.preferences.sensitivity);
  const mayAlert = drive.isSampling && seesDriver(watch.sight, now);
  const capped = level === 'alert' && !mayAlert ? 'warn' : level;
  return { parts, baseline, perclos: closedShare, score, level: capped };
}

function withPlannedBreak(drive) {
  const { at, reason } = plannedBreak(drive.legStartedAt + drive.clockShiftMs, planInputs(drive));
  return { ...drive, plannedBreak: { at: at - drive.clockShiftMs, reason } };
}

/** `isCameraHeld` is for the times that the camera is off or busy calibrating. */
function withSampling(drive) {
  const isSampling = drive.calibration !== null && !drive.isCameraHeld && !isResting(drive);
  if (isSampling === drive.isSampling) return drive;
  return { ...drive, isSampling, watch: resumeWatch(drive.watch, drive.now) };
}

/** A score that hovers at the warn level is one lasting spell. */
const staysTired = (drive, score) =>
  drive.isTired && score >= levelLimits(drive.preferences.sensitivity).warn - SCORE.recoveryPoints;

function withFatigue(drive) {
  const fatigue = fatigueOf(drive);
  const isHigh = fatigue.level !== 'ok';
  const next = { ...drive, fatigue, isTired: isHigh || staysTired(drive, fatigue.score) };
  return isHigh && !drive.isTired ? proposeOnTiring(next) : next;
}

/** In order: each step may use what those before it worked out. */
const STEPS = [
  followStops,
  withSampling,
  followBlindness,
  withPlannedBreak,
  withFatigue,
  alarmOnScore,
  showDueProposals,
];

/** Applies `change` at `now`, and works out all that follows from it and from the time. */
export function advance(before, now, change = {}) {
  return STEPS.reduce((drive, step) => step(drive), { ...before, ...change, now });
}

/** `calibration` is null in timer-only mode. */
export function startDrive({ now, clockShiftMs = 0, sleep, fewSteps, preferences, calibration }) {
  const drive = {
    ...newLeg(now),
    now,
    startedAt: now,
    fatigue: null,
    plannedBreak: null,
    clockShiftMs,
    sleep,
    fewSteps,
    preferences,
    calibration,
    isCameraHeld: false,
    isSampling: false,
    watch: startWatch(now),
    blindness: NOTHING_SAID,
    alarm: null,
    lastAlarmAt: null,
    alarmCount: 0,
    scoreQuietUntil: now,
    motion: null,
    isAskingIfBreak: false,
    askedAboutStillSince: null,
    breaks: [],
  };
  // A driver who is already past it was told before starting.
  const awakeAt = longAwakeAt(sleep) - clockShiftMs;
  return advance(awakeAt > now ? proposeAt(drive, 'awake', awakeAt) : drive, now);
}

export function withSample(before, now, sample) {
  const drive = { ...before, now, watch: observe(before.watch, sample, before.calibration) };
  const sign = signOfSleep(drive.watch);
  return sign ? raiseAlarm(drive, sign) : drive;
}

/** `point` is null when the position is unknown. */
export const withPosition = (drive, now, point) =>
  advance(drive, now, { motion: followMotion(drive.motion, point, now) });

export function withAction(before, now, name, details) {
  const drive = { ...before, now };
  const { isOffered, apply } = ACTIONS[name];
  return advance(isOffered(drive) ? apply(drive, details) : drive, now);
}
