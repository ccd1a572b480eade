// expo-location's web build mixes its own watch ids with the browser's, so a watch can clear itself
// or outlive its removal. It also reports no errors, and accepts a position of any age.
const OLDEST_MS = 60_000;

// Safari's Permissions API may go on saying "prompt" after the driver has allowed location.
let wasAllowed = false;

const getPosition = (options) =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

const isRefusal = (error) => error.code === error.PERMISSION_DENIED;

async function isPermitted() {
  if (wasAllowed) return true;
  return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
}

// A browser asks only when a position is wanted. The timeout starts after the answer.
async function askPermission() {
  wasAllowed = await getPosition({ maximumAge: Infinity, timeout: 1000 }).then(
    () => true,
    (error) => !isRefusal(error),
  );
  return wasAllowed;
}

function watch(everyMs, onPosition, onFailure) {
  let latest = null;
  const id = navigator.geolocation.watchPosition(
    (position) => {
      latest = position;
      onPosition(position);
    },
    (error) => {
      latest = null;
      if (!isRefusal(error)) return;
      wasAllowed = false;
      onFailure();
    },
    { enableHighAccuracy: true },
  );
  // A browser reports changes only, so until it reports an error the last position stands.
  const repeater = setInterval(() => latest && onPosition(latest), everyMs);
  return {
    remove() {
      clearInterval(repeater);
      navigator.geolocation.clearWatch(id);
    },
  };
}

/** The browser's location service, as `position.js` needs it. Any call may throw or reject. */
export const locator = {
  askPermission,
  isPermitted,
  locate: () => getPosition({ maximumAge: OLDEST_MS }),
  watch,
};
