import { apart, hasDriversSize, isDriver, prominence } from './driver.js';
import { outline } from './face.js';
import { gainFor } from './light.js';
import { LIMITS } from './limits.js';
import { drawView } from './view.js';

/** A change of gain below this factor is not worth redrawing the view for. */
const GAIN_STEP = 1.4;

const differs = (a, b) => Math.max(a / b, b / a) > GAIN_STEP;

function hasSettled(face, before) {
  const moved = Math.max(apart(face, before), Math.abs(face.size - before.size));
  return moved < face.size * LIMITS.settledFaces;
}

/** The whole picture, then closer views of its parts: the model misses faces small in its view. */
function searchBoxes({ width, height }) {
  const size = Math.max(width, height);
  const closer = (x, y) => ({ x: width * x, y: height * y, size: size / 2 });
  const corners = [0.28, 0.72].flatMap((y) => [closer(0.28, y), closer(0.72, y)]);
  return [{ x: width / 2, y: height / 2, size }, closer(0.5, 0.5), ...corners];
}

/** Gives a function from a picture, and the driver's place if known, to {view, points}. */
export function createFaceFinder(findLandmarks) {
  /** What the model found in its last run, which is where it will look in its next. */
  let tracked = null;

  async function settleOnFace(view, expected) {
    let gain = 1;
    let points = tracked?.map(view.toPicture);
    for (let pass = 0; pass < LIMITS.passes; pass += 1) {
      const before = points && outline(points);
      const wanted = gainFor(view, before ?? expected);
      if (differs(wanted, gain)) view.brighten((gain = wanted));
      tracked = await findLandmarks(view.canvas);
      points = tracked?.map(view.toPicture);
      // The model searches the whole view only in the run after the one that loses its face.
      if (!points && !before) break;
      if (points && before && hasSettled(outline(points), before)) break;
    }
    return points;
  }

  /** The faces in a view, one after another: each is painted out to bring up the next. */
  async function* facesIn(view, expected) {
    for (let count = 0; count < LIMITS.faces; count += 1) {
      const points = await settleOnFace(view, expected);
      if (!points) return;
      const face = outline(points);
      yield { points, face };
      view.hide(face);
    }
  }

  async function followDriver(picture, place) {
    const view = drawView(picture, { ...place, size: place.size * LIMITS.viewFaces });
    for await (const { points, face } of facesIn(view, place)) {
      if (isDriver(face, place)) return { view, points };
    }
    return { view, points: null };
  }

  /** The most prominent face of the whole picture; of the driver's size, if that is known. */
  async function seekDriver(picture, earlierPlace) {
    const boxes = searchBoxes(picture);
    for (const box of boxes) {
      const view = drawView(picture, box);
      let best = { rank: 0 };
      for await (const { points, face } of facesIn(view, { ...box, size: box.size / 3 })) {
        const fits = !earlierPlace || hasDriversSize(face, earlierPlace);
        const rank = fits ? prominence(face, boxes[0]) : 0;
        if (rank > best.rank) best = { rank, points };
      }
      if (best.points) return { view, points: best.points };
    }
    return { view: drawView(picture, boxes[0]), points: null };
  }

  return (picture, place) =>
    place?.pictureWidth === picture.width
      ? followDriver(picture, place)
      : seekDriver(picture, place);
}
