import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';
import { parseDrive } from '../../scripts/replay/driveFile.js';
import { playDrive } from '../../scripts/replay/playDrive.js';

const seconds = (least, most) =>
  integer({ min: least * 1000, max: most * 1000 }).map((ms) => ms / 1000);

/** Spans one after another, each with `fields`, and the time at which the last one ends. */
function laidOut(turns) {
  let end = 0;
  const spans = turns.map(({ wait, length, fields }) => {
    const from = end + wait;
    end = from + length;
    return { from, to: end, ...fields };
  });
  return { spans, end };
}

const turnsOf = (wait, length, ...fields) =>
  array(record({ wait, length, fields: constantFrom(...fields) }), { maxLength: 10 }).map(laidOut);

const SHUT = { eyes: 0.05 };
const usual = record({ eyes: constantFrom(0.3, 0.8), pitch: integer({ min: -25, max: 25 }) });

async function alarmsOf(camera, length) {
  const drive = parseDrive({ start: '2027-03-10T09:00:00', seconds: length, camera });
  return (await playDrive(drive)).events.filter(({ event }) => event === 'alarm');
}

test('a 1.5 s closure alarms within 1.6 s, whatever blinks or face losses came before', () =>
  assert(
    asyncProperty(
      usual,
      turnsOf(seconds(0.3, 2), seconds(0.1, 0.9), SHUT, { face: false }),
      seconds(0.3, 2),
      async (camera, { spans, end }, wait) => {
        const closure = { ...SHUT, from: end + wait, to: end + wait + 1.5 };
        const alarms = await alarmsOf({ ...camera, spans: [...spans, closure] }, closure.to + 1);
        expect(alarms.map(({ cause }) => cause)).toEqual(['eyes']);
        expect(alarms[0].t - closure.from).toBeLessThanOrEqual(1.601);
      },
    ),
  ));

test('blinks and glances under 1 s never alarm, if the eyes open for two frames between', () =>
  assert(
    asyncProperty(
      usual,
      turnsOf(seconds(0.21, 2), seconds(0.1, 0.99), SHUT),
      async (camera, { spans, end }) => {
        expect(await alarmsOf({ ...camera, spans }, end + 3)).toEqual([]);
      },
    ),
  ));

test('losing the face never alarms, however often and for however long', () =>
  assert(
    asyncProperty(
      usual,
      turnsOf(seconds(0, 2), seconds(0.1, 20), { face: false }),
      async (camera, { spans, end }) => {
        expect(await alarmsOf({ ...camera, spans }, end + 3)).toEqual([]);
      },
    ),
  ));
