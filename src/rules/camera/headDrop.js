import { HEAD } from '../thresholds.js';

/** How long the head has been down, in ms, or null. A drop goes on when the face leaves the frame. */
export function followDrop(droppedMs, { sample, restingPitchDeg, stepMs }) {
  const isDown = sample.faceFound
    ? restingPitchDeg - sample.headPitchDeg > HEAD.dropDeg
    : droppedMs !== null;
  if (!isDown) return null;
  return droppedMs === null ? 0 : droppedMs + stepMs;
}

export const isLongDrop = (droppedMs) => droppedMs !== null && droppedMs >= HEAD.alarmMs;
