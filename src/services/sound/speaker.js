import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { isSpeakingAsync } from 'expo-speech';
import { attempt } from '../../utils/attempt.js';

let isModeSet = false;

// Once only: on Android, setting the mode also reroutes the sound of a call in progress.
function setMode() {
  if (isModeSet) return;
  isModeSet = true;
  attempt(() => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }));
}

/** Android starts its voice on the first call, and cannot stop a line queued before that. */
export function prepareVoice() {
  attempt(isSpeakingAsync);
}

/** Other audio is ducked while any player plays. `play` may be repeated to restart a halted one. */
export function createPlayer(source, { loop }) {
  let player = null;

  function load() {
    if (player) return;
    setMode();
    player = createAudioPlayer(source);
    player.loop = loop;
  }

  function play(gain) {
    load();
    player.volume = gain;
    if (!player.playing) player.play();
  }

  // expo-audio resumes a player that a call or the background halted, even one paused since.
  // Only a player that is gone stays silent, so a fresh one takes its place.
  function stop() {
    if (!player) return;
    const spent = player;
    player = null;
    spent.pause();
    spent.remove();
    spent.release();
    load();
  }

  return {
    prepare: () => attempt(load),
    play: (gain) => attempt(() => play(gain)),
    stop: () => attempt(stop),
  };
}
