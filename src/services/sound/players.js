import alarmTone from '../../../generated/alarm-tone.wav';
import chimeTone from '../../../generated/chime.wav';
import { createPlayer, prepareVoice } from './speaker';

/** The gain at volume 0, about 9 dB under the loudest. */
const LEAST_GAIN = 0.35;

export const players = {
  alarm: createPlayer(alarmTone, { loop: true }),
  chime: createPlayer(chimeTone, { loop: false }),
  // Plays at no volume under a spoken line. A voice alone ducks nothing on Android, and on iOS
  // it would be cut off when the chime ends and closes the audio session.
  voiceBed: createPlayer(chimeTone, { loop: true }),
};

/** Maps the volume setting, 0 to 1, to a gain that can always be heard. */
export function gainFor(volume) {
  return LEAST_GAIN + (1 - LEAST_GAIN) * volume;
}

/** Loads every sound. Call it from a tap, since browsers allow no sound before one. */
export function prepareSound() {
  prepareVoice();
  for (const player of Object.values(players)) player.prepare();
}
