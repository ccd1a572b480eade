// A spot is a Place before it is measured against a route: no distance along it, and no detour.
import { passesBy, traceRoute } from '../../rules/geometry.js';

const CORRIDOR = {
  halfWidthM: 2000,
  detourKmh: 50,
  // Towns are gathered in circles this far apart along the line.
  probeStepM: 4000,
};

/** The real towns that may lie in the corridor between `fromM` and `toM`, as spots. */
export function townSpots(towns, routeLine, { fromM, toM }) {
  const stepM = CORRIDOR.probeStepM;
  const ids = traceRoute(routeLine, { fromM, toM, stepM }).flatMap((probe) =>
    towns.idsAround(probe, CORRIDOR.halfWidthM + stepM / 2),
  );
  return [...new Set(ids)].map((id) => {
    const { name, area, lat, lon } = towns.townOf(id);
    return { id: `town-${id}`, name, category: 'town', lat, lon, rating: null, address: area };
  });
}

/**
 * The spots in the corridor between `fromM` and `toM`, as Places in the order they are reached.
 * A spot that the line passes twice is listed once for each pass.
 */
export function placesAlong(routeLine, spots, { fromM, toM }) {
  return spots
    .flatMap((spot) =>
      passesBy(routeLine, spot)
        .filter(
          ({ alongM, offM }) => offM <= CORRIDOR.halfWidthM && alongM >= fromM && alongM <= toM,
        )
        .map(({ alongM, offM }) => ({
          ...spot,
          distanceAlongRouteM: alongM,
          detourMin: ((2 * offM) / 1000 / CORRIDOR.detourKmh) * 60,
        })),
    )
    .sort((a, b) => a.distanceAlongRouteM - b.distanceAlongRouteM);
}
