import { useEffect } from 'react';
import { useTrip } from '../stores/trip.js';

/** For the screens that show guidance, since "Nearest stop" can be pressed over any other. */
export function useFrontOnGuidance(navigation) {
  useEffect(
    () =>
      useTrip.subscribe(({ timesGuided }, before) => {
        if (timesGuided > before.timesGuided && !navigation.isFocused()) navigation.popToTop();
      }),
    [navigation],
  );
}
