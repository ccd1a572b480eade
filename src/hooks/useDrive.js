import { useShallow } from 'zustand/react/shallow';
import { useTrip } from '../stores/trip.js';

/**
 * What `select(drive, trip)` picks, or null with no drive. The drive changes with every frame, so
 * a component picks only what it shows, and renders only when one of those fields changes.
 */
export const useDrive = (select) =>
  useTrip(useShallow((trip) => (trip.drive ? select(trip.drive, trip) : null)));
