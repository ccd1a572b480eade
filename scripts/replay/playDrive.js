import { HOUR, SECOND } from '../../src/constants/time.js';
import { cameraStatus } from '../../src/rules/drive/blindness.js';
import { preferencesFrom } from '../../src/rules/preferences.js';
import { areFewSteps } from '../../src/rules/score.js';
import { runDrive } from '../../src/services/driveLoop.js';
import { createSimulatedClock } from '../lib/simulatedClock.js';
import { scriptedCamera } from './scriptedCamera.js';

function eventsBetween(before, drive) {
  const { alarm, card, watch } = drive;
  const events = [];
  if (alarm !== (before?.alarm ?? null)) {
    events.push(alarm ? { event: 'alarm', cause: alarm.cause } : { event: 'alarmCleared' });
  }
  if (card && card !== before?.card) {
    const { reason, urgent, canDefer } = card;
    events.push({ event: 'proposal', reason, urgent, canDefer });
  }
  if (before && cameraStatus(drive) !== cameraStatus(before)) {
    events.push({ event: 'camera', status: cameraStatus(drive) });
  }
  if (watch.pace.isSlow && !before.watch.pace.isSlow) events.push({ event: 'slowPhone' });
  return events;
}

/**
 * Plays a parsed drive file through the app's own loop, and gives its events and last state.
 * `openCamera` turns the file's `camera` into a FaceSource and a calibration.
 */
export async function playDrive(script, openCamera = scriptedCamera) {
  const { start, sleep } = script;
  const clock = createSimulatedClock(start);
  const camera = script.camera ? await openCamera(clock, script.camera) : { calibration: null };
  const events = [];
  const record = (event) => events.push({ t: (clock.now() - start) / SECOND, ...event });
  let frames = 0;
  let state;

  function tapOkAfter(seconds, alarm) {
    clock.after(seconds * SECOND, () => {
      loop.act('imOk');
      if (state.alarm === alarm) tapOkAfter(1, alarm);
    });
  }

  const loop = runDrive({
    clock,
    faceSource: {
      async look(options) {
        const sample = await camera.faceSource.look(options);
        frames += 1;
        return sample;
      },
    },
    calibration: camera.calibration,
    sleep: { hours: sleep.hours, wakeTime: start - sleep.awakeHours * HOUR },
    fewSteps: areFewSteps(script.steps, start),
    preferences: preferencesFrom(script.preferences),
    onChange(drive, before) {
      state = drive;
      eventsBetween(before, drive).forEach(record);
      if (drive.alarm && !before?.alarm) tapOkAfter(script.okAfter, drive.alarm);
    },
  });
  for (const action of script.actions) clock.after(action.at * SECOND, () => loop.act(action.do));

  await clock.runUntil(start + script.seconds * SECOND);
  loop.change();
  loop.stop();
  record({ event: 'end', score: state.fatigue.score, frames });
  return { events, state };
}
