// The Journey step: where from, where to, and the route between.
import { isOnline } from '../services/geo/connection.js';
import { geoService } from '../services/geo/index.js';
import { currentPosition, requestPositionPermission } from '../services/position.js';
import { currentTrip, moveTripTo, setTrip } from './trip.js';

const NO_ROUTE = { route: null, routeProblem: null, isRouting: false };

let lastRequest = 0;

async function routeFor({ origin, destination }) {
  // A missing connection is named first, since finding a position without one can take long.
  if (!origin && !(await isOnline())) return { ok: false, problem: 'offline' };
  const start = origin ? { ok: true, point: origin } : await currentPosition();
  return start.ok ? geoService.route(start.point, destination) : start;
}

export async function findRoute() {
  const request = (lastRequest += 1);
  setTrip({ isRouting: true, routeProblem: null });
  const { ok, problem = null, ...route } = await routeFor(currentTrip());
  if (request === lastRequest) {
    setTrip({ isRouting: false, route: ok ? route : null, routeProblem: problem });
  }
}

/** Any change to the ends drops the route, and ends a sample trip unless it names one. */
function setEnds(ends) {
  lastRequest += 1;
  moveTripTo('planning', { sampleId: null, ...ends, ...NO_ROUTE });
  const { origin, originText, destination } = currentTrip();
  if (destination && (origin || originText.trim() === '')) findRoute();
}

const chosen = (end, place) => ({ [end]: place, [`${end}Text`]: place.label });

/** `end` is 'origin' or 'destination'. */
export const typeEnd = (end, typed) => setEnds({ [end]: null, [`${end}Text`]: typed });

export const chooseEnd = (end, place) => setEnds(chosen(end, place));

export const chooseSampleTrip = ({ id, origin, destination }) =>
  setEnds({ sampleId: id, ...chosen('origin', origin), ...chosen('destination', destination) });

export const setDepartTime = (departTime) => setTrip({ departTime });

/** The position is asked for now, since a prompt during the drive would stop the camera. */
export function acceptJourney() {
  requestPositionPermission();
  moveTripTo('calibrating');
}

export function skipRoute() {
  lastRequest += 1;
  setTrip(NO_ROUTE);
  acceptJourney();
}
