import { parseDrive } from '../../scripts/replay/driveFile.js';

const SOUND = { start: '2027-03-10T10:00:00', seconds: 60 };

test('a drive file needs only a start and a length', () => {
  expect(parseDrive(SOUND)).toMatchObject({ sleep: { hours: 8 }, actions: [] });
});

test.each([
  ['start', { start: 'tomorrow' }],
  ['seconds', { seconds: -1 }],
  ['sleep.hours', { sleep: { hours: 'eight' } }],
  ['preferences.sensitivity', { preferences: { sensitivity: 'extreme' } }],
  ['camera.spans[0].to', { camera: { spans: [{ from: 5, to: 2 }] } }],
  ['camera.calibrate', { camera: { clip: 'driver.mp4' } }],
  ['actions[0].do', { actions: [{ at: 1, do: 'honk' }] }],
  ['secnods', { secnods: 60 }],
])('a drive file with a mistake in %s names it', (field, mistake) => {
  expect(() => parseDrive({ ...SOUND, ...mistake })).toThrow(field);
});
