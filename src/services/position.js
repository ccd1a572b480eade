import { attempt, attemptWithin } from '../utils/attempt.js';
import { locator } from './locator';

/** A browser's prompt can be left unanswered for ever. */
const ANSWER_WITHIN_MS = 30_000;
const LOCATE_WITHIN_MS = 15_000;
const FIX_EVERY_MS = 2000;
/** Android reports no failure of a watch: it only goes quiet. */
const LOST_AFTER_MS = 30_000;
const RETRY_AFTER_MS = 10_000;
/** Two fixes that are each further off than this could show a 50 m move in a standing car. */
const WORST_ACCURACY_M = 25;

const pointOf = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

// iOS marks an invalid fix with a negative accuracy.
const isSharp = ({ coords }) => coords.accuracy >= 0 && coords.accuracy <= WORST_ACCURACY_M;

/** Resolves to true or false, or to null if no answer came. */
const askPermission = () => attemptWithin(ANSWER_WITHIN_MS, locator.askPermission, null);

export async function requestPositionPermission() {
  return (await askPermission()) === true;
}

/** Where the phone is, however roughly. Asks for permission. */
export async function currentPosition() {
  const isAllowed = await askPermission();
  if (isAllowed === false) return { ok: false, problem: 'denied' };
  const position = isAllowed && (await attemptWithin(LOCATE_WITHIN_MS, locator.locate));
  return position ? { ok: true, point: pointOf(position) } : { ok: false, problem: 'unavailable' };
}

/**
 * Calls `onFix` with each sharp fix, and once with null each time that the position is lost.
 * Never asks for anything, and keeps trying by itself. Returns a function that stops it.
 */
export function watchPosition(onFix) {
  let isStopped = false;
  let isLost = false;
  let subscription = null;
  let lossTimer = null;
  let retryTimer = null;

  function lose() {
    if (isLost || isStopped) return;
    isLost = true;
    onFix(null);
  }

  function expectFix() {
    clearTimeout(lossTimer);
    lossTimer = setTimeout(lose, LOST_AFTER_MS);
  }

  function receive(position) {
    if (isStopped || !isSharp(position)) return;
    isLost = false;
    expectFix();
    onFix(pointOf(position));
  }

  function unsubscribe() {
    clearTimeout(retryTimer);
    subscription?.remove();
    subscription = null;
  }

  function fail() {
    if (isStopped) return;
    unsubscribe();
    retryTimer = setTimeout(subscribe, RETRY_AFTER_MS);
    lose();
  }

  async function subscribe() {
    // iOS may report a failure before the failed subscription is handed over.
    unsubscribe();
    if (await attempt(locator.isPermitted)) {
      subscription = await attempt(() => locator.watch(FIX_EVERY_MS, receive, fail));
    }
    if (isStopped) unsubscribe();
    else if (!subscription) fail();
  }

  expectFix();
  subscribe();
  return () => {
    isStopped = true;
    clearTimeout(lossTimer);
    unsubscribe();
  };
}
