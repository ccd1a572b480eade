import { array, assert, constantFrom, integer, property, record } from 'fast-check';
import { lastNight } from '../../src/rules/lastNight.js';

const HOUR = 3_600_000;
/** Hours from last midnight, so -1 is 23:00 yesterday. */
const at = (hours) => new Date(2027, 0, 12).getTime() + hours * HOUR;
const span = (from, to, state = 'asleep') => ({ start: at(from), end: at(to), state });
const night = (from, to, asleepHours = to - from) => ({
  bedtime: at(from),
  wakeTime: at(to),
  asleepHours,
});

test.each([
  ['an empty store', [], 9, null],
  ['a night in stages', [span(-1, 1), span(1, 4), span(4, 6)], 9, night(-1, 6)],
  ['a night from two devices', [span(-1, 6), span(-0.5, 6.5)], 9, night(-1, 6.5)],
  ['a waking that one device saw', [span(-1, 6), span(2, 3, 'awake')], 9, night(-1, 6, 6)],
  ['a night with an hour up', [span(-1, 2), span(3, 7)], 9, night(-1, 7, 7)],
  ['lying awake in the morning', [span(-1, 7), span(6, 7, 'awake')], 9, night(-1, 6)],
  ['time in bed around measured sleep', [span(-2, 8, 'inBed'), span(0, 6)], 9, night(0, 6)],
  ['time in bed alone', [span(-1, 6, 'inBed')], 9, night(-1, 6)],
  ['a record that runs past now', [span(-1, 7, 'inBed')], 5, night(-1, 5)],
  ['a night, then a nap', [span(-1, 6), span(13, 14)], 16, night(-1, 6)],
  ['a night, then a long nap', [span(-1, 6), span(12, 16)], 17, night(-1, 6)],
  ['a nap alone', [span(13, 15)], 16, null],
  ['a very short night', [span(-25, -17), span(2, 4)], 9, night(2, 4)],
  ['only the night before last', [span(-25, -17)], 6, null],
  ['leaving at 00:30', [span(-25, -17)], 0.5, night(-25, -17)],
  ['a lie-in, then a short night', [span(-23, -13), span(-1, 4)], 5, night(-1, 4)],
  ['a shift worker after a doze on shift', [span(-16, -9), span(2, 3)], 7, night(-16, -9)],
  ['a shift worker who slept today', [span(-16, -9), span(8, 14)], 18, night(8, 14)],
])('%s', (_story, spans, now, expected) => {
  expect(lastNight(spans, at(now))).toEqual(expected);
});

describe('for any records', () => {
  const quarters = (min, max) => integer({ min: min * 4, max: max * 4 }).map((n) => n / 4);
  const anySpan = record({
    from: quarters(-30, 24),
    hours: quarters(0, 9),
    state: constantFrom('asleep', 'asleep', 'awake', 'inBed'),
  }).map(({ from, hours, state }) => span(from, from + hours, state));

  const holds = (check) =>
    assert(property(array(anySpan, { maxLength: 10 }), quarters(0, 24).map(at), check), {
      numRuns: 500,
    });

  test('the night is past, under a day old, and holds no more sleep than fits', () => {
    holds((spans, now) => {
      const found = lastNight(spans, now);
      if (!found) return;
      expect(found.wakeTime).toBeLessThanOrEqual(now);
      expect(found.wakeTime).toBeGreaterThan(now - 24 * HOUR);
      expect(found.asleepHours).toBeGreaterThanOrEqual(1);
      expect(found.asleepHours * HOUR).toBeLessThanOrEqual(found.wakeTime - found.bedtime);
    });
  });

  test('a second device with the same records, in another order, changes nothing', () => {
    holds((spans, now) => {
      expect(lastNight([...spans.toReversed(), ...spans], now)).toEqual(lastNight(spans, now));
    });
  });

  test('splitting records into stages changes nothing', () => {
    holds((spans, now) => {
      const halves = spans.flatMap(({ start, end, state }) => [
        { start, end: (start + end) / 2, state },
        { start: (start + end) / 2, end, state },
      ]);
      expect(lastNight(halves, now)).toEqual(lastNight(spans, now));
    });
  });

  test('time awake is never counted as sleep', () => {
    holds((spans, now) => {
      const found = lastNight(spans, now);
      if (!found) return;
      const { bedtime, wakeTime, asleepHours } = found;
      for (const { start, end } of spans.filter(({ state }) => state === 'awake')) {
        const awakeMs = Math.min(end, wakeTime) - Math.max(start, bedtime);
        expect(asleepHours * HOUR + awakeMs).toBeLessThanOrEqual(wakeTime - bedtime);
      }
    });
  });
});
