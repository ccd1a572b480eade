// A reading is one way to take typed text: {name, reach, area}. `name` is folded, `reach` is the
// range of `startingWith` that it may match, and `area` is the words that say where the town is.
import { foldName, plainWords, spellOut } from './foldName.js';
import { LISTED_NAMES } from './otherNames.js';

/** In an address, a shorter word is more likely a state's code or an article than a town. */
const MIN_ADDRESS_NAME_LETTERS = 3;

function withListedName(reading) {
  const name = LISTED_NAMES.get(reading.name);
  return name ? [reading, { ...reading, name, reach: 'wholeEnd' }] : [reading];
}

function nameThenArea(words) {
  return words.map((_, index) => ({
    name: words.slice(0, index + 1).join(' '),
    reach: 'wordsEnd',
    area: words.slice(index + 1),
  }));
}

/** The text as a town's name, perhaps unfinished, perhaps followed by its region or country. */
export function townReadings(text) {
  const typed = plainWords(text);
  const words = typed.map(spellOut);
  // A last "st" may be "Saint", or the start of "Stuttgart".
  const names = new Set([words, [...words.slice(0, -1), typed.at(-1)]].map((all) => all.join(' ')));
  const unfinished = [...names].filter(Boolean).map((name) => ({ name, reach: 'end', area: [] }));
  return [...unfinished, ...nameThenArea(words).slice(0, -1)].flatMap(withListedName);
}

const wordsWithoutNumbers = (text) =>
  foldName(text)
    .split(' ')
    .filter((word) => !/\d/.test(word));

/** The text as an address that ends in a town, or has a town between two commas. */
export function addressReadings(text) {
  const words = wordsWithoutNumbers(text);
  const endings = words.flatMap((_, index) => nameThenArea(words.slice(index)));
  const parts = text.split(',').map((part) => ({
    name: wordsWithoutNumbers(part).join(' '),
    reach: 'wholeEnd',
    area: [],
  }));
  return [...endings, ...parts]
    .filter(({ name }) => name.length >= MIN_ADDRESS_NAME_LETTERS)
    .flatMap(withListedName);
}
