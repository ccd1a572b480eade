import { useCallback } from 'react';
import { Keyboard, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAnswer } from '../../hooks/useAnswer.js';
import { text } from '../../i18n/index.js';
import { geoService } from '../../services/geo/index.js';
import { chooseEnd, typeEnd } from '../../stores/journey.js';
import { useTrip } from '../../stores/trip.js';
import { Hint } from '../common/Hint.js';
import { PressableRow } from '../common/PressableRow.js';

function Suggestions({ answer, onChoose }) {
  if (!answer.ok) return <Hint isError>{text.journey.searchProblems[answer.problem]}</Hint>;
  if (answer.matches.length === 0) return <Hint isError>{text.journey.noMatch}</Hint>;
  return answer.matches.map((place) => (
    <PressableRow
      key={`${place.lat} ${place.lon} ${place.label}`}
      icon="map-marker-outline"
      title={place.label}
      onPress={() => onChoose(place)}
    />
  ));
}

/** One `end` of the journey, 'origin' or 'destination', with type-ahead ranked from `near`. */
export function PlaceField({ end, label, icon, placeholder, near = null }) {
  const typed = useTrip((trip) => trip[`${end}Text`]);
  const isSearching = useTrip((trip) => trip[end] === null) && typed.trim() !== '';
  const search = useCallback(
    async () => (isSearching ? geoService.suggest(typed, near) : null),
    [isSearching, typed, near],
  );
  const answer = useAnswer(search);

  function choose(place) {
    Keyboard.dismiss();
    chooseEnd(end, place);
  }

  async function chooseBest() {
    const best = (await search())?.matches?.[0];
    if (best) choose(best);
  }

  const clear = (
    <TextInput.Icon
      icon="close"
      aria-label={text.journey.clear(label)}
      onPress={() => typeEnd(end, '')}
    />
  );

  return (
    <View>
      <TextInput
        mode="outlined"
        label={typed === '' && placeholder ? `${label}: ${placeholder}` : label}
        aria-label={label}
        placeholder={text.journey.placeHint}
        value={typed}
        onChangeText={(value) => typeEnd(end, value)}
        onSubmitEditing={chooseBest}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        left={<TextInput.Icon icon={icon} aria-hidden focusable={false} forceTextInputFocus />}
        right={typed === '' ? null : clear}
      />
      {isSearching && answer && <Suggestions answer={answer} onChoose={choose} />}
    </View>
  );
}
