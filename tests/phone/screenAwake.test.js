import { keepScreenAwake } from '../../src/services/screenAwake.js';
import { display } from './mocks/expo-keep-awake.js';

async function isAwake() {
  await new Promise(setImmediate);
  return display.isKeptAwake();
}

test('the screen stays on until every hold is released', async () => {
  const [first, second] = [keepScreenAwake(), keepScreenAwake()];
  first();
  expect(await isAwake()).toBe(true);
  second();
  expect(await isAwake()).toBe(false);
});

test('a hold that the phone refuses fails quietly', async () => {
  display.hasActivity = false;
  keepScreenAwake()();
  expect(await isAwake()).toBe(false);
});
