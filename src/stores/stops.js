// Which stops to offer, and guidance to one of them.
import { MINUTE } from '../constants/time.js';
import { text } from '../i18n/index.js';
import { planDueAt } from '../rules/drive/proposals.js';
import { distanceBetween } from '../rules/geometry.js';
import { speedOn, topStops } from '../rules/progress.js';
import { ROUTE } from '../rules/thresholds.js';
import { geoService } from '../services/geo/index.js';
import { say } from './announcements.js';
import { currentPreferences } from './preferences.js';
import { carPoint } from './route.js';
import { currentTrip, setTrip } from './trip.js';

const isLocated = (trip) => trip.route !== null && carPoint(trip) !== null;

export async function stopsOfKinds({ route, progressM, sampleId }, categories) {
  const results = await Promise.all(
    categories.map((category) =>
      geoService.placesAhead(route.routeLine, category, { fromM: progressM, sampleId }),
    ),
  );
  return { lists: results.map(({ places }) => places), offline: results[0].offline };
}

/** Any kind of stop, from 0 km on. The destination counts. */
async function nearestStop(trip) {
  if (!isLocated(trip)) return null;
  const { route, progressM, sampleId, destination } = trip;
  const place = await geoService.nearestStop(route.routeLine, { fromM: progressM, sampleId });
  const end = {
    ...destination,
    id: 'destination',
    name: destination.label,
    category: 'destination',
    distanceAlongRouteM: route.distanceM,
    detourMin: 0,
  };
  const stop = place ?? end;
  return stop.distanceAlongRouteM - progressM <= ROUTE.nearM ? stop : null;
}

/** How far along the route the next planned break falls. */
export const nextBreakM = ({ route, progressM, drive }) =>
  progressM + Math.max(0, planDueAt(drive) - drive.now) * speedOn(route);

function placeForNextBreak(trip, categories) {
  const { route, progressM, sampleId } = trip;
  const fromM = Math.max(progressM, nextBreakM(trip) - ROUTE.beforeBreakM);
  return geoService.nearestStop(route.routeLine, { fromM, sampleId, categories });
}

async function findStops(trip) {
  if (!isLocated(trip)) return { stopsAhead: { places: [], offline: false }, nextBreakPlace: null };
  const { categories } = currentPreferences();
  const { lists, offline } = await stopsOfKinds(trip, categories);
  const nearest = trip.drive.card?.urgent ? await nearestStop(trip) : null;
  return {
    stopsAhead: { places: topStops(nearest ? [[nearest], ...lists] : lists), offline },
    nextBreakPlace: await placeForNextBreak(trip, categories),
  };
}

/** Changes whenever the stops on offer might: at least every minute, and every half kilometre. */
export const stopsDependOn = (trip) => [
  trip.route,
  isLocated(trip),
  Math.floor(trip.progressM / 500),
  trip.drive?.card,
  trip.drive && planDueAt(trip.drive),
  Math.floor(trip.drive?.now / MINUTE),
];

let lastRefresh = 0;

export async function refreshStops() {
  const request = (lastRefresh += 1);
  const found = await findStops(currentTrip());
  if (request === lastRefresh && currentTrip().drive) setTrip(found);
}

/** Guidance stays inside the app, because leaving it stops the camera. Null means pull over. */
export function guideTo(target) {
  setTrip({ target, isToldToPullOver: !target, timesGuided: currentTrip().timesGuided + 1 });
  say(target ? text.spoken.guiding : text.spoken.pullOver);
}

export const guideToNearestStop = async () => guideTo(await nearestStop(currentTrip()));

/** The stop guided to, unless the car is known to be somewhere else. */
export function stopAtCar({ target, position }) {
  if (!target || !position) return target;
  const withinM = target.category === 'town' ? ROUTE.inTownM : ROUTE.atStopM;
  return distanceBetween(position, target) <= withinM ? target : null;
}

export const stopGuiding = () => setTrip({ target: null, isToldToPullOver: false });
