/** What the phone's health store holds, behind either library. Times are in milliseconds. */
export const healthStore = {
  isInstalled: true,
  isBroken: false,
  /** The kinds that the driver will allow when asked. */
  allows: ['sleep', 'steps', 'restingHr'],
  requests: 0,
  /** Sessions of `{ start, end, stages: [{ start, end, stage: 'light' | 'deep' | 'awake' }] }`. */
  sleep: [],
  steps: null,
  /** Readings of `{ at, bpm }`, oldest first. */
  restingHr: [],
};

export const canRead = (kind) => healthStore.requests > 0 && healthStore.allows.includes(kind);

export const isBetween = (time, from, to) => time >= Date.parse(from) && time < Date.parse(to);
