// The hours when dozing off is likeliest. They follow the phone's clock, in its own time zone.
import { SCHEDULE } from './thresholds.js';

export function isInRiskWindow(instant) {
  const hour = new Date(instant).getHours();
  return SCHEDULE.riskWindows.some(([from, to]) => hour >= from && hour < to);
}

/** Every window that overlaps a stretch of time, whole and in order, as {from, to}. */
export function riskWindowsBetween(start, end) {
  const first = new Date(start);
  // An hour that a clock change skips resolves to the moment of the change.
  const at = (day, hour) =>
    new Date(first.getFullYear(), first.getMonth(), first.getDate() + day, hour).getTime();
  const windows = [];
  for (let day = 0; at(day, 0) <= end; day += 1) {
    for (const [from, to] of SCHEDULE.riskWindows) {
      windows.push({ from: at(day, from), to: at(day, to) });
    }
  }
  return windows.filter(({ from, to }) => to > start && from < end);
}
