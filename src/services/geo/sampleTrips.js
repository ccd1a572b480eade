/** Trips between real towns that carry invented places, for trying the stops out. */
export const SAMPLE_TRIPS = [
  {
    id: 'paris-poitiers',
    origin: { lat: 48.85341, lon: 2.3488, label: 'Paris, France' },
    destination: { lat: 46.58261, lon: 0.34348, label: 'Poitiers, France' },
  },
  {
    id: 'orleans-chartres',
    origin: { lat: 47.90289, lon: 1.90389, label: 'Orléans, France' },
    destination: { lat: 48.44685, lon: 1.48925, label: 'Chartres, France' },
  },
];
