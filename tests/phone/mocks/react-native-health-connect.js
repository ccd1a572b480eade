import { canRead, healthStore, isBetween } from './healthStore.js';

const KINDS = { SleepSession: 'sleep', Steps: 'steps', RestingHeartRate: 'restingHr' };
const STAGES = { light: 4, deep: 5, awake: 7 };

let isInitialized = false;

export const SdkAvailabilityStatus = { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 };
export const SleepStageType = { UNKNOWN: 0, AWAKE: 1, SLEEPING: 2, OUT_OF_BED: 3 };

export const getSdkStatus = async () => (healthStore.isInstalled ? 3 : 1);

export async function initialize() {
  if (!healthStore.isInstalled) throw new Error('Service not available');
  isInitialized = true;
  return true;
}

export async function getGrantedPermissions() {
  if (!isInitialized) throw new Error('Health Connect client is not initialized');
  return Object.keys(KINDS)
    .filter((recordType) => canRead(KINDS[recordType]))
    .map((recordType) => ({ accessType: 'read', recordType }));
}

export function requestPermission() {
  healthStore.requests += 1;
  return getGrantedPermissions();
}

function held(recordType) {
  if (healthStore.isBroken) throw new Error('Binding died');
  if (!canRead(KINDS[recordType])) throw new Error('java.lang.SecurityException');
  return healthStore[KINDS[recordType]];
}

const times = ({ start, end }) => ({
  startTime: new Date(start).toISOString(),
  endTime: new Date(end).toISOString(),
});

const RECORD_OF = {
  SleepSession: (session) => ({
    ...times(session),
    stages: session.stages.map((stage) => ({ ...times(stage), stage: STAGES[stage.stage] })),
  }),
  RestingHeartRate: ({ bpm }) => ({ beatsPerMinute: bpm }),
};

export async function readRecords(recordType, options) {
  const { timeRangeFilter, ascendingOrder = true, pageSize = 1000 } = options;
  const { startTime, endTime } = timeRangeFilter;
  const records = held(recordType)
    .filter(({ start, at }) => isBetween(start ?? at, startTime, endTime))
    .map(RECORD_OF[recordType]);
  return { records: (ascendingOrder ? records : records.reverse()).slice(0, pageSize) };
}

export const aggregateRecord = async ({ recordType }) => ({ COUNT_TOTAL: held(recordType) ?? 0 });
