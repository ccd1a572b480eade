// Telling the driver that the camera is not watching: on the dot, and once aloud.
import { isLookingForFace, statusOf } from '../camera/sight.js';
import { SIGHT } from '../thresholds.js';

export const cameraStatus = ({ calibration, watch, now }) =>
  calibration ? statusOf(watch.sight, now) : 'timerOnly';

/** The status, refined so that 'watching' never covers a camera known to give nothing. */
export function dotState(drive) {
  const { calibration, isSampling, watch, now } = drive;
  if (!calibration) return 'off';
  if (!isSampling) return 'paused';
  const status = cameraStatus(drive);
  if (status !== 'watching') return status;
  if (watch.fault) return 'restarting';
  return isLookingForFace(watch.sight, now) ? 'looking' : 'watching';
}

/** `said` lists the statuses spoken since the camera last watched for a good while. */
export const NOTHING_SAID = { said: [], lastBlindAt: null };

const SPOKEN = ['noEyes', 'timerOnly'];

export function followBlindness(drive) {
  const { blindness, now } = drive;
  if (!drive.isSampling) return drive;
  const status = cameraStatus(drive);
  if (status === 'watching') {
    const isForgotten = now - (blindness.lastBlindAt ?? now) >= SIGHT.sayAgainAfterMs;
    return isForgotten ? { ...drive, blindness: NOTHING_SAID } : drive;
  }
  const isNews = SPOKEN.includes(status) && !blindness.said.includes(status);
  const said = isNews ? [...blindness.said, status] : blindness.said;
  return { ...drive, blindness: { said, lastBlindAt: now } };
}
