// Leaving the app in mid-drive, and coming back.
import { text } from '../i18n/index.js';
import { planDueAt } from '../rules/drive/proposals.js';
import { notifier } from '../services/notifier';
import { onAwayChange } from '../services/phoneEvents.js';
import { keepScreenAwake } from '../services/screenAwake.js';
import { currentTrip, setTrip } from './trip.js';

function remind(drive) {
  if (drive.rest) return notifier.schedule(text.reminder.onBreak, 0);
  notifier.schedule(drive.calibration ? text.reminder.cameraStopped : text.reminder.reopen, 0);
  notifier.schedule(text.reminder.breakDue, planDueAt(drive) - drive.now);
}

/** Keeps the screen awake and the driver reminded. Gives a function that ends both. */
export function followBackground() {
  let releaseScreen = keepScreenAwake();
  const stopListening = onAwayChange((isAway) => {
    setTrip({ isAway });
    if (isAway) return remind(currentTrip().drive);
    notifier.cancel();
    releaseScreen();
    releaseScreen = keepScreenAwake();
  });
  return () => {
    stopListening();
    notifier.cancel();
    releaseScreen();
  };
}
