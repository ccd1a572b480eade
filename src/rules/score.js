import { isInRiskWindow } from './riskWindows.js';
import { isShortSleep } from './schedule.js';
import { SCORE } from './thresholds.js';

function sleepPoints(hours) {
  if (isShortSleep(hours)) return SCORE.shortSleep.points;
  return hours <= SCORE.fairSleep.upToHours ? SCORE.fairSleep.points : 0;
}

/** Few steps hint at a broken night only once the morning is over. */
export const areFewSteps = (steps, readAt) =>
  steps !== null &&
  steps < SCORE.fewSteps.under &&
  new Date(readAt).getHours() >= SCORE.fewSteps.fromHour;

export function levelLimits(sensitivity) {
  const shift = SCORE.sensitivityShift[sensitivity];
  return { warn: SCORE.warn + shift, alert: SCORE.alert + shift };
}

export function levelOf(score, sensitivity) {
  const { warn, alert } = levelLimits(sensitivity);
  if (score >= alert) return 'alert';
  return score >= warn ? 'warn' : 'ok';
}

/** The fatigue score, 0-100, with the whole points that make it up. */
export function scoreOf({ clockTime, sleepHours, fewSteps, drivenMs, perclos }) {
  const { driving, camera } = SCORE;
  const parts = {
    sleep: sleepPoints(sleepHours),
    riskWindow: isInRiskWindow(clockTime) ? SCORE.riskWindowPoints : 0,
    driving: Math.min(driving.mostPoints, Math.floor(drivenMs / driving.msPerPoint)),
    steps: fewSteps ? SCORE.fewSteps.points : 0,
    camera: Math.min(camera.mostPoints, Math.round(perclos * camera.pointsPerPerclos)),
  };
  const baseline = parts.sleep + parts.riskWindow + parts.driving + parts.steps;
  return { parts, baseline, score: baseline + parts.camera };
}
