import * as Location from 'expo-location';
import { ensurePermission } from './permission.js';

/** The phone's location service, as `position.js` needs it. Any call may reject. */
export const locator = {
  askPermission: () =>
    ensurePermission(
      Location.getForegroundPermissionsAsync,
      Location.requestForegroundPermissionsAsync,
    ),

  isPermitted: async () => (await Location.getForegroundPermissionsAsync()).granted,

  locate: () => Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),

  watch: (everyMs, onPosition, onFailure) =>
    Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: everyMs,
        // Android's default of 50 m would leave a standing car without fixes.
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      onPosition,
      onFailure,
    ),
};
