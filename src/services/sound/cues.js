import { speak, stop } from 'expo-speech';
import { device } from '../../i18n/device.js';
import { attempt } from '../../utils/attempt.js';
import { gainFor, players } from './players.js';

const CHIME_MS = 800;
/** A voice may never report the end of its line, and other audio must not stay ducked for it. */
const LONGEST_LINE_MS = 15_000;

/** The cue now sounding, then those that wait for it. */
let cues = [];
let timer = null;

function finish(cue) {
  if (cue !== cues[0]) return;
  clearTimeout(timer);
  cues.shift();
  if (cues.length > 0) begin(cues[0]);
  else players.voiceBed.stop();
}

function say(cue) {
  const done = () => finish(cue);
  timer = setTimeout(done, LONGEST_LINE_MS);
  attempt(() =>
    speak(cue.line, {
      language: device.voiceLanguage,
      volume: cue.gain,
      onDone: done,
      onStopped: done,
      onError: done,
    }),
  );
}

function begin(cue) {
  players.voiceBed.play(0);
  if (!cue.chime) return say(cue);
  players.chime.play(cue.gain);
  timer = setTimeout(() => {
    players.chime.stop();
    say(cue);
  }, CHIME_MS);
}

/** Says one short line, after a chime if asked. Lines take turns, so none cuts another off. */
export function announce(line, { volume, chime }) {
  cues.push({ line, gain: gainFor(volume), chime });
  if (cues.length === 1) begin(cues[0]);
}

export function silenceCues() {
  if (cues.length === 0) return;
  cues = [];
  clearTimeout(timer);
  attempt(stop);
  players.chime.stop();
  players.voiceBed.stop();
}
