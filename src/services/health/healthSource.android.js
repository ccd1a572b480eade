import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
} from 'react-native-health-connect';
import { createHealthSource } from './createHealthSource.js';

const PERMISSIONS = ['SleepSession', 'Steps', 'RestingHeartRate'].map((recordType) => ({
  accessType: 'read',
  recordType,
}));

/** Health Connect has this stage, but the library's constants lack it. */
const AWAKE_IN_BED = 7;
const AWAKE_STAGES = [SleepStageType.AWAKE, SleepStageType.OUT_OF_BED, AWAKE_IN_BED];

const between = ({ from, to }) => ({
  timeRangeFilter: { operator: 'between', startTime: from, endTime: to },
});

const spanOf = ({ startTime, endTime }, state) => ({
  start: Date.parse(startTime),
  end: Date.parse(endTime),
  state,
});

export const healthSource = createHealthSource({
  async open() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) return 'missing';
    await initialize();
    // A driver who allowed only some kinds has answered, and is not asked before every trip.
    if ((await getGrantedPermissions()).length > 0) return null;
    return (await requestPermission(PERMISSIONS)).length > 0 ? null : 'refused';
  },

  async sleep(period) {
    const { records } = await readRecords('SleepSession', between(period));
    return records.flatMap((session) => [
      spanOf(session, 'asleep'),
      ...session.stages
        .filter(({ stage }) => AWAKE_STAGES.includes(stage))
        .map((stage) => spanOf(stage, 'awake')),
    ]);
  },

  // The store's own total counts a step once, even when a phone and a watch both recorded it.
  async steps(period) {
    return (await aggregateRecord({ recordType: 'Steps', ...between(period) })).COUNT_TOTAL;
  },

  async restingHr(period) {
    const newest = { ...between(period), ascendingOrder: false, pageSize: 1 };
    return (await readRecords('RestingHeartRate', newest)).records[0]?.beatsPerMinute;
  },
});
