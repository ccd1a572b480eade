/** The eight stop categories, in the order the chips show them. */
export const CATEGORIES = [
  'food',
  'culture',
  'leisure',
  'nature',
  'fuel',
  'atm',
  'pharmacy',
  'restArea',
];

/** Material Community icon for each category, and for the stops that have none. */
export const PLACE_ICONS = {
  food: 'silverware-fork-knife',
  culture: 'bank',
  leisure: 'ferris-wheel',
  nature: 'pine-tree',
  fuel: 'gas-station',
  atm: 'cash',
  pharmacy: 'pill',
  restArea: 'parking',
  town: 'home-city',
  destination: 'flag-checkered',
};
