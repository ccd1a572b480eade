import { getHours } from 'date-fns';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Sleep that resumes within this long is the same sleep. */
const LONGEST_WAKING_MS = 2 * millisecondsInHour;
/** The least that counts as a night: in the small hours, and at any other time of day. */
const LEAST_HOURS = { smallHours: 1, daytime: 3 };
const SMALL_HOURS_END = 8;

/** Sorts spans, and joins those that overlap or are at most `gapMs` apart. */
function join(spans, gapMs = 0) {
  const joined = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && start - last.end <= gapMs) last.end = Math.max(last.end, end);
    else joined.push({ start, end });
  }
  return joined;
}

const hasLength = ({ start, end }) => end > start;

function without(spans, holes) {
  const cut = (pieces, hole) =>
    pieces
      .flatMap(({ start, end }) => [
        { start, end: Math.min(end, hole.start) },
        { start: Math.max(start, hole.end), end },
      ])
      .filter(hasLength);
  return holes.reduce(cut, spans);
}

/** Every sleep in the records, oldest first. Where two devices disagree, awake wins. */
function sleepsIn(spans) {
  const inState = (wanted) => join(spans.filter(({ state }) => state === wanted));
  const [asleep, inBed] = ['asleep', 'inBed'].map((state) =>
    without(inState(state), inState('awake')),
  );

  return join([...asleep, ...inBed], LONGEST_WAKING_MS).map((rest) => {
    const isInside = ({ start, end }) => start >= rest.start && end <= rest.end;
    // A phone without a watch records only time in bed.
    const pieces = (asleep.some(isInside) ? asleep : inBed).filter(isInside);
    const asleepMs = pieces.reduce((sum, { start, end }) => sum + end - start, 0);
    return {
      bedtime: pieces[0].start,
      wakeTime: pieces.at(-1).end,
      asleepHours: asleepMs / millisecondsInHour,
    };
  });
}

const middleOf = ({ bedtime, wakeTime }) => (bedtime + wakeTime) / 2;

const isInSmallHours = (sleep) => getHours(middleOf(sleep)) < SMALL_HOURS_END;

const isLong = (sleep) => sleep.asleepHours >= LEAST_HOURS.daytime;

const canBeNight = (sleep) =>
  isLong(sleep) || (isInSmallHours(sleep) && sleep.asleepHours >= LEAST_HOURS.smallHours);

/** A later sleep is only a nap, unless it is a long one at night or at least as long. */
const replaces = (later, earlier) =>
  (isLong(later) && isInSmallHours(later)) || later.asleepHours >= earlier.asleepHours;

/**
 * The driver's last main sleep as `{ bedtime, wakeTime, asleepHours }`, or null, from a health
 * store's spans of `{ start, end, state: 'asleep' | 'awake' | 'inBed' }`.
 *
 * A sleep stops being last night's when the hour of its middle comes round again. That holds for
 * a driver who leaves at 00:30 and for one who sleeps by day.
 */
export function lastNight(spans, now) {
  const past = spans.map((span) => ({ ...span, end: Math.min(span.end, now) })).filter(hasLength);
  return sleepsIn(past)
    .filter((sleep) => now - middleOf(sleep) < millisecondsInDay && canBeNight(sleep))
    .reduce((night, sleep) => (!night || replaces(sleep, night) ? sleep : night), null);
}
