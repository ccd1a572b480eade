// What a map shows, whichever way it is drawn.
import { PLACE_ICONS } from '../../constants/categories.js';
import { locateOnRoute, pointFrom, toPoint, traceRoute } from '../../rules/geometry.js';

const VIEW = {
  aheadM: 30_000,
  // The view never closes in further than this around its first point.
  leastRadiusM: 500,
  // Straight pieces of this length pass for a great circle.
  traceStepM: 50_000,
};

/** In dp. The casing is a wider line under the route that lifts it off the ground. */
export const LINE_WIDTH = { route: 5, casing: 10 };

export function lineOf(routeLine) {
  return routeLine ? traceRoute(routeLine, { stepM: VIEW.traceStepM }) : [];
}

/** [{key, kind, point, icon}], the most important last, so that it is drawn on top. */
export function pinsOf({ routeLine, position, stops, target }) {
  const pin = (kind, point, category) => ({
    key: `${kind} ${point.id ?? ''}`,
    kind,
    point,
    icon: PLACE_ICONS[category],
  });
  return [
    routeLine && pin('start', toPoint(routeLine[0])),
    routeLine && pin('destination', toPoint(routeLine.at(-1)), 'destination'),
    ...(stops ?? [])
      .filter(({ id }) => id !== target?.id)
      .map((stop) => pin('stop', stop, stop.category)),
    target && pin('target', target, target.category),
    position && pin('car', position),
  ].filter(Boolean);
}

function subjectsOf({ routeLine, position, target, follow, progressM }) {
  if (!routeLine) return [position, target];
  if (!follow) return [...lineOf(routeLine), target];
  const car = position ?? toPoint(routeLine[0]);
  if (target) return [car, target];
  const fromM = locateOnRoute(routeLine, car, progressM).alongM;
  return [
    car,
    ...traceRoute(routeLine, { fromM, toM: fromM + VIEW.aheadM, stepM: VIEW.traceStepM }),
  ];
}

/** The points to keep in view; none if there is nothing to show. */
export function pointsInView(props) {
  const subjects = subjectsOf(props).filter(Boolean);
  if (subjects.length === 0) return subjects;
  const surroundings = [0, 90, 180, 270].map((deg) =>
    pointFrom(subjects[0], deg, VIEW.leastRadiusM),
  );
  return [...subjects, ...surroundings];
}

/** The target's name goes on its far side from the car, so that it hides neither car nor road. */
export function isNameBelow({ routeLine, position, target }) {
  const car = position ?? (routeLine && toPoint(routeLine[0]));
  return Boolean(car) && car.lat > target.lat;
}
