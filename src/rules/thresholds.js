// Every number that the rules decide by. docs/rules.md gives the reason for each.
import { HOUR, MINUTE, SECOND } from '../constants/time.js';

export const EYES = {
  /** An eye is closed below this share of the calibrated opening. */
  closedShare: 0.5,
  alarmMs: 1 * SECOND,
  alarmFrames: 3,
  /** One open frame is forgiven between closed ones at most this far apart. */
  forgivenGapMs: 500,
  /** A shorter closure is a blink. */
  blinkMs: 500,
  /** Most of the time that an alert driver's blinks take up: 30 a minute, of 0.3 s. */
  blinkingShare: 0.15,
  perclosWindowMs: 60 * SECOND,
};

export const HEAD = { dropDeg: 20, alarmMs: 2 * SECOND };

export const SAMPLING = {
  intervalMs: 500,
  slowIntervalMs: 1 * SECOND,
  /** Least time between the extra frames that confirm a closure. */
  extraFrameMs: 100,
  /** Timers may fire this much early. */
  jitterMs: 20,
  slowReadMs: 150,
  slowFrameMs: 500,
  warmUpFrames: 3,
  medianFrames: 9,
  /** A step between frames this many times the usual one is a gap, not observed time. */
  gapFactor: 1.5,
};

export const SIGHT = {
  /** Longer than a look over the shoulder. The dot stops being green, and nothing is said. */
  lookingMs: 3 * SECOND,
  noFaceMs: 10 * SECOND,
  timerOnlyMs: 60 * SECOND,
  /** Frames in a row that end a loss. */
  steadyFrames: 2,
  /** Unreadable time, less readable time, at which the eyes count as hidden, and as back. */
  eyesHiddenMs: 5 * SECOND,
  eyesBackMs: 3 * SECOND,
  /** Watching for this long earns a new spoken notice when the view is next lost. */
  sayAgainAfterMs: 10 * MINUTE,
};

export const CALIBRATION = {
  detectFrames: 10,
  /** In mid-drive, the longest that the monitor waits for a face to calibrate on. */
  findMs: 10 * SECOND,
  lengthMs: 10 * SECOND,
  /** Least share of frames that must show the face with nothing wrong. */
  usableShare: 0.75,
  leastEyeOpening: 0.15,
  mostClosedShare: 0.3,
  /** Widest middle half of the pitches, in degrees, and of the positions, in face lengths. */
  pitchSpreadDeg: 10,
  placeSpreadFaces: 0.35,
};

export const SCORE = {
  shortSleep: { underHours: 6, points: 20 },
  fairSleep: { upToHours: 7, points: 10 },
  riskWindowPoints: 15,
  driving: { msPerPoint: 6 * MINUTE, mostPoints: 20 },
  fewSteps: { under: 1000, fromHour: 12, points: 5 },
  camera: { pointsPerPerclos: 200, mostPoints: 40 },
  warn: 50,
  alert: 70,
  sensitivityShift: { low: 10, normal: 0, high: -10 },
  /** The score raises the same level no more often than this. */
  repeatMs: 3 * MINUTE,
  lastingWarnMs: 15 * MINUTE,
  /** A score that dips no more than this far under the warn level has not recovered from it. */
  recoveryPoints: 5,
};

export const ALARM = { repeatWithinMs: 10 * MINUTE, lockMs: 5 * SECOND };

export const SCHEDULE = {
  intervalMin: { least: 60, most: 120 },
  shortSleepCutMs: 30 * MINUTE,
  /** Hours of the phone's clock, from and to. */
  riskWindows: [
    [2, 5],
    [13, 15],
  ],
  leastLegBeforeWindowMs: 60 * MINUTE,
  breakMs: 15 * MINUTE,
  laterMs: 15 * MINUTE,
  mostLaters: 2,
  comesBackMs: 30 * MINUTE,
  previewWithoutRouteMs: 4 * HOUR,
};

export const SLEEP = { mostHours: 16, veryShortHours: 4, longAwakeMs: 17 * HOUR };

export const CAR = { sameWarningMs: 1 * MINUTE, agreesWithAlarmMs: 10 * MINUTE };

export const MOTION = {
  /** A smaller change of position is the GPS wandering. */
  movedM: 50,
  stoppedMs: 30 * SECOND,
  /** Faster than walking, in metres a second. */
  drivingSpeed: 3,
  /** Further than anyone walks between two positions. */
  drivenStepM: 150,
  standstillMs: 10 * MINUTE,
  drivenOffM: 500,
  /** Time to find somewhere to stop after "I'm taking a break". */
  pullOverMs: 10 * MINUTE,
  /** A stop shorter than this, ended by driving off, was a red light. */
  leastBreakMs: 3 * MINUTE,
};

export const ROUTE = {
  offRouteM: 2000,
  arrivalM: 100,
  leftStartM: 150,
  /** A stop is behind the car once the car is this much nearer the destination. */
  passedM: 1000,
  /** A further stop is no answer to an alarm. */
  nearM: 30_000,
  /** The next break's place is looked for from this far before where the break falls. */
  beforeBreakM: 10_000,
  /** A break this near the stop guided to is taken there. A town is known only by its centre. */
  atStopM: 300,
  inTownM: 2000,
  shownStops: 3,
};
