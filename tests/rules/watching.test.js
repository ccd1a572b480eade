import { createSimulatedClock } from '../../scripts/lib/simulatedClock.js';
import { HOUR, MINUTE, SECOND } from '../../src/constants/time.js';
import { cameraStatus, dotState } from '../../src/rules/drive/blindness.js';
import { advance, withSample } from '../../src/rules/drive/drive.js';
import { runDrive } from '../../src/services/driveLoop.js';
import {
  createScriptedFaceSource,
  listScript,
} from '../../src/services/face/scriptedFaceSource.js';
import { CALIBRATED, face, MORNING, RESTED_DRIVER, setOff } from './driving.js';

const [OPEN, SHUT, DOWN] = [face(), face(0.1), face(0.8, -25)];
const GONE = { faceFound: false };
const SUNGLASSES = { ...face(0.1), eyesReadable: false };

/** Runs a drive, and notes when it first alarmed and what it said aloud. */
async function watch(script, ms, changes) {
  const clock = createSimulatedClock(MORNING);
  const seen = { alarm: null, spoken: [] };
  const loop = runDrive({
    ...RESTED_DRIVER,
    ...changes,
    clock,
    faceSource: createScriptedFaceSource(clock, script),
    onChange(drive, before) {
      seen.drive = drive;
      if (drive.alarm) seen.alarm ??= { cause: drive.alarm.cause, atMs: drive.now - MORNING };
      seen.spoken.push(...drive.blindness.said.slice(before?.blindness.said.length));
    },
  });
  await clock.runUntil(MORNING + ms);
  loop.stop();
  return seen;
}

/** A camera that can be asked at any time. `viewAt` takes milliseconds into the drive. */
const live = (viewAt) => (t) => ({ t, ...viewAt(t - MORNING) });
const during = (ms, from, to) => ms >= from && ms < to;

describe('a list of samples 500 ms apart', () => {
  test.each([
    ['three closed samples alarm', [OPEN, SHUT, SHUT, SHUT], { cause: 'eyes', atMs: 1500 }],
    ['two closed samples do not', [OPEN, SHUT, SHUT, OPEN], null],
    ['an open sample starts the count again', [SHUT, SHUT, OPEN, SHUT, SHUT, OPEN], null],
    ['losing the face ends a closure', [SHUT, SHUT, GONE, SHUT, SHUT, OPEN], null],
    ['a head down for 2 s alarms', Array(5).fill(DOWN), { cause: 'head', atMs: 2000 }],
    ['a glance down does not', [DOWN, DOWN, DOWN, DOWN, OPEN], null],
    ['a head that drops out of the frame alarms', [OPEN, DOWN], { cause: 'head', atMs: 2500 }],
    ['a head tipped back does not', Array(8).fill(face(0.8, 30)), null],
    ['dark lenses are not shut eyes', Array(8).fill(SUNGLASSES), null],
  ])('%s', async (_, views, alarm) => {
    const samples = views.map((view, index) => ({ t: MORNING + index * 500, ...view }));
    expect((await watch(listScript(samples), 6 * SECOND)).alarm).toEqual(alarm);
  });
});

describe('with extra frames', () => {
  test('a driver whose blinks land on every sample gets no alarm and no points', async () => {
    const blinking = live((ms) => (ms % 500 < 150 ? SHUT : OPEN));
    const { alarm, drive } = await watch(blinking, MINUTE);
    expect([alarm, drive.fatigue.parts.camera]).toEqual([null, 0]);
  });

  test('one frame misread as open does not hide a closure', async () => {
    const misread = live((ms) => (ms === 600 ? OPEN : SHUT));
    expect((await watch(misread, 3 * SECOND)).alarm).toEqual({ cause: 'eyes', atMs: 1200 });
  });

  test('slow closures too short to alarm still raise the score', async () => {
    const heavyLids = live((ms) => (ms % 10_000 < 800 ? SHUT : OPEN));
    const { alarm, drive } = await watch(heavyLids, 59 * SECOND);
    expect([alarm, drive.fatigue.parts.camera]).toEqual([null, 20]);
  });

  test('a driver who looks down at a low phone is judged from that pitch', async () => {
    const calibration = { ...CALIBRATED, restingPitchDeg: -15 };
    const lookingDown = live(() => DOWN);
    expect((await watch(lookingDown, 5 * SECOND, { calibration })).alarm).toBeNull();
  });
});

