import { create } from 'zustand';
import { DEFAULT_PREFERENCES, preferencesFrom } from '../rules/preferences.js';
import { loadPreferences, savePreferences } from '../services/preferencesStorage.js';

/** `unsaved` holds the changes that the storage has refused so far. They apply all the same. */
export const usePreferences = create(() => ({
  preferences: DEFAULT_PREFERENCES,
  isLoaded: false,
  unsaved: null,
}));

export const currentPreferences = () => usePreferences.getState().preferences;

export async function restorePreferences() {
  usePreferences.setState({ preferences: await loadPreferences(), isLoaded: true });
}

export async function setPreferences(wanted) {
  const preferences = preferencesFrom(wanted, currentPreferences());
  const names = Object.keys({ ...usePreferences.getState().unsaved, ...wanted });
  const changes = Object.fromEntries(names.map((name) => [name, preferences[name]]));
  usePreferences.setState({ preferences });
  usePreferences.setState({ unsaved: (await savePreferences(changes)) ? null : changes });
}
