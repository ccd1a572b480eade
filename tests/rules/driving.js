// A driver at the wheel of the pure rules, with no clock or camera behind them.
import { HOUR, MINUTE } from '../../src/constants/time.js';
import { advance, startDrive } from '../../src/rules/drive/drive.js';
import { DEFAULT_PREFERENCES } from '../../src/rules/preferences.js';

export const MORNING = new Date(2027, 0, 12, 8).getTime();
export const CALIBRATED = { eyeBaseline: 0.8, restingPitchDeg: 0, place: null };

export const face = (opening = 0.8, headPitchDeg = 0) => ({
  faceFound: true,
  leftEyeOpen: opening,
  rightEyeOpen: opening,
  headPitchDeg,
});

export const RESTED_DRIVER = {
  now: MORNING,
  sleep: { hours: 8, wakeTime: MORNING - HOUR },
  fewSteps: false,
  preferences: DEFAULT_PREFERENCES,
  calibration: CALIBRATED,
};

export const setOff = (changes) => startDrive({ ...RESTED_DRIVER, ...changes });

export const minutesLater = (drive, minutes) => advance(drive, drive.now + minutes * MINUTE);
