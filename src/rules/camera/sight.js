// What the camera can see, over time: 'watching', 'noEyes', 'noFace' or 'timerOnly'.
import { clamp } from '../../utils/clamp.js';
import { SIGHT } from '../thresholds.js';

/** When something was lost, and for how many frames in a row it has been back. */
const PRESENT = { lostAt: null, backFrames: SIGHT.steadyFrames };

export const CLEAR_SIGHT = {
  face: PRESENT,
  eyes: PRESENT,
  lastFaceAt: null,
  wereEyesReadable: true,
  unreadableMs: 0,
  areEyesHidden: false,
};

/** A single good frame does not end a loss: a face that only flickers cannot be monitored. */
function followLoss(loss, isSeen, t) {
  if (!isSeen) return { lostAt: loss.lostAt ?? t, backFrames: 0 };
  const backFrames = loss.backFrames + 1;
  return backFrames >= SIGHT.steadyFrames ? PRESENT : { ...loss, backFrames };
}

/**
 * Weighs unreadable against readable time, so that eyes seen only now and then count as hidden.
 * Time without a face is unreadable only between two unreadable frames, as when it is dark: a head
 * that turns back to the road often gives one such frame.
 */
function followHiddenEyes(sight, { t, stepMs }, areReadable) {
  const lostMs = sight.wereEyesReadable ? stepMs : t - sight.lastFaceAt;
  const unreadableMs = clamp(
    sight.unreadableMs + (areReadable ? -stepMs : lostMs),
    0,
    SIGHT.eyesHiddenMs,
  );
  const areEyesHidden = sight.areEyesHidden
    ? unreadableMs > SIGHT.eyesBackMs
    : unreadableMs === SIGHT.eyesHiddenMs;
  return { lastFaceAt: t, wereEyesReadable: areReadable, unreadableMs, areEyesHidden };
}

export function followSight(sight, frame) {
  const { t, faceFound, eyes } = frame;
  const areReadable = eyes !== 'unseen';
  return {
    ...sight,
    ...(faceFound && followHiddenEyes(sight, frame, areReadable)),
    face: followLoss(sight.face, faceFound, t),
    eyes: followLoss(sight.eyes, areReadable, t),
  };
}

const lostFor = ({ lostAt }, now) => now - (lostAt ?? now);

export function statusOf({ face, eyes, areEyesHidden }, now) {
  if (lostFor(face, now) >= SIGHT.timerOnlyMs) return 'timerOnly';
  if (lostFor(face, now) > SIGHT.noFaceMs) return 'noFace';
  return areEyesHidden || lostFor(eyes, now) > SIGHT.noFaceMs ? 'noEyes' : 'watching';
}

/** Whether the face has yet to be seen, or has been gone for more than a moment. */
export const isLookingForFace = ({ face, lastFaceAt }, now) =>
  lastFaceAt === null || lostFor(face, now) > SIGHT.lookingMs;

export const seesDriver = (sight, now) =>
  sight.lastFaceAt !== null && sight.face.lostAt === null && statusOf(sight, now) === 'watching';
