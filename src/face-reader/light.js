// Whether there is enough to see. Skin is only ever compared with the rest of the same face, never
// with a fixed level, so that these hold for every skin tone.
import { median, quantile } from 'simple-statistics';
import { clamp } from '../utils/clamp.js';
import { LIMITS } from './limits.js';

export const levelOf = ([red, green, blue]) => 0.3 * red + 0.59 * green + 0.11 * blue;

export const span = (levels) => quantile(levels, 0.95) - quantile(levels, 0.05);

/** The middle of a face, clear of hair and background. */
const inner = (face) => ({ ...face, size: face.size * 0.6 });

/** The part of an upright face round its eyes and the bridge of its nose. */
const roundEyes = ({ x, y, size }) => ({ x, y: y - size * 0.2, size: size / 3 });

function gainIn(view, box) {
  const highlights = quantile(view.levelsIn(box), 0.9);
  return clamp(LIMITS.targetLevel / Math.max(highlights, 1), 1, LIMITS.mostGain);
}

/** The factor that brings the eyes to the brightness the model reads best, even in a shadow. */
export const gainFor = (view, face) =>
  Math.min(gainIn(view, roundEyes(face)), gainIn(view, inner(face)) * LIMITS.shadedEyesGain);

/** Whether nothing in view, face or not, is lit. */
export const isViewDark = (view, strictness = 1) =>
  quantile(view.levelsIn(view.box), 0.98) < LIMITS.brightestLevel * strictness;

/** Whether a face's features are lost in too few grey levels, or in the grain of a dim picture. */
export function isFaceMurky(view, face, strictness = 1) {
  const levels = view.levelsIn(inner(face));
  const grain = median(levels.slice(1).map((level, i) => Math.abs(level - levels[i])));
  return span(levels) - grain * LIMITS.grainWeight < LIMITS.faceSpanLevels * strictness;
}
