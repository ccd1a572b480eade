import { assert, double, property, record } from 'fast-check';
import {
  bearingBetween,
  distanceBetween,
  locateOnRoute,
  passesBy,
  pointAlong,
  pointFrom,
  routeLength,
  traceRoute,
} from '../../src/rules/geometry.js';

const DEGREE_M = 111_195;
const between = (min, max) => double({ min, max, noNaN: true });
const anywhere = record({ lat: between(-80, 80), lon: between(-180, 180) });
const lineThrough = (...points) => points.map(({ lat, lon }) => [lat, lon]);
const onEquator = (...lons) => lons.map((lon) => [0, lon]);

test('Paris is 344 km from London', () => {
  const metres = distanceBetween({ lat: 48.8566, lon: 2.3522 }, { lat: 51.5074, lon: -0.1278 });
  expect(Math.round(metres / 1000)).toBe(344);
});

test('a line takes the short way across the antimeridian', () => {
  const line = onEquator(179, -179);
  expect(routeLength(line)).toBeCloseTo(2 * DEGREE_M, -1);
  expect(pointAlong(line, 1.5 * DEGREE_M).lon).toBeCloseTo(-179.5, 3);
  const { alongM, offM } = locateOnRoute(line, { lat: 0.01, lon: -179.5 });
  expect(alongM).toBeCloseTo(1.5 * DEGREE_M, -1);
  expect(offM).toBeCloseTo(0.01 * DEGREE_M, 0);
});

test('a point put beside a line is found where it was put, anywhere on Earth', () => {
  const shape = [between(-180, 180), between(1000, 5e6), between(0, 0.99), between(-5000, 5000)];
  assert(
    property(anywhere, ...shape, (start, bearingDeg, lengthM, share, sideM) => {
      const end = pointFrom(start, bearingDeg, lengthM);
      const foot = pointFrom(start, bearingDeg, lengthM * share);
      const point = pointFrom(foot, bearingBetween(foot, end) + 90, sideM);
      const { alongM, offM } = locateOnRoute(lineThrough(start, end), point);
      expect(alongM).toBeCloseTo(lengthM * share, -1);
      expect(offM).toBeCloseTo(Math.abs(sideM), -1);
    }),
  );
});

test('a point beyond either end is measured from that end', () => {
  const line = onEquator(0, 1);
  expect(locateOnRoute(line, { lat: 0, lon: -1 })).toEqual({
    alongM: 0,
    offM: expect.closeTo(DEGREE_M, -1),
  });
  expect(locateOnRoute(line, { lat: 0, lon: 3 }).alongM).toBe(routeLength(line));
});

test('repeated points do no harm', () => {
  expect(locateOnRoute(onEquator(0, 0, 1, 1), { lat: 0, lon: 0.5 }).alongM).toBeCloseTo(
    DEGREE_M / 2,
    -1,
  );
  expect(locateOnRoute(onEquator(0, 0), { lat: 0, lon: 1 }).alongM).toBe(0);
});

test('a corner near a point is not a second pass', () => {
  expect(passesBy(onEquator(0, 1, 2), { lat: 0.001, lon: 1.01 })).toHaveLength(1);
  expect(passesBy(onEquator(0, 1, 2), { lat: 0.001, lon: 0.99 })).toHaveLength(1);
  expect(passesBy(onEquator(0, 1, 0), { lat: 0, lon: 1.01 })).toHaveLength(1);
});

describe('on a line that goes out and comes back', () => {
  const line = onEquator(0, 0.2, 0);

  test('progress says which pass is meant', () => {
    const point = { lat: 0.001, lon: 0.05 };
    expect(locateOnRoute(line, point).alongM).toBeCloseTo(0.05 * DEGREE_M, -1);
    expect(locateOnRoute(line, point, 0.34 * DEGREE_M).alongM).toBeCloseTo(0.35 * DEGREE_M, -1);
  });

  test('a car that turns short of the corner is followed home', () => {
    const out = Array.from({ length: 196 }, (_, step) => step / 1000);
    const progressM = [...out, ...[...out].reverse()].reduce(
      (afterM, lon) => Math.max(afterM, locateOnRoute(line, { lat: 0.0005, lon }, afterM).alongM),
      0,
    );
    expect(progressM).toBeCloseTo(routeLength(line), -1);
  });
});

test('a trace keeps its ends and corners, in steps no longer than asked', () => {
  const line = [...onEquator(0, 1), [1, 1]];
  const trace = traceRoute(line, { fromM: 100_000, toM: 130_000, stepM: 4000 });
  const steps = trace.slice(1).map((point, index) => distanceBetween(trace[index], point));
  expect(Math.max(...steps)).toBeLessThanOrEqual(4000);
  expect(steps.reduce((sum, stepM) => sum + stepM)).toBeCloseTo(30_000, 0);
});
