import deburr from 'lodash/deburr.js';

const SHORT_FORMS = new Map([
  ['st', 'saint'],
  ['sankt', 'saint'],
  ['ste', 'sainte'],
  ['mt', 'mount'],
  ['ft', 'fort'],
]);

/** The words of a name, without case, accents or punctuation. */
export function plainWords(text) {
  const apostrophes = /['`´‘’ʻʼ]/g;
  const dottedInitials = /\b([a-z])\./g;
  const elisions = /\b([dl]) (?=[aeiouyh])/g;
  return deburr(text.replace(apostrophes, '').normalize('NFKD'))
    .toLowerCase()
    .replace(dottedInitials, '$1')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(elisions, '$1')
    .split(' ')
    .filter(Boolean);
}

export function spellOut(word) {
  return SHORT_FORMS.get(word) ?? word;
}

/** One spelling for the many ways to type a name. The town list is sorted by it. */
export function foldName(text) {
  return plainWords(text).map(spellOut).join(' ');
}
