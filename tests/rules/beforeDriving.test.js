import { anything, assert, dictionary, constantFrom, property } from 'fast-check';
import { HOUR } from '../../src/constants/time.js';
import { judgeCalibration } from '../../src/rules/camera/calibration.js';
import { DEFAULT_PREFERENCES, preferencesFrom } from '../../src/rules/preferences.js';
import { nightFrom, sleepCautions } from '../../src/rules/sleep.js';
import { face, MORNING } from './driving.js';

describe('calibration', () => {
  const judge = (viewAt) => judgeCalibration(Array.from({ length: 40 }, (_, i) => viewAt(i)));

  test('blinks and a glance away leave the usual opening and pitch', () => {
    const views = [face(0.05, -8), { faceFound: false }];
    expect(judge((i) => views[i % 10] ?? face(0.6, -8))).toEqual({
      ok: true,
      calibration: { eyeBaseline: 0.6, restingPitchDeg: -8, place: null },
    });
  });

  test.each([
    ['an empty seat', 'noFace', () => ({ faceFound: false })],
    ['a dark cabin', 'tooDark', () => ({ faceFound: false, problem: 'tooDark' })],
    ['dark lenses', 'eyesHidden', () => ({ ...face(), eyesReadable: false })],
    ['eyes shut throughout', 'eyesShut', () => face(0.05)],
    ['eyes shut much of the time', 'eyesShut', (i) => face(i < 16 ? 0.05 : 0.8)],
    ['a nodding head', 'unsteady', (i) => face(0.8, i % 2 ? 10 : -10)],
    ['a swinging phone', 'unsteady', (i) => ({ ...face(), place: { x: i * 9, y: 0, size: 99 } })],
  ])('%s is refused as %s', (_, problem, viewAt) => {
    expect(judge(viewAt)).toEqual({ ok: false, problem });
  });
});

describe('entering last night', () => {
  const at = (hours) => (hours === null ? null : { hours, minutes: 0 });
  const enter = (bed, wake, now = MORNING, wakeDay = 'today') =>
    nightFrom({ bed: at(bed), wake: at(wake), wakeDay }, now);

  test.each([
    ['before midnight', 23, 6, 7],
    ['after midnight', 1, 6, 5],
    ['not at all', 6, 6, 0],
  ])('a driver who went to bed %s', (_, bed, wake, hours) => {
    expect(enter(bed, wake).night.hours).toBe(hours);
  });

  test.each([
    ['no bedtime', null, 6, 'noBed'],
    ['no wake time', 23, null, 'noWake'],
    ['a wake time still to come', 23, 9, 'futureWake'],
    ['the two times swapped', 6, 1, 'tooLong'],
  ])('%s is refused', (_, bed, wake, problem) => {
    expect(enter(bed, wake)).toMatchObject({ ok: false, problem });
  });

  test('a driver who leaves at 00:30 woke yesterday, and is told how long ago that is', () => {
    const now = MORNING - 7.5 * HOUR;
    expect(enter(23, 7, now).problem).toBe('futureWake');
    expect(sleepCautions(enter(23, 7, now, 'yesterday').night, now)).toEqual(['longAwake']);
  });

  test('the night that the clocks go forward is an hour shorter', () => {
    expect(enter(23, 7, new Date(2027, 2, 28, 9).getTime()).night.hours).toBe(7);
  });

  test('a driver with under four hours is told so', () => {
    expect(sleepCautions(enter(3, 6).night, MORNING)).toEqual(['veryShort']);
  });
});

describe('stored preferences', () => {
  const CHOSEN = {
    categories: ['food', 'fuel'],
    breakIntervalMin: 90,
    sensitivity: 'high',
    alertVolume: 0,
    vibration: false,
    healthEnabled: true,
    noticeSeen: true,
  };

  test.each([
    ['categories', ['casino']],
    ['breakIntervalMin', 600],
    ['sensitivity', 'extreme'],
    ['alertVolume', NaN],
    ['vibration', 'no'],
    ['healthEnabled', 1],
    ['noticeSeen', null],
  ])('damage to %s costs no other choice', (field, value) => {
    expect(preferencesFrom({ ...CHOSEN, [field]: value })).toEqual({
      ...CHOSEN,
      [field]: DEFAULT_PREFERENCES[field],
    });
  });

  test('whatever was stored, just the seven fields come back', () => {
    const fields = Object.keys(CHOSEN);
    assert(
      property(dictionary(constantFrom(...fields, 'bedtime'), anything()), (stored) => {
        expect(Object.keys(preferencesFrom(stored))).toEqual(fields);
      }),
    );
    expect(preferencesFrom(null)).toEqual(DEFAULT_PREFERENCES);
  });
});
