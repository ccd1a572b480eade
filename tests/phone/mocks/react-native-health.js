import { format } from 'date-fns';
import { canRead, healthStore, isBetween } from './healthStore.js';

const VALUES = { light: 'CORE', deep: 'DEEP', awake: 'AWAKE' };

const text = (time) => format(time, "yyyy-MM-dd'T'HH:mm:ss.SSSxx");

const sample = ({ start, end }, value) => ({ startDate: text(start), endDate: text(end), value });

// HealthKit answers a refused read as if the store were empty.
const held = (kind, nothing) => (canRead(kind) ? healthStore[kind] : nothing);

const query = (answer) => (options, callback) =>
  healthStore.isBroken
    ? callback({ message: 'Protected health data is inaccessible' })
    : callback(null, answer(options));

/** The native module, `NativeModules.AppleHealthKit`. */
export const AppleHealthKit = {
  isAvailable: (callback) => callback(null, healthStore.isInstalled),

  initHealthKit({ permissions }, callback) {
    if (permissions.write.length > 0) throw new Error('NSHealthUpdateUsageDescription is missing');
    healthStore.requests += 1;
    callback(null, true);
  },

  getSleepSamples: query(({ startDate, endDate }) =>
    held('sleep', [])
      .filter(({ start }) => isBetween(start, startDate, endDate))
      .flatMap((session) => [
        sample(session, 'INBED'),
        ...session.stages.map((stage) => sample(stage, VALUES[stage.stage])),
      ])
      .reverse(),
  ),

  getStepCount: query(() => ({ value: held('steps', null) ?? 0 })),

  getRestingHeartRateSamples: query(({ startDate, endDate, ascending, limit }) => {
    const samples = held('restingHr', [])
      .filter(({ at }) => isBetween(at, startDate, endDate))
      .map(({ at, bpm }) => sample({ start: at, end: at }, bpm));
    return (ascending ? samples : samples.reverse()).slice(0, limit);
  }),
};
