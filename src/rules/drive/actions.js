// What the driver can do during a drive. One that is not on offer at that moment changes nothing.
import { canDismissAlarm, clearAlarm } from './alarm.js';
import { beginBreak, endBreak } from './breaks.js';
import { countWarning, isCarWarningStanding, isRepeatedWarning } from './carWarning.js';
import { deferCard, dismissCard, proposeAt } from './proposals.js';

const isDriving = (drive) => !drive.rest && !drive.alarm;

const answerAlarm = (drive) =>
  isCarWarningStanding(drive) ? proposeAt(clearAlarm(drive), 'car', drive.now) : clearAlarm(drive);

/** The driver is doing what a card would propose, and a card would cover the way there. */
const headForStop = (drive) => clearAlarm(drive.card ? dismissCard(drive) : drive);

export const ACTIONS = {
  imOk: { isOffered: canDismissAlarm, apply: answerAlarm },
  // The lock holds back "I'm OK" only: a driver who wants to stop never waits.
  nearestStop: { isOffered: (drive) => drive.alarm, apply: headForStop },
  later: { isOffered: (drive) => isDriving(drive) && drive.card?.canDefer, apply: deferCard },
  dismiss: { isOffered: (drive) => isDriving(drive) && drive.card, apply: dismissCard },
  // The link works under the overlay too, where the button is covered.
  carWarning: {
    isOffered: (drive) => !drive.rest && !isRepeatedWarning(drive),
    apply: (drive) => proposeAt({ ...drive, car: countWarning(drive) }, 'car', drive.now),
  },
  takeBreak: { isOffered: isDriving, apply: beginBreak },
  denyStandstill: {
    isOffered: (drive) => drive.isAskingIfBreak,
    apply: (drive) => ({ ...drive, isAskingIfBreak: false }),
  },
  resume: { isOffered: (drive) => drive.rest && !drive.alarm, apply: endBreak },
};
