import { assert, asyncProperty, nat, string } from 'fast-check';
import packed from '../../generated/towns.js';
import { foldName } from '../../src/services/geo/foldName.js';
import { createGeoService, MAX_QUERY_LENGTH } from '../../src/services/geo/geoService.js';
import { LISTED_NAMES } from '../../src/services/geo/otherNames.js';
import { openTownList } from '../../src/services/geo/townList.js';

const serviceWith = (loadTowns) =>
  createGeoService({ isOnline: async () => false, loadTowns, now: () => 0 });
const geo = serviceWith(async () => packed);
const towns = openTownList(packed);
const labelsFor = async (text, near = null) =>
  (await geo.suggest(text, near)).matches.map(({ label }) => label);

test.each([
  ['st etienne', 'Saint-Étienne, France'],
  ['SAINT-ÉTIENNE ', 'Saint-Étienne, France'],
  ['Saint Etienne, France', 'Saint-Étienne, France'],
  ['Saint\u00a0E\u0301tienne', 'Saint-Étienne, France'],
  ['Paris France', 'Paris, France'],
  ['paris, tx', 'Paris, Texas, United States'],
  ['Springfield Illinois', 'Springfield, Illinois, United States'],
  ['springfield, ill', 'Springfield, Illinois, United States'],
  ['London UK', 'London, United Kingdom'],
  ['Toronto, ON', 'Toronto, Ontario, Canada'],
  ['lodz', 'Łódź, Poland'],
  ['Koln', 'Köln, Germany'],
  ['Köln', 'Köln, Germany'],
  ['Cologne', 'Köln, Germany'],
  ['München, Deutschland', 'Munich, Germany'],
  ['new york', 'New York City, New York, United States'],
  ['Washington, D.C.', 'Washington, District of Columbia, United States'],
  ['Villeneuve-d’Ascq', "Villeneuve-d'Ascq, France"],
  ['villeneuve d ascq', "Villeneuve-d'Ascq, France"],
  ['stuttg', 'Stuttgart, Germany'],
  ['par', 'Paris, France'],
  ['12 rue de la Paix, 75002 Paris', 'Paris, France'],
  ['12 rue de Paris, Lyon, France', 'Lyon, France'],
  ['10 Downing Street, London SW1A 2AA, UK', 'London, United Kingdom'],
  ['350 5th Ave, New York, NY 10118', 'New York City, New York, United States'],
])('"%s" finds %s first', async (text, label) => {
  expect((await labelsFor(text))[0]).toBe(label);
});

test('a nearer town comes before a bigger namesake', async () => {
  const [first] = await labelsFor('springfield', { lat: 39.9, lon: -83.8 });
  expect(first).toBe('Springfield, Ohio, United States');
});

test('every other name leads to a town of the list', () => {
  const lost = [...LISTED_NAMES].filter(([typed, listed]) => {
    const { first, wholeEnd } = towns.startingWith(listed);
    return first === wholeEnd || typed !== foldName(typed);
  });
  expect(lost).toEqual([]);
});

test('no two towns share a label', () => {
  const labels = Array.from(packed.sizes, (_, id) => towns.townOf(id).label);
  expect(new Set(labels).size).toBe(labels.length);
});

test('a label pasted back in finds its own town first', async () => {
  const anyTown = nat(packed.sizes.length - 1).map(towns.townOf);
  await assert(
    asyncProperty(anyTown, anyTown, async ({ lat, lon, label }, near) => {
      expect((await geo.suggest(label, near)).matches[0]).toEqual({ lat, lon, label });
    }),
    { numRuns: 1000 },
  );
});

test('any text gets at most six distinct matches', async () => {
  await assert(
    asyncProperty(string({ unit: 'grapheme-composite' }), string(), async (...texts) => {
      for (const text of texts) {
        const { matches = [] } = await geo.suggest(text, null);
        expect(matches.length).toBeLessThanOrEqual(6);
        expect(new Set(matches.map(({ label }) => label)).size).toBe(matches.length);
      }
    }),
  );
});

test.each(['', '  ', 'xyzzy', '?!', '75002', '🚗'])('"%s" matches nothing', async (text) => {
  expect(await geo.suggest(text, null)).toEqual({ ok: true, matches: [] });
});

test('text over the limit is refused', async () => {
  expect((await geo.suggest('a'.repeat(MAX_QUERY_LENGTH), null)).ok).toBe(true);
  expect(await geo.suggest('a'.repeat(MAX_QUERY_LENGTH + 1), null)).toEqual({
    ok: false,
    problem: 'tooLong',
  });
});

test.each([
  ['47.2, 2.4', 47.2, 2.4],
  ['47.2,2.4', 47.2, 2.4],
  ['47,2 2,4', 47.2, 2.4],
  ['47,2; 2,4', 47.2, 2.4],
  ['47.2N 2.4W', 47.2, -2.4],
  ['47.2n2.4w', 47.2, -2.4],
  ['2.4° W, 47.2° N', 47.2, -2.4],
  ['(−33.9,\u00a0-70.6)', -33.9, -70.6],
])('"%s" is read as coordinates', async (text, lat, lon) => {
  expect((await geo.suggest(text, null)).matches).toEqual([{ lat, lon, label: `${lat}, ${lon}` }]);
});

test.each(['91, 2', '47, -181', '47N 2N'])('"%s" is bad coordinates', async (text) => {
  expect(await geo.suggest(text, null)).toEqual({ ok: false, problem: 'badCoordinates' });
});

test('the town list loads on first use, again after a failure, and then no more', async () => {
  const loadTowns = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(packed);
  const service = serviceWith(loadTowns);
  expect(loadTowns).not.toHaveBeenCalled();
  expect(await service.suggest('lyon', null)).toEqual({ ok: false, problem: 'noTownList' });
  const results = await Promise.all([service.warmUp(), service.suggest('lyon', null)]);
  expect(results).toMatchObject([{ ok: true }, { ok: true }]);
  expect(loadTowns).toHaveBeenCalledTimes(2);
});
