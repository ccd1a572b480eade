// Which face is the driver's. A `place` is the face's outline in picture pixels, together with the
// picture's width, which changes when the phone is turned.
import { LIMITS } from './limits.js';

export const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export function hasDriversSize(face, place) {
  const share = face.size / place.size;
  return share >= LIMITS.sizeShare.least && share <= LIMITS.sizeShare.most;
}

export const isDriver = (face, place) =>
  hasDriversSize(face, place) && apart(face, place) <= place.size * LIMITS.awayFaces;

/** With no place to go by, the phone is taken to be aimed at the driver: large and central wins. */
export const prominence = (face, wholeView) =>
  face.size * (1 - apart(face, wholeView) / wholeView.size);
