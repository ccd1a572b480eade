import { Platform } from 'react-native';
import { createPermission } from './permission.js';

const isIos = Platform.OS === 'ios';
const watches = new Set();

export const gps = {
  permission: createPermission(),
  /** `{ lat, lon }`, or null while there is no signal. */
  point: null,
  accuracy: 8,
  dialogsShown: 0,
  watchCount: () => watches.size,
  /** iOS ends its watches with an error. Android's go quiet. */
  switchOff() {
    gps.point = null;
    if (!isIos) return;
    for (const { timer, onError } of [...watches]) {
      clearInterval(timer);
      onError?.('Cannot obtain current location');
    }
  },
};

export const Accuracy = { Balanced: 3, High: 4 };

export const getForegroundPermissionsAsync = () => gps.permission.check();
export const requestForegroundPermissionsAsync = () => gps.permission.request();

const position = () => ({
  coords: { latitude: gps.point.lat, longitude: gps.point.lon, accuracy: gps.accuracy },
  timestamp: Date.now(),
});

function requirePermission() {
  if (gps.permission.status !== 'granted') throw new Error('Not authorized to use location');
}

export async function getCurrentPositionAsync() {
  requirePermission();
  return gps.point ? position() : new Promise(() => {});
}

export async function watchPositionAsync(options, onPosition, onError) {
  requirePermission();
  if (!isIos && options.mayShowUserSettingsDialog !== false) gps.dialogsShown += 1;
  const needsMove = !isIos && options.distanceInterval !== 0;
  let reported = null;

  function report() {
    if (!gps.point || (needsMove && gps.point === reported)) return;
    reported = gps.point;
    onPosition(position());
  }

  // iOS ignores `timeInterval`.
  const watch = { onError, timer: setInterval(report, isIos ? 1000 : options.timeInterval) };
  watches.add(watch);
  return {
    remove() {
      clearInterval(watch.timer);
      watches.delete(watch);
    },
  };
}
