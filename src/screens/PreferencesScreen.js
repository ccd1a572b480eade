import { useState } from 'react';
import { Action } from '../components/common/Action.js';
import { Choices } from '../components/common/Choices.js';
import { Hint } from '../components/common/Hint.js';
import { Panel } from '../components/common/Panel.js';
import { Column } from '../components/common/Screen.js';
import { UnsavedNote } from '../components/common/UnsavedNote.js';
import { SetupStep } from '../components/setup/SetupStep.js';
import { CATEGORIES, PLACE_ICONS } from '../constants/categories.js';
import { text } from '../i18n/index.js';
import { setPreferences, usePreferences } from '../stores/preferences.js';

export function PreferencesScreen({ navigation }) {
  const chosen = usePreferences((store) => store.preferences.categories);
  const [wasRefused, setRefused] = useState(false);

  function toggle(category) {
    const others = chosen.filter((each) => each !== category);
    const categories = chosen.includes(category) ? others : [...chosen, category];
    setRefused(categories.length === 0);
    if (categories.length > 0) setPreferences({ categories });
  }

  const next = <Action label={text.app.next} onPress={() => navigation.navigate('Sleep')} />;
  return (
    <SetupStep step={2} title={text.preferences.title} footer={next}>
      <Column>
        <UnsavedNote />
        <Panel title={text.preferences.question}>
          <Hint>{text.preferences.hint}</Hint>
          <Choices
            label={text.preferences.question}
            options={CATEGORIES}
            labels={text.categories}
            icons={PLACE_ICONS}
            chosen={chosen}
            onPress={toggle}
          />
          {wasRefused && <Hint isError>{text.preferences.needOne}</Hint>}
        </Panel>
      </Column>
    </SetupStep>
  );
}
