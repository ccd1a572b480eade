import { CATEGORIES } from '../../constants/categories.js';
import { bearingBetween, distanceBetween, pointFrom } from '../../rules/geometry.js';
import { SAMPLE_TRIPS } from './sampleTrips.js';

/** The categories take turns along the trip, so each comes round every eight steps. */
const STEP_M = 1400;

// These lists repeat. Their lengths share no factor, so that neighbours differ.
const SIDE_OFFSETS_M = [300, -900, 1400, -200, 700, -1600, 450, -1100, 150];
const RATINGS = [4.3, null, 3.9, 4.6, 4.1, null, 4.8];
const SETTINGS = [
  'Riverside',
  'Hilltop',
  'Crossroads',
  'Meadow',
  'Old Mill',
  'Lakeside',
  'Orchard',
  'Valley',
  'Stone Bridge',
  'Woodland',
  'Village',
];
const KINDS = {
  food: ['Café', 'Bakery', 'Bistro'],
  culture: ['Museum', 'Gallery', 'Abbey'],
  leisure: ['Mini Golf', 'Bowling Alley', 'Swimming Pool'],
  nature: ['Park', 'Gardens', 'Nature Trail'],
  fuel: ['Fuel Station', 'Garage', 'Service Station'],
  atm: ['Cash Machine'],
  pharmacy: ['Pharmacy'],
  restArea: ['Rest Area', 'Picnic Area'],
};

const inTurn = (list, index) => list[index % list.length];

function layOut({ id, origin, destination }) {
  const bearingDeg = bearingBetween(origin, destination);
  const count = Math.floor(distanceBetween(origin, destination) / STEP_M) - 1;
  return Array.from({ length: count }, (_, index) => {
    const category = inTurn(CATEGORIES, index);
    const kind = inTurn(KINDS[category], Math.floor(index / CATEGORIES.length));
    const onLine = pointFrom(origin, bearingDeg, (index + 1) * STEP_M);
    const sideDeg = bearingBetween(onLine, destination) + 90;
    return {
      id: `${id}-${index}`,
      name: `${inTurn(SETTINGS, index)} ${kind}`,
      category,
      ...pointFrom(onLine, sideDeg, inTurn(SIDE_OFFSETS_M, index)),
      rating: inTurn(RATINGS, index),
      address: null,
    };
  });
}

/**
 * A sample trip's invented places of one category, or of all with null. They are laid out along
 * the trip's own direct line, so they stay put however the route bends.
 */
export function sampleSpots(sampleId, category) {
  return SAMPLE_TRIPS.filter(({ id }) => id === sampleId)
    .flatMap(layOut)
    .filter((spot) => category === null || spot.category === category);
}
