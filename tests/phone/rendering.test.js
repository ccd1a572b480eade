import { Profiler } from 'react';
import { SECOND } from '../../src/constants/time.js';
import { pass, startWatchedDrive } from './app.js';
import { lens } from './mocks/expo-camera.js';

test('frames of an alert driver, blinks included, render nothing', async () => {
  const onRender = jest.fn();
  await startWatchedDrive({
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={onRender}>
        {children}
      </Profiler>
    ),
  });
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  const takenBefore = lens.taken;
  for (let blink = 0; blink < 10; blink += 1) {
    lens.scene = { eyeOpening: 0.05 };
    await pass(250);
    lens.scene = { eyeOpening: 0.3 + blink / 100 };
    await pass(3 * SECOND);
  }
  expect(lens.taken - takenBefore).toBeGreaterThan(65);
  expect(onRender).not.toHaveBeenCalled();
});
