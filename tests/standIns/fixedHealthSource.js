import { set, subHours } from 'date-fns';

/** A HealthSource that holds a night from 23:00 to 06:00 today, unless `values` says otherwise. */
export function fixedHealthSource(values = {}) {
  return {
    isOffered: true,
    async read(now) {
      const wakeTime = set(now, { hours: 6, minutes: 0, seconds: 0, milliseconds: 0 }).getTime();
      const night = { bedtime: subHours(wakeTime, 7).getTime(), wakeTime, asleepHours: 7 };
      return { ok: true, night, steps: 4200, restingHr: 58, ...values };
    },
  };
}
