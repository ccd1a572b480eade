// The route while driving: progress along it, stops added to it, and arrival.
import { distanceBetween, toPoint } from '../rules/geometry.js';
import { hasLeft, inDrivingOrder, isAt, isPassed, progressOn, speedOn } from '../rules/progress.js';
import { MOTION } from '../rules/thresholds.js';
import { geoService } from '../services/geo/index.js';
import { currentTrip, setTrip } from './trip.js';

const routeStart = ({ routeLine }) => toPoint(routeLine[0]);

/**
 * Where the car counts as being. A sample trip can be tried from anywhere, so with no position on
 * its line the car waits at its start; a real trip with no position has none.
 */
export function carPoint({ position, sampleId, route }) {
  if (position || !sampleId || !route) return position;
  return routeStart(route);
}

/** What the phone's clock will show after that many more metres. */
export const etaAfter = ({ drive, route }, metres) =>
  drive.now + drive.clockShiftMs + metres / speedOn(route);

/** Draws the route again from the car. Resolves to the problem, or null; a failure changes nothing. */
async function redraw(stops) {
  const { id, position, route, destination } = currentTrip();
  const waypoints = inDrivingOrder(stops, destination);
  const from = position ?? routeStart(route);
  const { ok, problem, ...redrawn } = await geoService.route(from, destination, waypoints);
  if (ok && currentTrip().id === id) setTrip({ route: redrawn, waypoints, progressM: 0 });
  return ok ? null : problem;
}

/** One change at a time, so that none works from stops that another is about to replace. */
let redrawing = Promise.resolve();
const changeStops = (change) =>
  (redrawing = redrawing.then(
    () => currentTrip().route && redraw(change(currentTrip().waypoints)),
  ));

const without = (place) => (stops) => stops.filter(({ id }) => id !== place.id);

export const addStop = (place) => changeStops((stops) => [...without(place)(stops), place]);
export const removeStop = (place) => changeStops(without(place));

function followRoute(point) {
  const { route, destination, sampleId, progressM, waypoints, target } = currentTrip();
  const alongM = progressOn(route, point, progressM);
  if (alongM === null && sampleId && progressM === 0) return setTrip({ position: null });

  const isAhead = (stop) => !isPassed(stop, point, destination);
  const remaining = waypoints.filter((stop) => isAhead(stop) && !isAt(point, stop));
  setTrip({
    position: point,
    progressM: alongM ?? progressM,
    waypoints: remaining.length < waypoints.length ? remaining : waypoints,
    target: target && isAhead(target) ? target : null,
  });
  if (alongM === null) changeStops((stops) => stops);
}

/** Gives a function to call with each position, or null, that tells whether the car has arrived. */
export function createOdometer() {
  let start = null;
  let counted = null;
  let hasLeftStart = false;

  return function onPosition(point) {
    const { route, destination, travelledM } = currentTrip();
    if (point && route) followRoute(point);
    else setTrip({ position: point });
    if (!point) return false;

    start ??= point;
    hasLeftStart ||= hasLeft(point, start);
    // Small steps are left to add up, so that a standing car's wandering fix counts for nothing.
    const stepM = distanceBetween((counted ??= point), point);
    if (stepM >= MOTION.movedM) counted = point;
    setTrip({ travelledM: (travelledM ?? 0) + (counted === point ? stepM : 0) });
    return route !== null && hasLeftStart && isAt(point, destination);
  };
}
