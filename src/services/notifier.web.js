/** A page needs a push service to notify once it is out of sight, and the app has none. */
export const notifier = {
  requestPermission: async () => false,
  schedule: async () => {},
  cancel: async () => {},
};
