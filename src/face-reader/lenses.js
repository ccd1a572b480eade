// Whether a lens hides an eye. The eye itself says little, since it lies in shadow and a lens shows
// reflections, so the skin just under it is compared with bare skin of the same face.
import { mean, sum } from 'simple-statistics';
import { apparentWidth, centreOf, cornersOf } from './face.js';
import { levelOf, span } from './light.js';
import { LIMITS } from './limits.js';

const meanLevel = (colours) => mean(colours.map(levelOf));

/** Red, green and blue as shares of a colour, which shade leaves as they are. */
function tintOf(colour) {
  const lifted = colour.map((level) => level + LIMITS.tintFloorLevels);
  return lifted.map((level) => level / sum(lifted));
}

function tintGap(a, b) {
  const other = tintOf(b);
  return sum(tintOf(a).map((share, channel) => Math.abs(share - other[channel])));
}

/** A visor's or a cap's shadow darkens the forehead too; only a lens is darker than both sides. */
const isDarkened = ({ under, above, below }, strictness) =>
  levelOf(under) < Math.min(meanLevel(above), meanLevel(below)) * LIMITS.lensShare * strictness;

const isTinted = ({ under, above, below }, strictness) =>
  [...above, ...below].every((bare) => tintGap(under, bare) * strictness > LIMITS.lensTint);

/** Whether an eye shows neither iris nor lashes. */
const isBlank = ({ eyeSpan, above, below }, strictness) =>
  eyeSpan < meanLevel([...above, ...below]) * LIMITS.blankEyeShare * strictness;

function measure(view, points, eye) {
  const size = apparentWidth(points, eye);
  const colourAt = (index) => view.colourOf({ ...points[index], size: size / 2 });
  return {
    eye,
    eyeSpan: span(view.levelsIn({ ...centreOf(cornersOf(points, eye)), size: size * 0.6 })),
    under: colourAt(eye.under),
    above: eye.above.map(colourAt),
    below: eye.below.map(colourAt),
  };
}

const isCovered = (look, strictness) =>
  [isDarkened, isTinted, isBlank].some((test) => test(look, strictness));

/** Those of the eyes that no lens hides. Lenses come in pairs, so one puts the other eye in doubt. */
export function bareEyes(view, points, eyes, strictness) {
  const looks = eyes.map((eye) => measure(view, points, eye));
  const doubt = looks.some((look) => isCovered(look, strictness)) ? LIMITS.secondLensStrictness : 1;
  return looks.filter((look) => !isCovered(look, strictness * doubt)).map(({ eye }) => eye);
}
