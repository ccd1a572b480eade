// The overlay. Once up it stays up until it is answered.
import { restartCount } from '../camera/watch.js';
import { ALARM, EYES, SCORE } from '../thresholds.js';

export function raiseAlarm(drive, cause) {
  const { now, lastAlarmAt } = drive;
  if (drive.alarm) return drive;
  const isRepeat = lastAlarmAt !== null && now - lastAlarmAt <= ALARM.repeatWithinMs;
  return {
    ...drive,
    alarm: { cause, lockedUntil: isRepeat ? now + ALARM.lockMs : now },
    lastAlarmAt: now,
    alarmCount: drive.alarmCount + 1,
    scoreQuietUntil: now + SCORE.repeatMs,
    isNapAdvised: true,
  };
}

export const alarmOnScore = (drive) =>
  drive.fatigue.level === 'alert' && drive.now >= drive.scoreQuietUntil
    ? raiseAlarm(drive, 'score')
    : drive;

export const canDismissAlarm = ({ alarm, now }) => alarm !== null && now >= alarm.lockedUntil;

export const clearAlarm = (drive) => ({
  ...drive,
  alarm: null,
  watch: restartCount(drive.watch),
  // After a long alarm, what the eyes did during it must leave the score before that can alarm.
  scoreQuietUntil: Math.max(drive.scoreQuietUntil, drive.now + EYES.perclosWindowMs),
});
