import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { device } from '../i18n/device.js';
import { attempt } from '../utils/attempt.js';
import { ensurePermission } from './permission.js';

const channelId = 'reminders';

let cancellations = 0;

// Android counts the app as open for a moment after it has left the screen, and drops a
// notification sent in that moment unless a handler lets it through.
Notifications.setNotificationHandler({
  async handleNotification() {
    const isAway = AppState.currentState !== 'active';
    return {
      shouldShowBanner: isAway,
      shouldShowList: isAway,
      shouldPlaySound: isAway,
      shouldSetBadge: false,
    };
  },
});

async function requestPermission() {
  if (Platform.OS === 'android') {
    // Only a channel of high importance shows a banner over another app.
    await Notifications.setNotificationChannelAsync(channelId, {
      name: device.reminderChannel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return ensurePermission(Notifications.getPermissionsAsync, () =>
    Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

function triggerAfter(delayMs) {
  // Even a short delay is inexact on Android 12 and later, and iOS refuses one of zero.
  if (delayMs <= 0) return { channelId };
  const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
  return { type, seconds: Math.ceil(delayMs / 1000), channelId };
}

async function schedule(text, delayMs) {
  const cancellationsBefore = cancellations;
  const id = await Notifications.scheduleNotificationAsync({
    content: { body: text, sound: true },
    trigger: triggerAfter(delayMs),
  });
  if (cancellations === cancellationsBefore) return;
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

function cancel() {
  cancellations += 1;
  return Promise.all([
    Notifications.cancelAllScheduledNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);
}

/** Reminders made and shown on the phone. Where the driver refused them, the system shows none. */
export const notifier = {
  requestPermission: () => attempt(requestPermission, false),
  schedule: (text, delayMs) => attempt(() => schedule(text, delayMs)),
  cancel: () => attempt(cancel),
};
