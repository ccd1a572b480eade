import { Platform } from 'react-native';
import { createPermission } from './permission.js';

let handler = null;
let count = 0;

export const notifications = {
  permission: createPermission(),
  channels: {},
  /** Each is `{ id, text, channelId }`. */
  pending: [],
  shown: [],
};

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };

export const getPermissionsAsync = () => notifications.permission.check();
export const requestPermissionsAsync = () => notifications.permission.request();

export function setNotificationHandler(newHandler) {
  handler = newHandler;
}

export async function setNotificationChannelAsync(id, channel) {
  notifications.channels[id] = channel;
}

function removeFrom(list, id) {
  notifications[list] = notifications[list].filter((each) => each.id !== id);
}

// Android asks the handler, and shows nothing without one, just after the app has left the screen.
async function present(notification, { asksHandler }) {
  if (asksHandler && !(await handler?.handleNotification())?.shouldShowBanner) return;
  if (notifications.permission.status === 'granted') notifications.shown.push(notification);
}

export async function scheduleNotificationAsync({ content, trigger }) {
  count += 1;
  const notification = { id: `n${count}`, text: content.body, channelId: trigger?.channelId };
  // The native side takes a request in its own time, so a cancel sent later can get there first.
  await Promise.resolve();
  if (trigger?.type !== 'timeInterval') {
    await present(notification, { asksHandler: Platform.OS === 'android' });
    return notification.id;
  }
  if (!(trigger.seconds > 0)) throw new Error('time interval must be greater than 0');
  notifications.pending.push(notification);
  setTimeout(() => {
    if (!notifications.pending.includes(notification)) return;
    removeFrom('pending', notification.id);
    present(notification, { asksHandler: false });
  }, trigger.seconds * 1000);
  return notification.id;
}

export const cancelScheduledNotificationAsync = async (id) => removeFrom('pending', id);
export const dismissNotificationAsync = async (id) => removeFrom('shown', id);

export async function cancelAllScheduledNotificationsAsync() {
  notifications.pending = [];
}

export async function dismissAllNotificationsAsync() {
  notifications.shown = [];
}
