// A point is {lat, lon}. A route line is [[lat, lon], ...], joined by great circles.
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

export const EARTH_RADIUS_M = 6_371_008.8;

/** How to choose between two stretches of a line that both pass near a point. */
const PASS = {
  // A stretch this much further off than the nearest one is not in doubt.
  doubtM: 2000,
  // Metres off the line that weigh as much as a metre of jump from the progress so far.
  aheadWeight: 0.25,
  behindWeight: 0.75,
};

const RADIANS = Math.PI / 180;
const IN_METRES = { units: 'meters' };

const lonLat = ({ lat, lon }) => [lon, lat];

export const toPoint = ([lat, lon]) => ({ lat, lon });

/** The same meridian, or the same turn, between -180° and 180°. */
export function wrapDegrees(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}

/** In metres. */
export function distanceBetween(a, b) {
  return distance(lonLat(a), lonLat(b), IN_METRES);
}

/** In degrees clockwise from north, on leaving `a`. */
export function bearingBetween(a, b) {
  return bearing(lonLat(a), lonLat(b));
}

export function pointFrom(start, bearingDeg, distanceM) {
  const [lon, lat] = destination(lonLat(start), distanceM, bearingDeg, IN_METRES).geometry
    .coordinates;
  return { lat, lon: wrapDegrees(lon) };
}

const measuredLines = new WeakMap();

function legsOf(routeLine) {
  if (measuredLines.has(routeLine)) return measuredLines.get(routeLine);
  const points = routeLine.map(toPoint);
  let endM = 0;
  const legs = points.slice(0, Math.max(1, points.length - 1)).map((start, index) => {
    const end = points[index + 1] ?? start;
    const startM = endM;
    endM += distanceBetween(start, end);
    return { start, startM, endM, bearingDeg: bearingBetween(start, end) };
  });
  measuredLines.set(routeLine, legs);
  return legs;
}

function pointOnLeg({ start, startM, endM, bearingDeg }, wantedM) {
  const alongM = Math.min(Math.max(wantedM, startM), endM);
  return { alongM, point: pointFrom(start, bearingDeg, alongM - startM) };
}

/** In metres. */
export function routeLength(routeLine) {
  return legsOf(routeLine).at(-1).endM;
}

/** The point `alongM` from the start, or the line's end if that lies beyond it. */
export function pointAlong(routeLine, alongM) {
  const legs = legsOf(routeLine);
  return pointOnLeg(legs.find((leg) => alongM <= leg.endM) ?? legs.at(-1), alongM).point;
}

/** The line from `fromM` to `toM` as points at most `stepM` apart, with every corner kept. */
export function traceRoute(routeLine, { fromM = 0, toM = Infinity, stepM }) {
  const points = [pointAlong(routeLine, fromM)];
  for (const leg of legsOf(routeLine)) {
    const startM = Math.max(fromM, leg.startM);
    const lengthM = Math.min(toM, leg.endM) - startM;
    const steps = Math.ceil(lengthM / stepM);
    for (let step = 1; step <= steps; step += 1) {
      points.push(pointOnLeg(leg, startM + (lengthM * step) / steps).point);
    }
  }
  return points;
}

/** Each place where the line, having drawn nearer to the point, draws away: [{alongM, offM}]. */
export function passesBy(routeLine, point) {
  const legs = legsOf(routeLine);
  const feet = legs.map((leg) => {
    const arc = distanceBetween(leg.start, point) / EARTH_RADIUS_M;
    const turn = (bearingBetween(leg.start, point) - leg.bearingDeg) * RADIANS;
    // Napier's rule for the right triangle that the point makes with the leg's great circle.
    const footM = Math.atan2(Math.sin(arc) * Math.cos(turn), Math.cos(arc)) * EARTH_RADIUS_M;
    const foot = pointOnLeg(leg, leg.startM + footM);
    return { alongM: foot.alongM, offM: distanceBetween(foot.point, point) };
  });
  // A foot on a corner is a pass only if the other leg comes no nearer, and counts once.
  return feet.filter(({ alongM }, index) => {
    const goesOn = alongM === legs[index].endM && index < legs.length - 1;
    const wasNearer = alongM === legs[index].startM && feet[index - 1]?.alongM < alongM;
    return !goesOn && !wasNearer;
  });
}

/**
 * How far along the line a point is, and how far off it: {alongM, offM}. Where the line passes
 * more than once, `afterM`, the furthest progress so far, picks the pass that follows on from it.
 */
export function locateOnRoute(routeLine, point, afterM = 0) {
  const passes = passesBy(routeLine, point);
  const nearestM = Math.min(...passes.map((pass) => pass.offM));
  const cost = ({ alongM, offM }) =>
    offM + Math.max((alongM - afterM) * PASS.aheadWeight, (afterM - alongM) * PASS.behindWeight);
  return passes
    .filter((pass) => pass.offM <= nearestM + PASS.doubtM)
    .reduce((best, pass) => (cost(pass) < cost(best) ? pass : best));
}
