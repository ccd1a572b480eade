/** A browser has no health store. */
export const healthSource = {
  isOffered: false,
  read: async () => ({ ok: false, problem: 'missing' }),
};
