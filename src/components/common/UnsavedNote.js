import { text } from '../../i18n/index.js';
import { setPreferences, usePreferences } from '../../stores/preferences.js';
import { Action } from './Action.js';
import { Callout } from './Callout.js';

export function UnsavedNote() {
  const hasUnsaved = usePreferences((store) => store.unsaved !== null);
  if (!hasUnsaved) return null;
  return (
    <Callout tone="warn" message={text.app.unsaved}>
      <Action mode="text" label={text.app.retry} onPress={() => setPreferences({})} />
    </Callout>
  );
}
