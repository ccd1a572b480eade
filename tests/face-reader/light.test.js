import { assert, double, property } from 'fast-check';
import { EYES } from '../../src/face-reader/face.js';
import { isEyeCovered, isViewDark } from '../../src/face-reader/light.js';

const [eye] = EYES;
const points = {
  [eye.corners[0]]: { x: 0, y: 0 },
  [eye.corners[1]]: { x: 40, y: 0 },
  [eye.cheek]: { x: 20, y: 60 },
};

const levels = (...shades) => shades.flatMap((shade) => Array(20).fill(shade));

/** A face of one skin level, whose eye shows the given shades. */
const viewOf = (skin, eyeShades) => ({
  levelsIn: ({ y }) => (y > 0 ? levels(skin) : levels(...eyeShades)),
});

const skinLevel = double({ min: 20, max: 240, noNaN: true });

test('a shut eye with its lashes showing is readable on any skin', () => {
  assert(
    property(skinLevel, (skin) => {
      const view = viewOf(skin, [skin * 0.5, skin * 0.9, skin * 0.9]);
      expect(isEyeCovered(view, points, eye)).toBe(false);
    }),
  );
});

test('a lens hides the eye on any skin, even one no darker than the skin', () => {
  assert(
    property(skinLevel, double({ min: 0, max: 240, noNaN: true }), (skin, lens) => {
      expect(isEyeCovered(viewOf(skin, [lens]), points, eye)).toBe(true);
    }),
  );
});

test('a dark face in a lit cabin is not darkness, and an unlit cabin is', () => {
  expect(isViewDark({ levelsIn: () => levels(15, 15, 120) })).toBe(false);
  expect(isViewDark({ levelsIn: () => levels(5, 10, 15) })).toBe(true);
});
