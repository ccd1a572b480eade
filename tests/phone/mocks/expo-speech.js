const LINE_MS = 2000;

let unfinished = [];

export const voice = {
  /** Every line asked for, as `{ text, language, volume }`. */
  said: [],
  /** A broken engine never reports the end of a line. */
  isStuck: false,
};

export function speak(text, { language, volume, onDone, onStopped }) {
  voice.said.push({ text, language, volume });
  if (voice.isStuck) return;
  const timer = setTimeout(() => {
    unfinished.shift();
    onDone?.();
  }, LINE_MS);
  unfinished.push({ timer, onStopped });
}

export async function stop() {
  for (const { timer, onStopped } of unfinished) {
    clearTimeout(timer);
    // The event comes from the native side, after the caller has moved on.
    Promise.resolve().then(onStopped);
  }
  unfinished = [];
}

export const isSpeakingAsync = async () => unfinished.length > 0;
