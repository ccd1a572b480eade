import { routeLength } from '../../rules/geometry.js';

const ROUTE = { speedKmh: 80, shortestM: 200, longestM: 5_000_000 };

/** Great-circle legs through the points in order. The line holds their corners only. */
export function straightRoute(points) {
  const routeLine = points.map(({ lat, lon }) => [lat, lon]);
  if (!routeLine.flat().every(Number.isFinite)) return { ok: false, problem: 'noRoute' };
  const distanceM = routeLength(routeLine);
  if (distanceM > ROUTE.longestM) return { ok: false, problem: 'noRoute' };
  if (distanceM < ROUTE.shortestM) return { ok: false, problem: 'samePlace' };
  return { ok: true, routeLine, distanceM, durationS: (distanceM / 1000 / ROUTE.speedKmh) * 3600 };
}
