// The Camera step, before a drive or in the middle of one. Its stages: off, starting, finding,
// measuring, then ready or failed.
import { text } from '../i18n/index.js';
import { clock } from '../services/clock.js';
import { calibrate } from '../services/face/calibrate.js';
import { camera, faceSource, reader } from '../services/face/index.js';
import { askForCamera, sweepStills } from '../services/face/stills';
import { onAwayChange } from '../services/phoneEvents.js';
import { prepareSound } from '../services/sound/players.js';
import { say } from './announcements.js';
import { CAMERA_OFF, currentTrip, setTrip } from './trip.js';

let run = null;
let stopFollowingAway = null;

export const isCalibrating = ({ cameraSetup }) =>
  ['starting', 'finding', 'measuring'].includes(cameraSetup.stage);

const isDeviceProblem = (problem) => ['cameraFailed', 'readerFailed'].includes(problem);

function turnOnDevices() {
  camera.turnOn();
  reader.open();
  stopFollowingAway ??= onAwayChange((isAway) => (isAway ? camera.turnOff() : camera.turnOn()));
}

function turnOffDevices() {
  stopFollowingAway?.();
  stopFollowingAway = null;
  camera.turnOff();
  reader.close();
  sweepStills();
}

function settle(cameraSetup, calibration = currentTrip().calibration) {
  run?.abort();
  faceSource.follow(calibration?.place ?? null);
  setTrip({ cameraSetup, calibration });
}

async function measureFace(signal) {
  const permission = await askForCamera();
  if (signal.aborted) return null;
  if (!permission.ok) return permission;
  turnOnDevices();
  const onProgress = (cameraSetup) => setTrip({ cameraSetup });
  const { drive, calibration } = currentTrip();
  const isMonitorWaiting = Boolean(drive && calibration);
  return calibrate({ clock, faceSource, onProgress, signal, isMonitorWaiting });
}

/** In mid-drive, the earlier calibration stands until a new one succeeds. */
export async function startCalibration() {
  prepareSound();
  run?.abort();
  run = new AbortController();
  setTrip(({ drive, calibration }) => ({
    cameraSetup: { stage: 'starting' },
    calibration: drive ? calibration : null,
  }));

  const outcome = await measureFace(run.signal);
  if (!outcome) return;
  const { ok, problem, speed, calibration } = outcome;
  settle(ok ? { stage: 'ready', speed } : { stage: 'failed', problem }, calibration);
  if (isDeviceProblem(problem) && !currentTrip().calibration) turnOffDevices();
  // The driver is looking at the road, not at the screen.
  if (ok) say(text.spoken.calibrated);
  else if (currentTrip().drive) say(text.spoken.notCalibrated(text.camera.problems[problem]));
}

/** Loads the reader while the driver reads the instructions. */
export const enterCameraStep = () => reader.open();

export function stopCamera() {
  settle(CAMERA_OFF, null);
  turnOffDevices();
}

/** The camera stays on only for a drive that uses it. */
export function leaveCameraStep() {
  const { drive, calibration } = currentTrip();
  if (drive && calibration) settle(CAMERA_OFF);
  else stopCamera();
}
