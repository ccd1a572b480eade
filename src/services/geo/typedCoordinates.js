const LIMIT_DEG = { lat: 90, lon: 180 };
const SHOWN_DECIMALS = 5;

const ANGLE = String.raw`([+-]?\d+(?:[.,]\d+)?) ?°? ?([NSEW])?`;
const PAIR = new RegExp(String.raw`^\(? ?${ANGLE}(?: ?[,;/] ?| |(?=[+-]))${ANGLE} ?\)?$`);

function readAngle(digits, side) {
  const degrees = Number(digits.replace(',', '.'));
  return side === 'S' || side === 'W' ? -Math.abs(degrees) : degrees;
}

const shown = (degrees) => Number(degrees.toFixed(SHOWN_DECIMALS));

/** Decimal degrees as a `suggest` result, or null if the text is not a pair of coordinates. */
export function readCoordinates(text) {
  const tidy = text.toUpperCase().replace(/[−–]/g, '-').replace(/\s+/g, ' ').trim();
  const parts = PAIR.exec(tidy.replace(/([NSEW])(?=\d)/, '$1 '));
  if (!parts) return null;

  const [, first, firstSide, second, secondSide] = parts;
  const angles = [readAngle(first, firstSide), readAngle(second, secondSide)];
  const lonFirst = /[EW]/.test(firstSide ?? '') || /[NS]/.test(secondSide ?? '');
  const latFirst = /[NS]/.test(firstSide ?? '') || /[EW]/.test(secondSide ?? '');
  const [lat, lon] = lonFirst ? angles.reverse() : angles;
  if ((lonFirst && latFirst) || Math.abs(lat) > LIMIT_DEG.lat || Math.abs(lon) > LIMIT_DEG.lon) {
    return { ok: false, problem: 'badCoordinates' };
  }
  return { ok: true, matches: [{ lat, lon, label: `${shown(lat)}, ${shown(lon)}` }] };
}
