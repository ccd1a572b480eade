// Everything that the camera rules remember, and what one more FaceSample does to it.
import { EYES, SAMPLING } from '../thresholds.js';
import { followClosure, isLongClosure } from './closure.js';
import { followDrop, isLongDrop } from './headDrop.js';
import { followPace, intervalOf, observedStep, UNKNOWN_PACE } from './pace.js';
import { NO_CLOSED_SAMPLES, recordClosed } from './perclos.js';
import { CLEAR_SIGHT, followSight } from './sight.js';

export const meanEyeOpening = (sample) => (sample.leftEyeOpen + sample.rightEyeOpen) / 2;

export const hasReadableEyes = (sample) => sample.faceFound && sample.eyesReadable !== false;

export const isClosed = (opening, eyeBaseline) => opening < eyeBaseline * EYES.closedShare;

function eyesIn(sample, { eyeBaseline }) {
  if (!hasReadableEyes(sample)) return 'unseen';
  return isClosed(meanEyeOpening(sample), eyeBaseline) ? 'closed' : 'open';
}

export const startWatch = (now) => ({
  closure: null,
  droppedMs: null,
  closedSamples: NO_CLOSED_SAMPLES,
  sight: CLEAR_SIGHT,
  pace: UNKNOWN_PACE,
  lastFrameAt: null,
  nextSampleAt: now,
  fault: null,
});

/** Picks up after a time without frames, which is neither a closure nor a lost face. */
export const resumeWatch = (watch, now) => ({
  ...startWatch(now),
  closedSamples: { ...watch.closedSamples, undecided: [] },
  pace: watch.pace,
});

/** Counts afresh, so that eyes that stay shut alarm again. */
export const restartCount = (watch) => ({ ...watch, closure: null, droppedMs: null });

export function observe(watch, sample, calibration) {
  const { t, faceFound } = sample;
  const { restingPitchDeg } = calibration;
  const eyes = eyesIn(sample, calibration);
  const pace = followPace(watch.pace, sample);
  const stepMs = observedStep(pace, t - (watch.lastFrameAt ?? t));
  const closure = followClosure(watch.closure, { t, eyes, stepMs });

  // Only frames on the fixed grid are samples; the extra ones between them just confirm.
  const intervalMs = intervalOf(pace);
  const slots = Math.floor((t + SAMPLING.jitterMs - watch.nextSampleAt) / intervalMs) + 1;
  const closedMs = slots > 0 && eyes === 'closed' ? intervalMs : 0;

  return {
    closure,
    droppedMs: followDrop(watch.droppedMs, { sample, restingPitchDeg, stepMs }),
    closedSamples: recordClosed(watch.closedSamples, {
      t,
      before: watch.closure,
      after: closure,
      closedMs,
      pace,
    }),
    sight: followSight(watch.sight, { t, stepMs, faceFound, eyes }),
    pace,
    lastFrameAt: t,
    nextSampleAt: watch.nextSampleAt + Math.max(slots, 0) * intervalMs,
    fault: sample.fault ?? null,
  };
}

/** What should sound the alarm now: 'eyes', 'head' or null. */
export function signOfSleep({ closure, droppedMs }) {
  if (isLongClosure(closure)) return 'eyes';
  return isLongDrop(droppedMs) ? 'head' : null;
}

export const nextFrameAt = ({ closure, lastFrameAt, nextSampleAt }) =>
  closure ? lastFrameAt + SAMPLING.extraFrameMs : nextSampleAt;
