import { AppState, Linking } from 'react-native';

const CAR_WARNING_LINK = /^driverfatiguebreak:\/{2,3}car-warning\/?([?#]|$)/i;

/**
 * Calls back with true when the app goes to the background, and false when it is back. iOS's
 * "inactive", as under a call banner or Siri, is neither: the camera goes on.
 */
export function onAwayChange(listener) {
  let isAway = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === (isAway ? 'active' : 'background')) listener((isAway = !isAway));
  });
  return () => subscription.remove();
}

export function onCarWarningLink(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (CAR_WARNING_LINK.test(url)) listener();
  });
  return () => subscription.remove();
}
