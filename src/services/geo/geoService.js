import { placesAlong, townSpots } from './corridor.js';
import { sampleSpots } from './samplePlaces.js';
import { searchTowns } from './searchTowns.js';
import { straightRoute } from './straightRoute.js';
import { openTownList } from './townList.js';
import { readCoordinates } from './typedCoordinates.js';

export const MAX_QUERY_LENGTH = 100;

const SEARCH = {
  nearestM: 5000,
  furthestM: 60_000,
  maxPlaces: 20,
  cacheMs: 10 * 60_000,
  // A search looks this much further than it shows, so that it still holds as the car advances.
  spareM: 25_000,
};

const NO_TOWN_LIST = { ok: false, problem: 'noTownList' };

const placesBetween = (places, fromM, toM) =>
  places.filter(
    ({ distanceAlongRouteM }) => distanceAlongRouteM >= fromM && distanceAlongRouteM <= toM,
  );

const isFirstPass = (place, index, places) =>
  places.findIndex(({ id }) => id === place.id) === index;

/**
 * Geocoding, routing and places, all from data on the device.
 * `isOnline()` resolves to a boolean, `loadTowns()` to the packed town list; `now()` is in ms.
 */
export function createGeoService({ isOnline, loadTowns, now }) {
  let opening = null;
  // The last search for each category, which is what bounds the cache.
  let searches = new Map();

  /** Null if the list cannot be loaded; the next call tries again. */
  async function townList() {
    try {
      opening ??= loadTowns().then(openTownList);
      return await opening;
    } catch {
      opening = null;
      return null;
    }
  }

  /** Null if it needs the town list and has none. */
  async function findPlaces(routeLine, stretch, { sampleId, category }) {
    if (sampleId) return placesAlong(routeLine, sampleSpots(sampleId, category), stretch);
    const towns = await townList();
    return towns && placesAlong(routeLine, townSpots(towns, routeLine, stretch), stretch);
  }

  return {
    async warmUp() {
      return (await townList()) ? { ok: true } : NO_TOWN_LIST;
    },

    async suggest(text, near = null) {
      if (text.length > MAX_QUERY_LENGTH) return { ok: false, problem: 'tooLong' };
      if (text.trim() === '') return { ok: true, matches: [] };
      const coordinates = readCoordinates(text);
      if (coordinates) return coordinates;
      const towns = await townList();
      return towns ? { ok: true, matches: searchTowns(towns, text, near) } : NO_TOWN_LIST;
    },

    async route(origin, destination, waypoints = []) {
      if (!(await isOnline())) return { ok: false, problem: 'offline' };
      return straightRoute([origin, ...waypoints, destination]);
    },

    async placesAhead(routeLine, category, { fromM = 0, sampleId = null } = {}) {
      // Held from before the first wait, so that a search overtaken by `forget` leaves nothing.
      const cache = searches;
      const offline = !(await isOnline());
      const source = sampleId ? 'samples' : 'towns';
      const slot = sampleId ? category : source;
      const trip = `${sampleId} ${routeLine}`;
      let search = cache.get(slot);
      if (search?.trip !== trip || now() - search.at > SEARCH.cacheMs) search = null;
      if (offline)
        return { places: placesBetween(search?.shown ?? [], fromM, Infinity), offline, source };

      if (!search || fromM < search.fromM || fromM > search.fromM + SEARCH.spareM) {
        const stretch = { fromM, toM: fromM + SEARCH.furthestM + SEARCH.spareM };
        const found = await findPlaces(routeLine, stretch, { sampleId, category });
        if (!found) return { places: [], offline, source };
        search = { trip, at: now(), fromM, found };
      }
      const ahead = placesBetween(search.found, fromM + SEARCH.nearestM, fromM + SEARCH.furthestM);
      const shown = ahead.filter(isFirstPass).slice(0, SEARCH.maxPlaces);
      cache.set(slot, { ...search, shown });
      return { places: [...shown], offline, source };
    },

    async nearestStop(routeLine, { fromM = 0, sampleId = null, categories = null } = {}) {
      const stretch = { fromM, toM: fromM + SEARCH.furthestM };
      const places = await findPlaces(routeLine, stretch, { sampleId, category: null });
      const isWanted = ({ category }) => !sampleId || !categories || categories.includes(category);
      return places?.find(isWanted) ?? null;
    },

    async forget() {
      searches = new Map();
    },
  };
}
