import { assert, asyncProperty, constantFrom, integer, nat } from 'fast-check';
import packed from '../../generated/towns.js';
import { CATEGORIES } from '../../src/constants/categories.js';
import { MINUTE } from '../../src/constants/time.js';
import { locateOnRoute, pointFrom } from '../../src/rules/geometry.js';
import { createGeoService } from '../../src/services/geo/geoService.js';
import { SAMPLE_TRIPS } from '../../src/services/geo/sampleTrips.js';
import { openTownList } from '../../src/services/geo/townList.js';

const PARIS = { lat: 48.85341, lon: 2.3488 };
const LYON = { lat: 45.74846, lon: 4.84671 };
const DIJON = { lat: 47.31667, lon: 5.01667 };
const [LONG_SAMPLE, SHORT_SAMPLE] = SAMPLE_TRIPS;

const world = { online: true, time: 0 };
const serviceWith = (loadTowns) =>
  createGeoService({ isOnline: async () => world.online, loadTowns, now: () => world.time });
const geo = serviceWith(async () => packed);
const lineThrough = (...points) => points.map(({ lat, lon }) => [lat, lon]);
const sampleLine = ({ origin, destination }) => lineThrough(origin, destination);
const idsOf = (places) => places.map(({ id }) => id);
const toLyon = lineThrough(PARIS, LYON);

beforeEach(() => {
  Object.assign(world, { online: true, time: 0 });
  return geo.forget();
});

describe('route', () => {
  test('runs straight through the waypoints at 80 km/h', async () => {
    const { routeLine, distanceM, durationS } = await geo.route(PARIS, LYON, [DIJON]);
    expect(routeLine).toEqual(lineThrough(PARIS, DIJON, LYON));
    expect(distanceM / 1000).toBeCloseTo(437, -1);
    expect((distanceM / durationS) * 3.6).toBeCloseTo(80);
  });

  test.each([
    [199, 'samePlace'],
    [201, undefined],
    [4_999_000, undefined],
    [5_001_000, 'noRoute'],
  ])('of %d m has the problem %s', async (metres, problem) => {
    expect((await geo.route(PARIS, pointFrom(PARIS, 90, metres), [])).problem).toBe(problem);
  });

  test('may end where it began if it has a waypoint', async () => {
    expect((await geo.route(PARIS, PARIS, [DIJON])).ok).toBe(true);
  });

  test('needs a connection', async () => {
    world.online = false;
    expect(await geo.route(PARIS, LYON, [])).toEqual({ ok: false, problem: 'offline' });
  });
});

describe('a real trip', () => {
  test('gets the same towns as a search of the whole list, and nothing else', async () => {
    const towns = openTownList(packed);
    const allIds = Array.from(packed.sizes, (_, id) => id);
    const anyTown = nat(allIds.length - 1).map(towns.townOf);
    await assert(
      asyncProperty(
        anyTown,
        nat(359),
        nat(100_000),
        constantFrom(...CATEGORIES),
        async (town, bearingDeg, fromM, category) => {
          const line = lineThrough(
            pointFrom(town, bearingDeg, fromM + 20_000),
            pointFrom(town, bearingDeg, -90_000),
          );
          const expected = allIds
            .filter((id) => towns.kmFrom(town, id) < 45)
            .map((id) => ({ id: `town-${id}`, ...locateOnRoute(line, towns.townOf(id)) }))
            .filter(
              ({ alongM, offM }) =>
                offM <= 2000 && alongM >= fromM + 5000 && alongM <= fromM + 60_000,
            )
            .sort((a, b) => a.alongM - b.alongM)
            .slice(0, 20);
          const { places, source } = await geo.placesAhead(line, category, { fromM });
          expect(source).toBe('towns');
          expect(places).toMatchObject(
            expected.map(({ id, alongM, offM }) => ({
              id,
              category: 'town',
              distanceAlongRouteM: alongM,
              detourMin: expect.closeTo(((2 * offM) / 50_000) * 60),
              rating: null,
            })),
          );
        },
      ),
      { numRuns: 25 },
    );
  });

  test('lists a town once though the line passes it twice', async () => {
    const line = lineThrough(PARIS, pointFrom(PARIS, 180, 12_000), PARIS);
    const ids = idsOf((await geo.placesAhead(line, 'food')).places);
    expect(ids.length).toBeGreaterThan(0);
    expect(ids).toEqual([...new Set(ids)]);
  });

  test('has no places while the town list cannot be loaded, and has them afterwards', async () => {
    const loadTowns = jest.fn().mockRejectedValue(new Error());
    const service = serviceWith(loadTowns);
    expect((await service.placesAhead(toLyon, 'food')).places).toEqual([]);
    expect(await service.nearestStop(toLyon, { fromM: 0 })).toBeNull();
    loadTowns.mockResolvedValue(packed);
    expect((await service.placesAhead(toLyon, 'food')).places).not.toEqual([]);
  });
});

