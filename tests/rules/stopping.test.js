import { MINUTE, SECOND } from '../../src/constants/time.js';
import { raiseAlarm } from '../../src/rules/drive/alarm.js';
import { drivenMs, withAction, withPosition } from '../../src/rules/drive/drive.js';
import { pointFrom } from '../../src/rules/geometry.js';
import { MORNING, setOff } from './driving.js';

const STEP_MS = 10 * SECOND;

/** Moves north at a speed in metres a second, with a position every ten seconds. */
function move(start, minutes, speed) {
  let drive = start;
  while (drive.now < start.now + minutes * MINUTE) {
    const now = drive.now + STEP_MS;
    const point = pointFrom(start.motion.point, 0, (speed * (now - start.now)) / SECOND);
    drive = withPosition(drive, now, point);
  }
  return drive;
}

const driveOn = (drive, minutes) => move(drive, minutes, 25);
const stand = (drive, minutes) => move(drive, minutes, 0);
const tap = (drive, action) => withAction(drive, drive.now, action);
const afterHalfAnHour = () => driveOn(withPosition(setOff(), MORNING, { lat: 45, lon: 4 }), 30);
const parked = () => stand(tap(afterHalfAnHour(), 'takeBreak'), 1);

describe('a long standstill', () => {
  const asked = () => stand(afterHalfAnHour(), 11);

  test('is asked about only after ten minutes', () => {
    expect(stand(afterHalfAnHour(), 10).isAskingIfBreak).toBe(false);
    expect(asked().isAskingIfBreak).toBe(true);
  });

  test('that was a break is dated from when the car stopped', () => {
    const { breaks } = tap(tap(asked(), 'takeBreak'), 'resume');
    expect(breaks).toMatchObject([{ at: MORNING + 30 * MINUTE, durationMin: 11 }]);
  });

  test('in a jam keeps the clock running, and the question goes when the car moves', () => {
    const drive = driveOn(asked(), 1);
    expect([drive.isAskingIfBreak, drivenMs(drive)]).toEqual([false, 42 * MINUTE]);
  });

  test('is asked about once, and the next one afresh', () => {
    const denied = stand(tap(asked(), 'denyStandstill'), 30);
    expect(denied.isAskingIfBreak).toBe(false);
    expect(stand(driveOn(denied, 1), 11).isAskingIfBreak).toBe(true);
  });
});

describe('"I\'m taking a break" at speed', () => {
  test('keeps the camera watching until the car stops', () => {
    const pullingOver = driveOn(tap(afterHalfAnHour(), 'takeBreak'), 3);
    expect(pullingOver.isSampling).toBe(true);
    const stopped = stand(pullingOver, 5);
    expect([stopped.isSampling, drivenMs(stopped)]).toEqual([false, 33 * MINUTE]);
  });

  test('was no break if the car has not stopped ten minutes later', () => {
    const drive = driveOn(tap(afterHalfAnHour(), 'takeBreak'), 10);
    expect([drive.rest, drive.breaks, drivenMs(drive)]).toEqual([null, [], 40 * MINUTE]);
  });

  test('is not counted as taken at a red light on the way to the car park', () => {
    expect(driveOn(parked(), 1)).toMatchObject({ legStartedAt: MORNING, isSampling: true });
  });
});

describe('on a break', () => {
  test('a short walk resumes nothing', () => {
    const drive = move(parked(), 4, 1.4);
    expect([drive.rest === null, drive.isSampling]).toEqual([false, false]);
  });

  test('driving off is watched at once, and resumes the drive with a fresh clock', () => {
    const rested = stand(parked(), 15);
    expect(driveOn(rested, 1 / 6).isSampling).toBe(true);
    const drive = driveOn(rested, 1);
    expect([drive.rest, drive.breaks.length]).toEqual([null, 1]);
    expect(drivenMs(drive)).toBeLessThan(MINUTE);
  });
});

test.each([
  ['imOk', { urgent: true }],
  ['nearestStop', null],
])("after the car's warning and an alarm, %s leaves the card %j", (answer, card) => {
  const alarmed = raiseAlarm(tap(afterHalfAnHour(), 'carWarning'), 'eyes');
  expect(tap(alarmed, answer)).toMatchObject({ alarm: null, card });
});
