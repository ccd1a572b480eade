// expo-audio's web player drops the promise of play(), so it takes a blocked sound for a playing
// one and leaves the rejection unhandled. The browser's own element tells the truth.
import { Asset } from 'expo-asset';
import { attempt } from '../../utils/attempt.js';

/** Safari speaks later only if it has once spoken from a tap. */
export function prepareVoice() {
  attempt(() => window.speechSynthesis.speak(new SpeechSynthesisUtterance('')));
}

export function createPlayer(source, { loop }) {
  const audio = new Audio(Asset.fromModule(source).uri);
  audio.loop = loop;

  function stop() {
    audio.pause();
    audio.currentTime = 0;
  }

  // Safari unlocks each element by itself, the first time that it is played from a tap.
  function prepare() {
    if (!audio.paused) return;
    audio.muted = true;
    attempt(() => audio.play());
    stop();
    audio.muted = false;
  }

  function play(gain) {
    // Silence would duck nothing in a browser, and an iPhone's would play it at full volume.
    if (gain === 0) return;
    audio.volume = gain;
    if (audio.paused) attempt(() => audio.play());
  }

  return { prepare, play, stop };
}
