import { bearingBetween, distanceBetween, pointFrom } from '../../rules/geometry.js';

const RADIANS = Math.PI / 180;

/** Metres east and south of the centre. Azimuthal, so no meridian or pole is a special case. */
function offsetFrom(centre, point) {
  const distanceM = distanceBetween(centre, point);
  const angle = bearingBetween(centre, point) * RADIANS;
  return { x: distanceM * Math.sin(angle), y: -distanceM * Math.cos(angle) };
}

function boundsAround(centre, points) {
  const offsets = points.map((point) => offsetFrom(centre, point));
  const [x, y] = ['x', 'y'].map((axis) => {
    const values = offsets.map((offset) => offset[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, span: most - least };
  });
  return { x, y };
}

/** Fits the points, north up, into `box` ({left, top, width, height}) less the margin. */
export function fitProjection(points, box, margin) {
  const rough = boundsAround(points[0], points);
  const towardsMiddleDeg = Math.atan2(rough.x.middle, -rough.y.middle) / RADIANS;
  const centre = pointFrom(points[0], towardsMiddleDeg, Math.hypot(rough.x.middle, rough.y.middle));
  const { x, y } = boundsAround(centre, points);
  const metresPerDp = Math.max(
    x.span / (box.width - 2 * margin.x),
    y.span / (box.height - 2 * margin.y),
  );
  function project(point) {
    const offset = offsetFrom(centre, point);
    return {
      x: box.left + box.width / 2 + (offset.x - x.middle) / metresPerDp,
      y: box.top + box.height / 2 + (offset.y - y.middle) / metresPerDp,
    };
  }
  return { centre, metresPerDp, project };
}

/** The longest round distance in metres (1, 2 or 5 times a power of ten) within `mostM`. */
export function roundDistance(mostM) {
  const power = 10 ** Math.floor(Math.log10(mostM));
  return power * ([5, 2].find((digit) => digit * power <= mostM) ?? 1);
}