describe('on a phone too slow to time a blink', () => {
  const slowly = (viewAt) => live((ms) => ({ ...viewAt(ms), captureMs: 700, readMs: 100 }));
  const pointsFor = async (shutMs, everyMs) => {
    const eyes = slowly((ms) => (ms % everyMs < shutMs ? SHUT : OPEN));
    return (await watch(eyes, 2 * MINUTE)).drive.fatigue.parts.camera;
  };

  test('ordinary blinking adds no points', async () => {
    expect(await pointsFor(250, 3030)).toBe(0);
  });

  test('heavy lids still do', async () => {
    expect(await pointsFor(780, 2730)).toBeGreaterThanOrEqual(15);
  });
});

describe('a score that crosses the warn level again', () => {
  // Short sleep and the afternoon give 35 points, and each droop gives 3 for a minute.
  const afternoon = { clockShiftMs: 5 * HOUR, sleep: { hours: 5, wakeTime: MORNING - HOUR } };

  function cardsFor(droopsInMinute) {
    let drive = setOff(afternoon);
    const shown = new Set();
    for (let ms = 0; ms < 14 * MINUTE; ms += 500) {
      const droopMs = droopsInMinute(Math.floor(ms / MINUTE)) * 2000;
      const t = MORNING + ms;
      const view = ms % MINUTE < droopMs && ms % 2000 < 1000 ? SHUT : OPEN;
      drive = advance(withSample(drive, t, { t, ...view }), t);
      if (drive.card) shown.add(drive.card.shownAt);
    }
    return shown.size;
  }

  test('after a small dip is one lasting spell, with one card', () => {
    expect(cardsFor((minute) => (minute % 2 === 0 ? 5 : 4))).toBe(1);
  });

  test('after a real recovery brings a new card', () => {
    expect(cardsFor((minute) => (minute % 5 === 0 ? 5 : 0))).toBe(3);
  });
});

describe('a camera that cannot see', () => {
  test.each([
    [9, 'watching', []],
    [12, 'noFace', []],
    [61, 'timerOnly', ['timerOnly']],
    [300, 'timerOnly', ['timerOnly']],
  ])('after %i s without a face is %s, having said %j', async (seconds, status, said) => {
    const emptySeat = live(() => GONE);
    const { drive, alarm, spoken } = await watch(emptySeat, seconds * SECOND);
    expect([cameraStatus(drive), spoken, alarm]).toEqual([status, said, null]);
  });

  test('dark lenses turn the dot amber within 10 s, and a head drop still alarms', async () => {
    const shaded = live((ms) => ({ ...SUNGLASSES, headPitchDeg: ms < 7000 ? 0 : -30 }));
    const { drive, alarm, spoken } = await watch(shaded, 10 * SECOND);
    expect([dotState(drive), spoken, alarm.cause]).toEqual(['noEyes', ['noEyes'], 'head']);
  });

  test.each([
    ['a look over the shoulder leaves the dot green', 2, 'watching'],
    ['a longer loss turns it grey before it turns amber', 5, 'looking'],
  ])('%s', async (_, seconds, state) => {
    const turnedAway = live((ms) => (ms < SECOND ? OPEN : GONE));
    expect(dotState((await watch(turnedAway, (1 + seconds) * SECOND)).drive)).toBe(state);
  });

  test('one unreadable frame as the head turns back is not hidden eyes', async () => {
    const atJunction = live((ms) => {
      if (during(ms, 1000, 8000)) return GONE;
      return ms === 8000 ? SUNGLASSES : OPEN;
    });
    expect((await watch(atJunction, 15 * SECOND)).spoken).toEqual([]);
  });

  test('a face found only now and then, with no eyes to read, is amber within 10 s', async () => {
    const inTheDark = live((ms) => (ms % 2000 === 0 ? SUNGLASSES : GONE));
    expect(dotState((await watch(inTheDark, 9 * SECOND)).drive)).toBe('noEyes');
  });

  test('a face that keeps coming and going is spoken of once', async () => {
    const flickering = live((ms) => (ms % (90 * SECOND) < 80 * SECOND ? GONE : OPEN));
    expect((await watch(flickering, 8 * MINUTE)).spoken).toEqual(['timerOnly']);
  });

  test('a new loss after a long good stretch is spoken of again', async () => {
    const lostTwice = live((ms) => (during(ms, 2 * MINUTE, 13 * MINUTE) ? OPEN : GONE));
    expect((await watch(lostTwice, 15 * MINUTE)).spoken).toEqual(['timerOnly', 'timerOnly']);
  });
});
