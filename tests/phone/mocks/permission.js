/** A system permission. `answer` is what the driver will say when asked. */
export function createPermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    requests: 0,
    check: async () => ({
      status: permission.status,
      granted: permission.status === 'granted',
      canAskAgain: permission.status !== 'denied',
    }),
    async request() {
      permission.requests += 1;
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.check();
    },
  };
  return permission;
}
