import { parseISO } from 'date-fns';
import { NativeModules } from 'react-native';
import { createHealthSource } from './createHealthSource.js';

const PERMISSIONS = { read: ['SleepAnalysis', 'StepCount', 'RestingHeartRate'], write: [] };

const STATES = {
  INBED: 'inBed',
  AWAKE: 'awake',
  ASLEEP: 'asleep',
  CORE: 'asleep',
  DEEP: 'asleep',
  REM: 'asleep',
};

// react-native-health's index copies its native module's own properties, and on this React Native
// the methods are not among them. So the native module is called directly.
const call = (method, ...options) =>
  new Promise((resolve, reject) =>
    NativeModules.AppleHealthKit[method](...options, (error, result) =>
      error ? reject(error) : resolve(result),
    ),
  );

// The library writes offsets as "+0100", which Date.parse need not accept.
const timeOf = (text) => parseISO(text).getTime();

export const healthSource = createHealthSource({
  // HealthKit never tells that reading was refused: a refusal looks like an empty store.
  async open() {
    if (!(await call('isAvailable'))) return 'missing';
    await call('initHealthKit', { permissions: PERMISSIONS });
    return null;
  },

  async sleep({ from, to }) {
    const samples = await call('getSleepSamples', { startDate: from, endDate: to });
    return samples.map(({ startDate, endDate, value }) => ({
      start: timeOf(startDate),
      end: timeOf(endDate),
      state: STATES[value],
    }));
  },

  async steps({ to }) {
    return (await call('getStepCount', { date: to })).value;
  },

  async restingHr({ from, to }) {
    const newest = { startDate: from, endDate: to, ascending: false, limit: 1 };
    return (await call('getRestingHeartRateSamples', newest))[0]?.value;
  },
});
