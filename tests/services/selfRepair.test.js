import { HOUR, MINUTE, SECOND } from '../../src/constants/time.js';
import { dotState } from '../../src/rules/drive/blindness.js';
import { drivenMs } from '../../src/rules/drive/drive.js';
import { runDrive } from '../../src/services/driveLoop.js';
import { createCamera } from '../../src/services/face/camera.js';
import { createCameraFaceSource } from '../../src/services/face/cameraFaceSource.js';
import { createReader, READS_PER_PAGE } from '../../src/services/face/reader.js';
import { face, MORNING, RESTED_DRIVER } from '../rules/driving.js';

const TAKES_MS = { mount: 500, capture: 40, pageLoad: 1000, read: 40 };
const PLACE = { x: 100, y: 100, size: 80, pictureWidth: 320 };

const clock = {
  now: () => Date.now(),
  shiftMs: () => 0,
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** A camera view. Once it has met a fault it keeps it, so only a remount mends it. */
function fakeLens(phone) {
  let shots = 0;
  const camera = createCamera({
    clock,
    async takeStill(view) {
      view.fault ??= ['hangs', 'throws', 'frozen', 'refused'].find((f) => f === phone.fault);
      if (view.fault === 'hangs') await new Promise(() => {});
      await new Promise((resolve) => clock.after(TAKES_MS.capture, resolve));
      if (view.fault && view.fault !== 'frozen') throw new Error('No picture');
      if (!view.fault) shots += 1;
      return String.fromCharCode(shots).repeat(32);
    },
  });
  camera.mount.subscribe(({ isMounted }) => {
    if (!isMounted) return;
    clock.after(TAKES_MS.mount, () =>
      phone.fault === 'refused' ? camera.onError() : camera.onReady({}),
    );
  });
  return camera;
}

/** Reader pages. One that has met a fault never answers again. */
function fakePages(phone) {
  const reader = createReader({ clock });
  const shown = new Set();

  function show(page) {
    let isDead = false;
    function say(message) {
      if (isDead) return;
      isDead = ['broken', 'killed', 'silent'].includes(phone.fault);
      if (!isDead) page.hear(JSON.stringify(message));
      else if (phone.fault === 'broken') page.hear(JSON.stringify({ kind: 'broken' }));
      else if (phone.fault === 'killed') page.lose();
    }
    shown.add(page);
    page.connect((json) => {
      const reading = { ...face(phone.eyes), place: PLACE };
      phone.readBy.push(page.key);
      clock.after(TAKES_MS.read, () => say({ id: JSON.parse(json).id, reading }));
    });
    clock.after(phone.pageLoadMs, () => say({ kind: 'ready' }));
  }

  reader.pages.subscribe(({ list }) => list.filter((page) => !shown.has(page)).forEach(show));
  return reader;
}

/** A drive five seconds in. `dots` gathers what the dot shows, and `faults` each failed frame. */
async function startPhone() {
  const phone = { fault: null, eyes: 0.8, readBy: [], faults: [], dots: new Set() };
  phone.pageLoadMs = TAKES_MS.pageLoad;
  const [camera, reader] = [fakeLens(phone), fakePages(phone)];
  const source = createCameraFaceSource({ clock, camera, reader });
  camera.turnOn();
  reader.open();
  runDrive({
    ...RESTED_DRIVER,
    preferences: { ...RESTED_DRIVER.preferences, breakIntervalMin: 60 },
    clock,
    faceSource: {
      async look(options) {
        const sample = await source.look(options);
        if (sample.fault) phone.faults.push(sample.fault);
        return sample;
      },
    },
    onChange(drive) {
      phone.drive = drive;
      if (phone.faults.length > 0) phone.dots.add(dotState(drive));
    },
  });
  await pass(5 * SECOND);
  expect(dotState(phone.drive)).toBe('watching');
  return Object.assign(phone, { reader, faults: [], dots: new Set() });
}

beforeEach(() => jest.useFakeTimers({ now: MORNING, doNotFake: ['nextTick'] }));
afterEach(() => jest.clearAllTimers());

describe.each([
  ['a capture hangs', 'hangs'],
  ['a capture throws', 'throws'],
  ['the picture freezes', 'frozen'],
  ['the camera permission is withdrawn', 'refused'],
  ['the reader page loses WebGL', 'broken'],
  ['the system kills the reader page', 'killed'],
])('when %s', (_, fault) => {
  test.each([3200, 4100, 7300, 20_000, 90_600])(
    'for %i ms, the dot is not green, and monitoring is back within 5 s',
    async (lastsMs) => {
      const phone = await startPhone();
      phone.fault = fault;
      await pass(lastsMs);
      expect(phone.faults).not.toEqual([]);
      expect([...phone.dots]).not.toContain('watching');

      phone.fault = null;
      await pass(5 * SECOND);
      expect([dotState(phone.drive), phone.drive.alarm]).toEqual(['watching', null]);
      expect(drivenMs(phone.drive)).toBeGreaterThanOrEqual(lastsMs + 9 * SECOND);

      phone.eyes = 0;
      await pass(2 * SECOND);
      expect(phone.drive.alarm.cause).toBe('eyes');
    },
  );

  test('for good, the planned break still comes', async () => {
    const phone = await startPhone();
    phone.fault = fault;
    await pass(2 * MINUTE);
    jest.setSystemTime(MORNING + HOUR - SECOND);
    await pass(2 * SECOND);
    expect([dotState(phone.drive), phone.drive.card.source]).toEqual(['timerOnly', 'plan']);
  });
});

test('a reader page that stops answering without a word is replaced within 5 s', async () => {
  const phone = await startPhone();
  phone.fault = 'silent';
  await pass(600);
  phone.fault = null;
  await pass(5 * SECOND);
  expect([phone.faults[0], dotState(phone.drive)]).toEqual(['reader', 'watching']);
});

describe('after the system kills the reader page', () => {
  async function killPage(nextLoadMs) {
    const phone = await startPhone();
    phone.pageLoadMs = nextLoadMs;
    phone.reader.pages.getState().list[0].lose();
    await pass(600);
    return phone;
  }

  test('a new one that hangs as it loads is replaced within 5 s', async () => {
    const phone = await killPage(HOUR);
    phone.pageLoadMs = TAKES_MS.pageLoad;
    expect(dotState(phone.drive)).toBe('restarting');
    await pass(5 * SECOND);
    expect(dotState(phone.drive)).toBe('watching');
  });

  test('a hot phone that takes ten times as long to load one still gets it', async () => {
    const phone = await killPage(10 * TAKES_MS.pageLoad);
    await pass(30 * SECOND);
    expect(dotState(phone.drive)).toBe('watching');
  });
});

describe('a reader page that has done its share', () => {
  async function wearOut() {
    const phone = await startPhone();
    await pass((READS_PER_PAGE - phone.readBy.length - 1) * 500);
    return phone;
  }

  test('is renewed without a failed read', async () => {
    const phone = await wearOut();
    await pass(5 * SECOND);
    expect(phone.readBy.indexOf(2)).toBeGreaterThanOrEqual(READS_PER_PAGE);
    expect([phone.faults, phone.reader.pages.getState().list.length]).toEqual([[], 1]);
  });

  test('is kept until a closure is over', async () => {
    const phone = await wearOut();
    phone.eyes = 0;
    await pass(5 * SECOND);
    expect(phone.drive.alarm.cause).toBe('eyes');
    expect(phone.reader.pages.getState().list.map(({ key }) => key)).toEqual([1]);

    phone.eyes = 0.8;
    await pass(5 * SECOND);
    expect([phone.readBy.at(-1), phone.faults]).toEqual([2, []]);
  });
});
