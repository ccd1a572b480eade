// Two rising bell notes: heard over road noise, and never mistaken for the alarm.
import { renderWav } from '../lib/wav.js';
import { gate, sine } from '../lib/waves.js';

const LENGTH_S = 0.8;
const DECAY_S = 0.16;

function bell(hz, strikeAt, t) {
  const age = Math.max(0, t - strikeAt);
  const level = gate(age, LENGTH_S - strikeAt) * Math.exp(-age / DECAY_S);
  return level * (0.55 * sine(hz, age) + 0.15 * sine(2 * hz, age));
}

export const output = 'generated/chime.wav';
export const inputs = ['scripts/lib/wav.js', 'scripts/lib/waves.js'];
export const build = () => renderWav(LENGTH_S, (t) => bell(1047, 0, t) + bell(1568, 0.18, t));
