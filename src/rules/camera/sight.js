// What the camera can see, over time: 'watching', 'noEyes', 'noFace' or 'timerOnly'.
import { clamp } from '../../utils/clamp.js';
import { SIGHT } from '../thresholds.js';

/** When something was lost, and for how many frames in a row it has been back. */
const PRESENT = { lostAt: null, backFrames: SIGHT.steadyFrames };

export const CLEAR_SIGHT = {
  face: PRESENT,
  eyes: PRESENT,
  lastFaceAt: null,
  unreadableMs: 0,
  areEyesHidden: false,
};

/** A single good frame does not end a loss: a face that only flickers cannot be monitored. */
function followLoss(loss, isSeen, t) {
  if (!isSeen) return { lostAt: loss.lostAt ?? t, backFrames: 0 };
  const backFrames = loss.backFrames + 1;
  return backFrames >= SIGHT.steadyFrames ? PRESENT : { ...loss, backFrames };
}

/** Weighs unreadable against readable time, so that eyes seen only now and then count as hidden. */
function followHiddenEyes(sight, areReadable, t) {
  const stepMs = t - (sight.lastFaceAt ?? t);
  const unreadableMs = clamp(
    sight.unreadableMs + (areReadable ? -stepMs : stepMs),
    0,
    SIGHT.eyesHiddenMs,
  );
  const areEyesHidden = sight.areEyesHidden
    ? unreadableMs > SIGHT.eyesBackMs
    : unreadableMs === SIGHT.eyesHiddenMs;
  return { lastFaceAt: t, unreadableMs, areEyesHidden };
}

export function followSight(sight, { t, faceFound, eyes }) {
  const areReadable = eyes !== 'unseen';
  const { lastFaceAt, unreadableMs, areEyesHidden } = faceFound
    ? followHiddenEyes(sight, areReadable, t)
    : sight;
  return {
    face: followLoss(sight.face, faceFound, t),
    eyes: followLoss(sight.eyes, areReadable, t),
    lastFaceAt,
    unreadableMs,
    areEyesHidden,
  };
}

export function statusOf({ face, eyes, areEyesHidden }, now) {
  const lostFor = ({ lostAt }) => now - (lostAt ?? now);
  if (lostFor(face) >= SIGHT.timerOnlyMs) return 'timerOnly';
  if (lostFor(face) > SIGHT.noFaceMs) return 'noFace';
  return areEyesHidden || lostFor(eyes) > SIGHT.noFaceMs ? 'noEyes' : 'watching';
}

export const seesDriver = (sight, now) =>
  sight.lastFaceAt !== null && sight.face.lostAt === null && statusOf(sight, now) === 'watching';
