import { Platform, Vibration } from 'react-native';
import { raiseMediaVolume, restoreMediaVolume } from './mediaVolume';
import { gainFor, players } from './players.js';

// A call or another app can halt or halve the tone, and end the vibration, without a word.
// So both are asserted again on every beat.
const BEAT_MS = 500;

// iOS buzzes for 400 ms whatever it is asked, and browsers cannot repeat: the beat repeats for them.
// Android takes a single short buzz for touch feedback, which the driver may have turned off.
const BUZZ = Platform.OS === 'android' ? [0, 400, 100] : 400;

let settings = null;
let beatTimer = null;

function beat() {
  players.alarm.play(gainFor(settings.volume));
  if (settings.vibration) Vibration.vibrate(BUZZ, true);
}

/** Sounds until `stopAlarm`. Calling it again applies new settings. */
export function startAlarm({ volume, vibration }) {
  if (!settings) {
    beatTimer = setInterval(beat, BEAT_MS);
    raiseMediaVolume();
  } else if (settings.vibration && !vibration) {
    Vibration.cancel();
  }
  settings = { volume, vibration };
  beat();
}

export function stopAlarm() {
  if (!settings) return;
  clearInterval(beatTimer);
  if (settings.vibration) Vibration.cancel();
  settings = null;
  players.alarm.stop();
  restoreMediaVolume();
}
