import { Platform } from 'react-native';
import { getVolume, setVolume } from 'react-native-volume-manager';
import { attempt } from '../../utils/attempt.js';

const AUDIBLE = 0.6;
// Android rounds down to a whole step, so a level read back as 0.1333 would return one step lower.
const NUDGE = Platform.OS === 'android' ? 0.001 : 0;

let isWanted = false;
let driversLevel = null;

// Without `showUI`, iOS hides the system's volume display for as long as the app runs.
const setLevel = (level) => attempt(() => setVolume(level + NUDGE, { showUI: true }));

export async function raiseMediaVolume() {
  isWanted = true;
  const { volume } = await attempt(getVolume, { volume: AUDIBLE });
  if (!isWanted || driversLevel !== null || volume >= AUDIBLE) return;
  driversLevel = volume;
  setLevel(AUDIBLE);
}

export function restoreMediaVolume() {
  isWanted = false;
  if (driversLevel !== null) setLevel(driversLevel);
  driversLevel = null;
}
