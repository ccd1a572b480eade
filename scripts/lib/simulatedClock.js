import { setImmediate } from 'node:timers/promises';

/** A clock like the app's whose time passes only inside `runUntil`, as fast as the work allows. */
export function createSimulatedClock(start) {
  let now = start;
  /** Soonest first; timers set for the same instant keep their order. */
  let timers = [];
  const holds = new Set();

  return {
    now: () => now,
    shiftMs: () => 0,

    after(ms, callback) {
      const timer = { at: now + Math.max(0, ms), callback };
      timers.splice(timers.findLastIndex(({ at }) => at <= timer.at) + 1, 0, timer);
      return () => {
        timers = timers.filter((other) => other !== timer);
      };
    },

    /** Stops time until some real work is done. */
    hold(promise) {
      holds.add(promise);
      return promise;
    },

    async runUntil(end) {
      for (;;) {
        await setImmediate();
        if (holds.size > 0) {
          const pending = [...holds];
          holds.clear();
          await Promise.all(pending);
        } else if (timers[0]?.at <= end) {
          const timer = timers.shift();
          now = timer.at;
          timer.callback();
        } else break;
      }
      now = end;
    },
  };
}
