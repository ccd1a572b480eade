// Break cards. Four sources propose them, each on its own timer, so that none can delay another.
import { SCHEDULE, SCORE } from '../thresholds.js';
import { doSignsAgree, isCarWarningStanding } from './carWarning.js';

/** When several fall due together, the first of these gives the reason. */
const SOURCES = ['car', 'plan', 'awake', 'fatigue'];

/** `dueAt` is when a source next proposes, or null if it has not yet or will not again. */
const UNUSED = { dueAt: null, shownAt: null, laters: 0, isDeferred: false };

export const NO_PROPOSALS = Object.fromEntries(SOURCES.map((source) => [source, UNUSED]));

/** How long after being shown a source proposes again by itself. */
const COMES_BACK_MS = { plan: SCHEDULE.comesBackMs, fatigue: SCORE.lastingWarnMs };

const withTimer = (drive, source, change) => ({
  ...drive,
  proposals: { ...drive.proposals, [source]: { ...drive.proposals[source], ...change } },
});

export const proposeAt = (drive, source, dueAt) => withTimer(drive, source, { dueAt });

/** When the planned break is next put to the driver. */
export const planDueAt = (drive) => drive.proposals.plan.dueAt ?? drive.plannedBreak.at;

function isDue(drive, source) {
  if (source === 'plan') return drive.now >= planDueAt(drive);
  if (source === 'fatigue' && drive.fatigue.level === 'ok') return false;
  // The car's warning waits for the overlay, which may make it urgent.
  if (source === 'car' && drive.alarm) return false;
  const { dueAt } = drive.proposals[source];
  return dueAt !== null && drive.now >= dueAt;
}

/** The score has just reached the warn level: propose as soon as the repeat limit allows. */
export function proposeOnTiring(drive) {
  const { shownAt, isDeferred } = drive.proposals.fatigue;
  if (isDeferred && !isCarWarningStanding(drive)) return drive;
  return proposeAt(drive, 'fatigue', shownAt === null ? drive.now : shownAt + SCORE.repeatMs);
}

function cardFor(drive, source) {
  const urgent = doSignsAgree(drive);
  return {
    source,
    reason: source === 'plan' ? drive.plannedBreak.reason : source,
    urgent,
    canDefer: !urgent && drive.proposals[source].laters < SCHEDULE.mostLaters,
  };
}

export function showDueProposals(drive) {
  const due = SOURCES.filter((source) => isDue(drive, source));
  if (drive.rest || due.length === 0) return drive;

  const { now } = drive;
  // An urgent card stays, and is announced again in place of the newer one.
  const card = drive.card?.urgent && due[0] !== 'car' ? drive.card : cardFor(drive, due[0]);
  const shown = {
    ...drive,
    card: { ...card, shownAt: now },
    isNapAdvised: drive.isNapAdvised || due.includes('awake'),
  };
  return due.reduce((next, source) => {
    const dueAt = source in COMES_BACK_MS ? now + COMES_BACK_MS[source] : null;
    return withTimer(next, source, { dueAt, shownAt: now, isDeferred: false });
  }, shown);
}

export function deferCard(drive) {
  const { source } = drive.card;
  return withTimer({ ...drive, card: null }, source, {
    dueAt: drive.now + SCHEDULE.laterMs,
    laters: drive.proposals[source].laters + 1,
    isDeferred: true,
  });
}

export function dismissCard(drive) {
  const closed = { ...drive, card: null };
  return drive.card.source === 'plan'
    ? proposeAt(closed, 'plan', drive.now + SCHEDULE.comesBackMs)
    : closed;
}
