// How fast this phone takes and reads frames, and so how often to sample.
import { median } from 'simple-statistics';
import { SAMPLING } from '../thresholds.js';

export const UNKNOWN_PACE = { frames: 0, readsMs: [], framesMs: [], frameMs: 0, isSlow: false };

const keepRecent = (values, value) => [...values.slice(1 - SAMPLING.medianFrames), value];

export const isSlowPhone = (readMs, frameMs) =>
  readMs > SAMPLING.slowReadMs || frameMs > SAMPLING.slowFrameMs;

export function followPace(pace, { captureMs = 0, readMs = 0, fault }) {
  // A failed frame says nothing of the phone's speed.
  if (fault) return pace;
  const frames = pace.frames + 1;
  if (frames <= SAMPLING.warmUpFrames) return { ...pace, frames };

  const readsMs = keepRecent(pace.readsMs, readMs);
  const framesMs = keepRecent(pace.framesMs, captureMs + readMs);
  const frameMs = median(framesMs);
  const isSlow = readsMs.length === SAMPLING.medianFrames && isSlowPhone(median(readsMs), frameMs);
  return { frames, readsMs, framesMs, frameMs, isSlow };
}

export const intervalOf = (pace) => (pace.isSlow ? SAMPLING.slowIntervalMs : SAMPLING.intervalMs);

/** The time between two frames, or 0 if it was too long to know what happened in it. */
export function observedStep(pace, stepMs) {
  const usualMs = Math.max(intervalOf(pace), pace.frameMs);
  return stepMs <= usualMs * SAMPLING.gapFactor ? stepMs : 0;
}
