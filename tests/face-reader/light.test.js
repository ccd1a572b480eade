import { outline } from '../../src/face-reader/face.js';
import { gainFor } from '../../src/face-reader/light.js';
import { LIMITS } from '../../src/face-reader/limits.js';
import { faceScene, skinOf } from './faceScene.js';

function gainOf(scene) {
  const { view, points } = faceScene(scene);
  return gainFor(view, outline(points));
}

test('a dim face is brightened, however bright the window behind it', () => {
  expect(gainOf({ skin: skinOf(40), cabin: [250, 250, 250] })).toBeCloseTo(4.25, 1);
});

test('eyes in a visor’s shadow are brightened, short of burning out the lit half', () => {
  const skin = skinOf(LIMITS.targetLevel);
  expect(gainOf({ skin, visorShade: 0.625 })).toBeCloseTo(1.6, 1);
  expect(gainOf({ skin, visorShade: 0.2 })).toBeCloseTo(LIMITS.shadedEyesGain, 1);
});
