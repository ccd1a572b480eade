import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import sortedIndex from 'lodash/sortedIndex.js';

/** How the packer and this reader lay a town out. A town's id is its place in name order. */
export const PACKING = {
  rowBreak: '\n',
  fieldBreak: '\t',
  // A town's size is one character: log10 of its population in tenths, counted from this code.
  sizeBase: 40,
  sizeSteps: 10,
};

const LAST_CHARACTER = '\uffff';

const rounded = (degrees) => Math.round(degrees * 1e5) / 1e5;

function bufferOf(base64) {
  const text = atob(base64);
  const { length } = text;
  const bytes = new Uint8Array(length);
  for (let index = 0; index < length; index += 1) bytes[index] = text.charCodeAt(index);
  return bytes.buffer;
}

/** Reads the packed list in place: a town becomes an object only when it is asked for. */
export function openTownList(packed) {
  const keys = packed.keys.split(PACKING.rowBreak);
  const rows = packed.rows.split(PACKING.rowBreak);
  const regions = packed.regions.split(PACKING.rowBreak);
  const tree = KDBush.from(bufferOf(packed.tree));
  const { ids, coords } = tree;
  const slots = new Uint32Array(ids.length);
  for (let slot = 0; slot < ids.length; slot += 1) slots[ids[slot]] = slot * 2;

  return {
    /**
     * Ids from `first` up to `end` start with the prefix. Up to `wordsEnd` they do so in whole
     * words, and up to `wholeEnd` the prefix is the whole name.
     */
    startingWith: (prefix) => ({
      first: sortedIndex(keys, prefix),
      wholeEnd: sortedIndex(keys, `${prefix} `),
      wordsEnd: sortedIndex(keys, `${prefix} ${LAST_CHARACTER}`),
      end: sortedIndex(keys, prefix + LAST_CHARACTER),
    }),

    idsAround: ({ lat, lon }, radiusM) => around(tree, lon, lat, Infinity, radiusM / 1000),

    /** log10 of the population. */
    sizeOf: (id) => (packed.sizes.charCodeAt(id) - PACKING.sizeBase) / PACKING.sizeSteps,

    kmFrom: ({ lat, lon }, id) => distance(lon, lat, coords[slots[id]], coords[slots[id] + 1]),

    /** `area` is where the town is, for display; `terms` are the folded words that may say so. */
    townOf(id) {
      const [name, regionId, landmark] = rows[id].split(PACKING.fieldBreak);
      const [area, terms] = regions[Number(regionId)].split(PACKING.fieldBreak);
      return {
        name,
        area,
        terms,
        label: `${landmark ? `${name} (near ${landmark})` : name}, ${area}`,
        lat: rounded(coords[slots[id] + 1]),
        lon: rounded(coords[slots[id]]),
      };
    },
  };
}
