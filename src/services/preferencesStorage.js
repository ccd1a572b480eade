// The only thing that the app stores. Its format is in docs/privacy.md.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '../constants/time.js';
import { preferencesFrom } from '../rules/preferences.js';
import { attempt, attemptWithin } from '../utils/attempt.js';

const KEY = 'preferences';
const FORMAT_VERSION = 1;
const PATIENCE_MS = 2 * SECOND;

let saving = Promise.resolve();

/** Rejects if the storage fails. Text that is not JSON holds nothing to keep. */
async function read() {
  const json = await AsyncStorage.getItem(KEY);
  return preferencesFrom(await attempt(() => JSON.parse(json).preferences));
}

// What is stored is read again first, so that a failed load never costs the other fields.
async function write(changes) {
  const preferences = { ...(await read()), ...changes };
  await AsyncStorage.setItem(KEY, JSON.stringify({ version: FORMAT_VERSION, preferences }));
  return true;
}

/** The stored preferences, or the defaults if the storage fails or stalls. */
export const loadPreferences = () => attemptWithin(PATIENCE_MS, read, preferencesFrom(null));

/** Resolves to whether the changes were stored. */
export const savePreferences = (changes) =>
  (saving = saving.then(() => attemptWithin(PATIENCE_MS, () => write(changes), false)));
