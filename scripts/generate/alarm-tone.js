// Fast beeps on two clashing pitches, from 1 to 3 kHz, where a phone's speaker and the ear do best.
// The file starts and ends in silence, so it loops without a click.
import { renderWav } from '../lib/wav.js';
import { gate, sine } from '../lib/waves.js';

const PITCHES_HZ = [1400, 1040];
const BEEPS = 12;
const BEEP_S = 0.13;
const PERIOD_S = 0.16;
// A tone and its octave peak at 1.76 together.
const LEVEL = 0.97 / 1.76;

function wave(t) {
  const hz = PITCHES_HZ[Math.floor(t / PERIOD_S) % PITCHES_HZ.length];
  return LEVEL * gate(t % PERIOD_S, BEEP_S) * (sine(hz, t) + sine(2 * hz, t));
}

export const output = 'generated/alarm-tone.wav';
export const inputs = ['scripts/lib/wav.js', 'scripts/lib/waves.js'];
export const build = () => renderWav(BEEPS * PERIOD_S, wave);
