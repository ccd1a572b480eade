// Starts, steers and ends the drive. The loop lives here and not in a screen, so that the monitor
// goes on whatever is open.
import { shallow } from 'zustand/shallow';
import { text } from '../i18n/index.js';
import { breaksSoFar } from '../rules/drive/breaks.js';
import { areFewSteps } from '../rules/score.js';
import { clock } from '../services/clock.js';
import { runDrive } from '../services/driveLoop.js';
import { faceSource } from '../services/face/index.js';
import { geoService } from '../services/geo/index.js';
import { onCarWarningLink } from '../services/phoneEvents.js';
import { watchPosition } from '../services/position.js';
import { prepareSound } from '../services/sound/players.js';
import { announceChanges, say, silenceAll } from './announcements.js';
import { followBackground } from './background.js';
import { isCalibrating, stopCamera } from './cameraSetup.js';
import { currentPreferences, usePreferences } from './preferences.js';
import { createOdometer } from './route.js';
import {
  guideTo,
  guideToNearestStop,
  refreshStops,
  stopAtCar,
  stopGuiding,
  stopsDependOn,
} from './stops.js';
import { currentTrip, moveTripTo, useTrip, wipeTrip } from './trip.js';

let loop = null;
let teardown = [];

/** What the loop takes from the rest of the app, all of which can change in mid-drive. */
function loopInputs(trip) {
  return {
    preferences: currentPreferences(),
    calibration: trip.calibration,
    isCameraHeld: trip.isAway || isCalibrating(trip),
    fewSteps: areFewSteps(trip.health?.steps ?? null, trip.health?.readAt),
  };
}

/** Calls `listener` whenever what `select` picks from the trip or the preferences changes. */
function onChangeOf(select, listener) {
  let last = select(currentTrip());
  function check() {
    const next = select(currentTrip());
    if (!shallow(last, next)) listener((last = next));
  }
  return [useTrip.subscribe(check), usePreferences.subscribe(check)];
}

function onDriveChange(drive, before) {
  announceChanges(drive, before);
  moveTripTo(drive.rest ? 'onBreak' : 'driving', { drive });
  if (drive.breaks !== before?.breaks) stopGuiding();
}

export function startDriving() {
  if (currentTrip().state !== 'calibrating') return;
  prepareSound();
  if (!currentTrip().calibration) stopCamera();
  const { sleep } = currentTrip();
  loop = runDrive({
    clock,
    faceSource,
    sleep,
    ...loopInputs(currentTrip()),
    onChange: onDriveChange,
  });

  const hasArrivedAt = createOdometer();
  teardown = [
    loop.stop,
    followBackground(),
    onCarWarningLink(reportCarWarning),
    watchPosition((point) => {
      loop.locate(point);
      if (hasArrivedAt(point)) endTrip({ hasArrived: true });
    }),
    ...onChangeOf(loopInputs, loop.change),
    ...onChangeOf(stopsDependOn, refreshStops),
  ];
  refreshStops();
}

export function endTrip({ hasArrived = false } = {}) {
  const { drive, travelledM } = currentTrip();
  if (!drive) return;
  teardown.forEach((stop) => stop());
  [loop, teardown] = [null, []];
  silenceAll();
  const summary = {
    hasArrived,
    travelledM,
    durationMs: clock.now() - drive.startedAt,
    breaks: breaksSoFar(drive),
    alarmCount: drive.alarmCount,
  };
  moveTripTo('ended', { summary, drive: null });
  stopCamera();
  if (hasArrived) say(text.spoken.arrived);
}

export function finishTrip() {
  geoService.forget();
  wipeTrip();
}

const action = (name) => () => loop?.act(name, { placeId: stopAtCar(currentTrip())?.id });

export const answerImOk = action('imOk');
export const deferProposal = action('later');
export const dismissProposal = action('dismiss');
export const reportCarWarning = action('carWarning');
export const takeBreak = action('takeBreak');
export const denyStandstill = action('denyStandstill');
export const resumeDriving = action('resume');

export function answerWithNearestStop() {
  loop?.act('nearestStop');
  guideToNearestStop();
}

export function navigateTo(place) {
  dismissProposal();
  guideTo(place);
}
