import { readdirSync, readFileSync } from 'node:fs';
import { text } from '../../src/i18n/index.js';

const source = readdirSync('src', { recursive: true })
  .filter((file) => file.endsWith('.js'))
  .map((file) => readFileSync(`src/${file}`, 'utf8'))
  .join('\n');

const sections = Object.keys(text).join('|');
const uses = [...source.matchAll(new RegExp(`\\btext\\.(${sections})(?:\\.(\\w+)|\\[)`, 'g'))];

test('every line that the app asks for exists', () => {
  const missing = uses.filter(([, section, key]) => key && text[section][key] === undefined);
  expect(missing.map(([use]) => use)).toEqual([]);
});

test('every line is asked for somewhere', () => {
  const isUsed = (section, key) =>
    uses.some((use) => use[1] === section && (use[2] ?? key) === key);
  const unused = Object.entries(text).flatMap(([section, lines]) =>
    Object.keys(lines)
      .filter((key) => !isUsed(section, key))
      .map((key) => `${section}.${key}`),
  );
  expect(unused).toEqual([]);
});
