import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { attempt } from '../utils/attempt.js';

let holds = 0;

/** Keeps the screen on until the returned function is called. Each call is a hold of its own. */
export function keepScreenAwake() {
  holds += 1;
  const tag = `hold-${holds}`;
  const held = attempt(() => activateKeepAwakeAsync(tag));
  return () => {
    // A browser grants its lock late, and a release sent before that would leave it held.
    held.then(() => attempt(() => deactivateKeepAwake(tag)));
  };
}
