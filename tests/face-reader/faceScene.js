// A drawn face, 200 px from forehead to chin, with its landmarks and a view of it.
import { EYES } from '../../src/face-reader/face.js';
import { levelOf } from '../../src/face-reader/light.js';
import { LIMITS } from '../../src/face-reader/limits.js';

export const PICTURE = { width: 600, height: 600 };

const MIDDLE = 300;
const EYE = { aside: 35, y: 270, width: 32 };
const GRID = 24;

/** A skin colour of the given grey level. */
export const skinOf = (level) => [1.25, 0.92, 0.75].map((share) => share * level);

function landmarks(opening) {
  const at = (aside, y) => ({ x: MIDDLE + aside, y, z: 0 });
  const points = {
    10: at(0, 200),
    14: at(0, 350),
    152: at(0, 400),
    234: at(-80, 300),
    454: at(80, 300),
  };
  const height = EYE.width * (LIMITS.shutRatio + opening * (LIMITS.wideRatio - LIMITS.shutRatio));
  EYES.forEach((eye, i) => {
    const aside = i === 0 ? -EYE.aside : EYE.aside;
    const place = (indexes, ...spots) =>
      indexes.forEach((index, n) => (points[index] = spots[n] ?? spots[0]));
    place(eye.corners, at(aside - EYE.width / 2, EYE.y), at(aside + EYE.width / 2, EYE.y));
    place(eye.upperLid, at(aside, EYE.y - height / 2));
    place(eye.lowerLid, at(aside, EYE.y + height / 2));
    place([eye.under], at(aside, 290));
    place(eye.above, at(aside, 220), at(0, 235));
    place(eye.below, at(0, 315), at(aside * 1.3, 335));
  });
  return points;
}

function painter({
  skin,
  cabin = [90, 90, 90],
  lens,
  leftLens = lens,
  reflection,
  fringe,
  visorShade = 1,
}) {
  const features = skin.map((level) => level * 0.3);

  function surfaceAt(x, y) {
    const aside = Math.abs(x - MIDDLE);
    if (aside > 80 || Math.abs(y - MIDDLE) > 100) return cabin;
    if (fringe && y < 248) return fringe;
    if (aside < 28 && y > 342 && y < 358) return features;
    const [across, down] = [Math.abs(aside - EYE.aside), Math.abs(y - EYE.y)];
    const isOnEye = across < EYE.width / 2 && down < 6;
    const cover = x > MIDDLE ? leftLens : lens;
    if (cover && across < 28 && y > 250 && y < 302) return (isOnEye && reflection) || cover;
    return isOnEye ? features : skin;
  }

  return (x, y) => surfaceAt(x, y).map((level) => level * (y < 302 ? visorShade : 1));
}

/** What the face finder would give for the drawn face: {view, points}. */
export function faceScene({ opening = 0.7, ...look }) {
  const colourAt = painter(look);
  const steps = Array.from({ length: GRID }, (_, i) => i / (GRID - 1) - 0.5);
  const view = {
    box: { x: MIDDLE, y: MIDDLE, size: PICTURE.width },
    colourOf: ({ x, y }) => colourAt(x, y),
    levelsIn: ({ x, y, size }) =>
      steps.flatMap((down) =>
        steps.map((across) => levelOf(colourAt(x + across * size, y + down * size))),
      ),
  };
  return { view, points: landmarks(opening) };
}
