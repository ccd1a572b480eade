import { foldName } from './foldName.js';
import { addressReadings, townReadings } from './readings.js';

const MAX_MATCHES = 6;

/** Points are added to log10 of the population, so one point is worth ten times the people. */
const RANK = {
  wholeNamePoints: 1.5,
  // For each word of the text that the town accounts for.
  nameWordPoints: 3,
  areaWordPoints: 1,
  wholeLabelPoints: 100,
  nearPoints: 2.5,
  // Half of `nearPoints` is left at this distance.
  nearHalfKm: 300,
};

/** The last word may be unfinished. */
function isIn(area, { label, terms }) {
  const known = ` ${terms} ${label.includes('(') ? foldName(label) : ''} `;
  return area.every((word, index) =>
    known.includes(` ${word}${index < area.length - 1 ? ' ' : ''}`),
  );
}

function keepBest(best, candidate) {
  const others = best.filter(({ id }) => id !== candidate.id);
  const rival = best.find(({ id }) => id === candidate.id);
  return [...others, rival?.points > candidate.points ? rival : candidate]
    .sort((a, b) => b.points - a.points)
    .slice(0, MAX_MATCHES);
}

function rankTowns(towns, readings, { text, near }) {
  const mostNearPoints = near ? RANK.nearPoints : 0;
  let best = [];
  for (const { name, reach, area } of readings) {
    const range = towns.startingWith(name);
    const wordPoints =
      name.split(' ').length * RANK.nameWordPoints + area.length * RANK.areaWordPoints;
    for (let id = range.first; id < range[reach]; id += 1) {
      let points = towns.sizeOf(id) + wordPoints + (id < range.wholeEnd ? RANK.wholeNamePoints : 0);
      if (area.length > 0) {
        const town = towns.townOf(id);
        if (!isIn(area, town)) continue;
        if (town.label === text.trim()) points += RANK.wholeLabelPoints;
      }
      // One letter matches 15,000 towns, most too small to be worth measuring the way to.
      const pointsToBeat = best[MAX_MATCHES - 1]?.points ?? -Infinity;
      if (points + mostNearPoints <= pointsToBeat) continue;
      if (near) points += RANK.nearPoints / (1 + towns.kmFrom(near, id) / RANK.nearHalfKm);
      if (points > pointsToBeat) best = keepBest(best, { id, points });
    }
  }
  return best;
}

/** The towns that the text most likely means, best first: [{lat, lon, label}]. */
export function searchTowns(towns, text, near) {
  let best = rankTowns(towns, townReadings(text), { text, near });
  if (best.length === 0) best = rankTowns(towns, addressReadings(text), { text, near });
  return best.map(({ id }) => {
    const { lat, lon, label } = towns.townOf(id);
    return { lat, lon, label };
  });
}