describe('a sample trip', () => {
  test.each(SAMPLE_TRIPS)('$id runs between real towns', async ({ origin, destination }) => {
    for (const end of [origin, destination]) {
      expect((await geo.suggest(end.label, null)).matches[0]).toEqual(end);
    }
  });

  test.each([
    [LONG_SAMPLE, 230_000],
    [SHORT_SAMPLE, 25_000],
  ])('has several places of every category in any window (%#)', async (trip, lastFromM) => {
    await assert(
      asyncProperty(constantFrom(...CATEGORIES), nat(lastFromM), async (category, fromM) => {
        const { places, source } = await geo.placesAhead(sampleLine(trip), category, {
          fromM,
          sampleId: trip.id,
        });
        expect(source).toBe('samples');
        expect(places.length).toBeGreaterThanOrEqual(3);
        expect(places.every((place) => place.category === category)).toBe(true);
      }),
    );
  });

  test('keeps its places where they are when one becomes a waypoint', async () => {
    const { id: sampleId, origin, destination } = LONG_SAMPLE;
    const [stop] = (await geo.placesAhead(sampleLine(LONG_SAMPLE), 'pharmacy', { sampleId }))
      .places;
    const { routeLine } = await geo.route(origin, destination, [stop]);
    const [again] = (await geo.placesAhead(routeLine, 'pharmacy', { sampleId })).places;
    expect(again).toMatchObject({
      id: stop.id,
      lat: stop.lat,
      lon: stop.lon,
      detourMin: expect.closeTo(0),
    });
  });
});

describe('the cache', () => {
  test('never changes an answer, however the car moves', async () => {
    const uncached = serviceWith(async () => packed);
    let fromM = 0;
    await assert(
      asyncProperty(integer({ min: -5000, max: 15_000 }), async (stepM) => {
        fromM = Math.max(0, fromM + stepM);
        await uncached.forget();
        expect(await geo.placesAhead(toLyon, 'food', { fromM })).toEqual(
          await uncached.placesAhead(toLyon, 'food', { fromM }),
        );
      }),
    );
  });

  test('offline, gives the last results that are still ahead, for ten minutes', async () => {
    const { places } = await geo.placesAhead(toLyon, 'food');
    const fromM = places[2].distanceAlongRouteM + 1;
    Object.assign(world, { online: false, time: 10 * MINUTE });
    expect(await geo.placesAhead(toLyon, 'food', { fromM })).toEqual({
      places: places.slice(3),
      offline: true,
      source: 'towns',
    });
    world.time += 1;
    expect((await geo.placesAhead(toLyon, 'food', { fromM })).places).toEqual([]);
  });

  test('offline, has nothing for another route or category', async () => {
    const options = { sampleId: LONG_SAMPLE.id };
    await geo.placesAhead(sampleLine(LONG_SAMPLE), 'food', options);
    world.online = false;
    expect((await geo.placesAhead(sampleLine(LONG_SAMPLE), 'atm', options)).places).toEqual([]);
    expect((await geo.placesAhead(toLyon, 'food', options)).places).toEqual([]);
  });

  test('is emptied by forget, even of a search under way', async () => {
    await Promise.all([geo.placesAhead(toLyon, 'food'), geo.forget()]);
    world.online = false;
    expect((await geo.placesAhead(toLyon, 'food')).places).toEqual([]);
  });
});

describe('nearestStop', () => {
  test('works offline, and from closer than 5 km', async () => {
    world.online = false;
    const fromM = 1000;
    const town = await geo.nearestStop(toLyon, { fromM });
    const sample = await geo.nearestStop(sampleLine(LONG_SAMPLE), {
      fromM,
      sampleId: LONG_SAMPLE.id,
    });
    expect(town.category).toBe('town');
    expect(CATEGORIES).toContain(sample.category);
    for (const { distanceAlongRouteM } of [town, sample]) {
      expect(distanceAlongRouteM).toBeGreaterThanOrEqual(fromM);
      expect(distanceAlongRouteM).toBeLessThan(fromM + 5000);
    }
  });

  test('is null in the desert', async () => {
    const sahara = lineThrough({ lat: 23, lon: -4 }, { lat: 24, lon: -2 });
    expect(await geo.nearestStop(sahara, { fromM: 0 })).toBeNull();
  });
});
