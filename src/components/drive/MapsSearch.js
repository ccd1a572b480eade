import { useState } from 'react';
import { PLACE_ICONS } from '../../constants/categories.js';
import { text } from '../../i18n/index.js';
import { searchInMapsApp } from '../../services/mapsApp.js';
import { usePreferences } from '../../stores/preferences.js';
import { Hint } from '../common/Hint.js';
import { Panel } from '../common/Panel.js';
import { PressableRow } from '../common/PressableRow.js';

/** Hands one of the driver's categories to the phone's maps app. */
export function MapsSearch() {
  const categories = usePreferences((store) => store.preferences.categories);
  const [hasFailed, setFailed] = useState(false);
  const search = async (category) =>
    setFailed(!(await searchInMapsApp(text.rest.searchWords[category])));

  return (
    <Panel title={text.rest.searchInMaps}>
      {categories.map((category) => (
        <PressableRow
          key={category}
          icon={PLACE_ICONS[category]}
          title={text.categories[category]}
          onPress={() => search(category)}
        />
      ))}
      {hasFailed && <Hint isError>{text.rest.noMapsApp}</Hint>}
    </Panel>
  );
}
