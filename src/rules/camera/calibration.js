import { interquartileRange, median, mode } from 'simple-statistics';
import { CALIBRATION } from '../thresholds.js';
import { hasReadableEyes, isClosed, meanEyeOpening } from './watch.js';

const medianOf = (items, pick) => median(items.map(pick));
const spreadOf = (items, pick) => interquartileRange(items.map(pick));
const pitchOf = (sample) => sample.headPitchDeg;

function medianPlace(samples) {
  const { place } = samples.at(-1);
  if (!place) return null;
  const middle = (key) => medianOf(samples, (sample) => sample.place[key]);
  return { ...place, x: middle('x'), y: middle('y'), size: middle('size') };
}

/** The driver's usual eye opening, pitch and place, from samples that show their face. */
export const calibrationFrom = (samples) => ({
  eyeBaseline: medianOf(samples, meanEyeOpening),
  restingPitchDeg: medianOf(samples, pitchOf),
  place: medianPlace(samples),
});

/** What the driver could change about one frame, or null if it will do. */
export function problemIn(sample) {
  if (sample.problem) return sample.problem;
  if (!sample.faceFound) return 'noFace';
  return hasReadableEyes(sample) ? null : 'eyesHidden';
}

function isUnsteady(samples, { place }) {
  const wanders = (key) =>
    spreadOf(samples, (sample) => sample.place[key]) > place.size * CALIBRATION.placeSpreadFaces;
  return (
    spreadOf(samples, pitchOf) > CALIBRATION.pitchSpreadDeg || (place && ['x', 'y'].some(wanders))
  );
}

function areEyesShut(samples, { eyeBaseline }) {
  const closed = samples.filter((sample) => isClosed(meanEyeOpening(sample), eyeBaseline));
  return (
    eyeBaseline < CALIBRATION.leastEyeOpening ||
    closed.length > samples.length * CALIBRATION.mostClosedShare
  );
}

/** {ok: true, calibration}, or {ok: false, problem} naming what to change. */
export function judgeCalibration(samples) {
  const usable = samples.filter((sample) => !problemIn(sample));
  if (usable.length < samples.length * CALIBRATION.usableShare) {
    return { ok: false, problem: mode(samples.map(problemIn).filter(Boolean)) };
  }
  const calibration = calibrationFrom(usable);
  if (areEyesShut(usable, calibration)) return { ok: false, problem: 'eyesShut' };
  if (isUnsteady(usable, calibration)) return { ok: false, problem: 'unsteady' };
  return { ok: true, calibration };
}
