import { GAP } from '../../constants/layout.js';
import { NAME_BOX } from './PinName.js';

/** However much is covered, a view needs some room to be fitted into. */
const ROOM = { leastClearDp: 72, mostMarginShare: 1 / 3 };

function splitAxis(length, before = 0, after = 0, wantedMargin) {
  const coverable = Math.max(0, length - ROOM.leastClearDp);
  const share = before + after > coverable ? coverable / (before + after) : 1;
  const clear = length - (before + after) * share;
  const margin = Math.min(wantedMargin, clear * ROOM.mostMarginShare);
  return { before: before * share, after: after * share, clear, margin };
}

/**
 * Shares a map out, in dp: `inset` is under the cards, `clear` is the box that they leave, and
 * `margin` is kept inside that box for the pins and the target's name.
 */
export function roomIn(size, inset, target) {
  const marginY = target ? NAME_BOX.height / 2 + GAP.xs : GAP.xl;
  const x = splitAxis(size.width, inset?.left, inset?.right, GAP.xl);
  const y = splitAxis(size.height, inset?.top, inset?.bottom, marginY);
  return {
    size,
    inset: { top: y.before, right: x.after, bottom: y.after, left: x.before },
    clear: { left: x.before, top: y.before, width: x.clear, height: y.clear },
    margin: { x: x.margin, y: y.margin },
  };
}
