// Where the car is on its trip.
import { SECOND } from '../constants/time.js';
import { distanceBetween, locateOnRoute } from './geometry.js';
import { ROUTE } from './thresholds.js';

/** Stops in the order that they come on the way to the destination. */
export const inDrivingOrder = (stops, destination) =>
  [...stops].sort((a, b) => distanceBetween(b, destination) - distanceBetween(a, destination));

/** Goes by the destination and not the line, which is redrawn whenever the road leaves it. */
export const isPassed = (stop, point, destination) =>
  distanceBetween(point, destination) < distanceBetween(stop, destination) - ROUTE.passedM;

export const isAt = (point, place) => distanceBetween(point, place) <= ROUTE.arrivalM;

export const hasLeft = (point, start) => distanceBetween(point, start) > ROUTE.leftStartM;

/** How far along the line the car is, or null if it is too far off it. */
export function progressOn({ routeLine }, point, earlierM) {
  const { alongM, offM } = locateOnRoute(routeLine, point, earlierM);
  return offM > ROUTE.offRouteM ? null : alongM;
}

/** In metres a millisecond. */
export const speedOn = ({ distanceM, durationS }) => distanceM / (durationS * SECOND);

/** The first few of several lists of places, each place once, nearest first. */
export function topStops(lists) {
  const places = new Map(lists.flat().map((place) => [place.id, place]));
  return [...places.values()]
    .sort((a, b) => a.distanceAlongRouteM - b.distanceAlongRouteM)
    .slice(0, ROUTE.shownStops);
}
