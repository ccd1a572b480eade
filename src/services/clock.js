import { AppState } from 'react-native';
import { SECOND } from '../constants/time.js';

/** A smaller disagreement between the two clocks is drift, not someone setting the time. */
const JUMP_MS = 2 * SECOND;

let shiftMs = 0;
let last = { wall: Date.now(), steady: performance.now() };
let wasAway = false;

// The steady clock may stop while the phone sleeps, so time spent away goes by the wall clock.
AppState.addEventListener('change', () => {
  wasAway = true;
  now();
});

function now() {
  const [wall, steady] = [Date.now(), performance.now()];
  const jumpMs = wall - last.wall - (steady - last.steady);
  if (jumpMs < -JUMP_MS || (jumpMs > JUMP_MS && !wasAway)) shiftMs += Math.round(jumpMs);
  last = { wall, steady };
  wasAway = AppState.currentState !== 'active';
  return wall - shiftMs;
}

/** Instants that only move with elapsed time, even if the phone's clock is set. */
export const clock = {
  now,
  /** What to add to an instant to get the time that the phone's clock shows. */
  shiftMs: () => shiftMs,
  /** Gives a function that cancels the call. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
