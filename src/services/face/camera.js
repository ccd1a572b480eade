import { createStore } from 'zustand/vanilla';
import { SECOND } from '../../constants/time.js';
import { attemptWithin } from '../../utils/attempt.js';

const PATIENCE = { startMs: 15 * SECOND, captureMs: 2.5 * SECOND, failingMs: 2 * SECOND };

/**
 * Keeps the one camera view working. `mount` tells the component whether to show it; a new `key`
 * remounts it, which is the only restart that mends every kind of failure.
 */
export function createCamera({ clock, takeStill }) {
  const mount = createStore(() => ({ isMounted: false, key: 0 }));
  let isWanted = false;
  let isStarting = false;
  let view = null;
  let hasFailed = false;
  let lastHopeAt = 0;

  function remount() {
    [view, isStarting, lastHopeAt] = [null, isWanted, clock.now()];
    mount.setState(({ key }) => ({ isMounted: isWanted, key: key + 1 }));
  }

  function finishStarting(readyView) {
    if (!isStarting) return;
    [view, isStarting, lastHopeAt] = [readyView, false, clock.now()];
    hasFailed ||= !readyView;
    if (!isWanted) remount();
  }

  /** Takes word of whether the last picture was any good, and restarts after a run of bad ones. */
  function judge(isSound) {
    hasFailed = !isSound;
    if (isSound) lastHopeAt = clock.now();
    else if (clock.now() - lastHopeAt >= PATIENCE.failingMs) remount();
  }

  async function capture() {
    const asked = view;
    if (!isWanted) return { ok: false, problem: 'starting' };
    if (isStarting && clock.now() - lastHopeAt < PATIENCE.startMs) {
      return { ok: false, problem: hasFailed ? 'camera' : 'starting' };
    }
    const picture = asked && (await attemptWithin(PATIENCE.captureMs, () => takeStill(asked)));
    if (picture) return { ok: true, picture };
    if (asked === view) judge(false);
    return { ok: false, problem: 'camera' };
  }

  return {
    mount,
    capture,
    judge,
    turnOn() {
      if (isWanted) return;
      [isWanted, hasFailed] = [true, false];
      if (!isStarting) remount();
    },
    // In a browser, a view unmounted while it starts leaves the camera on, so that one is let finish.
    turnOff() {
      isWanted = false;
      if (!isStarting) remount();
    },
    onReady: finishStarting,
    onError: () => finishStarting(null),
  };
}
