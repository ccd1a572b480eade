import { PLACE_ICONS } from '../../constants/categories.js';
import { distance } from '../../i18n/format.js';
import { text } from '../../i18n/index.js';

/** A place as a row: how far ahead it is, its detour, and its rating or else its kind. */
export function placeLine(place, progressM) {
  const { name, category, distanceAlongRouteM, detourMin, rating } = place;
  const facts = [
    distance(Math.max(0, distanceAlongRouteM - progressM)),
    text.stops.detour(detourMin),
    rating ? text.stops.rating(rating) : text.categories[category],
  ];
  return { icon: PLACE_ICONS[category], title: name, detail: facts.join(' · ') };
}
