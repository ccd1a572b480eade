import { assert, double, property } from 'fast-check';
import { readingOf } from '../../src/face-reader/reading.js';
import { faceScene, PICTURE, skinOf } from './faceScene.js';

const read = (scene) => readingOf(PICTURE, faceScene(scene));
const between = (min, max) => double({ min, max, noNaN: true });
const anySkin = between(40, 200).map(skinOf);
const shaded = (colour, share) => colour.map((level) => level * share);

const READABLE = { eyesReadable: true, problem: null };
const HIDDEN = { eyesReadable: false, problem: 'eyesHidden' };
const TOO_DARK = { eyesReadable: false, problem: 'tooDark' };

const SHUT = 0.05;

/** Checks the reading of a scene on every skin tone. */
function expectOnAnySkin(sceneOf, expected) {
  assert(
    property(anySkin, (skin) => {
      expect(read({ skin, ...sceneOf(skin) })).toMatchObject(expected);
    }),
    { numRuns: 30 },
  );
}

describe('on any skin', () => {
  test.each([0.7, SHUT])('eyes at an opening of %d are readable', (opening) => {
    expectOnAnySkin(() => ({ opening }), { ...READABLE, leftEyeOpen: expect.closeTo(opening) });
  });

  test('a visor’s shadow over the eyes and forehead is no lens', () => {
    expectOnAnySkin(() => ({ visorShade: 0.4 }), READABLE);
  });

  test('a dark lens hides the eye, even with a bright reflection in it', () => {
    expectOnAnySkin((skin) => ({ lens: shaded(skin, 0.4), reflection: [230, 230, 230] }), HIDDEN);
  });

  test('a coloured mirror hides the eye, even one brighter than the skin', () => {
    expectOnAnySkin(() => ({ lens: [90, 200, 250], reflection: [20, 60, 90] }), HIDDEN);
  });

  test('a blank lens hides the eye, even one of the skin’s own colour', () => {
    expectOnAnySkin((skin) => ({ lens: skin }), HIDDEN);
  });

  test('one hidden eye leaves the other trusted', () => {
    expectOnAnySkin(() => ({ leftLens: [8, 8, 8] }), READABLE);
  });

  test('a lens lightened by glare is known by its twin', () => {
    const glaring = (skin) => ({ lens: shaded(skin, 0.6), reflection: [230, 230, 230] });
    expectOnAnySkin(glaring, READABLE);
    expectOnAnySkin((skin) => ({ ...glaring(skin), leftLens: shaded(skin, 0.4) }), HIDDEN);
  });

  test('dark circles are no lens, even beside a hidden eye', () => {
    const circles = (skin) => ({ lens: shaded(skin, 0.7), reflection: shaded(skin, 0.2) });
    expectOnAnySkin((skin) => ({ ...circles(skin), leftLens: [8, 8, 8] }), READABLE);
  });

  test('a dark lens under a fringe as dark as itself still hides the eye', () => {
    expectOnAnySkin(() => ({ lens: [8, 8, 8], fringe: [8, 8, 8] }), HIDDEN);
  });
});

describe('in poor light', () => {
  const darkCabin = [4, 4, 4];

  test('dark skin in a dark cabin is readable at dusk', () => {
    expect(read({ skin: skinOf(24), cabin: darkCabin })).toMatchObject(READABLE);
  });

  test('a dim face before a bright window is readable', () => {
    expect(read({ skin: skinOf(18), cabin: [250, 250, 250] })).toMatchObject(READABLE);
  });

  test('a silhouette before a bright window is too dark', () => {
    expect(read({ skin: skinOf(6), cabin: [250, 250, 250] })).toMatchObject(TOO_DARK);
  });

  test.each([0.7, SHUT])('an unlit cabin is too dark at an opening of %d', (opening) => {
    expect(read({ skin: skinOf(11), cabin: darkCabin, opening })).toMatchObject(TOO_DARK);
  });
});

test.each([
  ['light', { skin: skinOf(18), cabin: [4, 4, 4] }],
  ['lens', { skin: skinOf(100), lens: skinOf(48), reflection: skinOf(20) }],
])('a borderline %s does not end a closure, and never vouches for open eyes', (_, scene) => {
  expect(read({ ...scene, opening: SHUT }).eyesReadable).toBe(true);
  expect(read({ ...scene, opening: 0.7 }).eyesReadable).toBe(false);
});

test.each([
  ['below the chin', 410, null],
  ['at the nose', 335, 'cutOff'],
])('a picture that ends %s, at %i px, has the problem %s', (_, height, problem) => {
  const reading = readingOf({ ...PICTURE, height }, faceScene({ skin: skinOf(120) }));
  expect(reading.problem).toBe(problem);
});
