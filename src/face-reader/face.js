// What the landmarks say about a face. Points are {x, y, z} in picture pixels, z pointing away.
import { mean } from 'simple-statistics';
import { clamp } from '../utils/clamp.js';
import { LIMITS } from './limits.js';

const FOREHEAD = 10;
const CHIN = 152;
const MOUTH = 14;
const TEMPLES = [234, 454];

/**
 * Landmark numbers for the driver's own right and left eye. A lens covers the skin at `under`, and
 * leaves the forehead `above` it and the nose and cheek `below` it bare.
 */
export const EYES = [
  {
    corners: [33, 133],
    upperLid: [160, 159, 158],
    lowerLid: [144, 145, 153],
    under: 119,
    above: [108, 9],
    below: [5, 207],
  },
  {
    corners: [263, 362],
    upperLid: [387, 386, 385],
    lowerLid: [373, 374, 380],
    under: 348,
    above: [337, 9],
    below: [5, 427],
  },
];

const flatDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y, a.z - b.z);

export const centreOf = (points) => ({
  x: mean(points.map(({ x }) => x)),
  y: mean(points.map(({ y }) => y)),
});

/** Centre and forehead-to-chin length. The length counts depth, so a nod does not shrink it. */
export const outline = (points) => ({
  ...centreOf([FOREHEAD, CHIN, ...TEMPLES].map((index) => points[index])),
  size: distance(points[FOREHEAD], points[CHIN]),
});

/** Chin up is positive. */
export function pitchDeg(points) {
  const [top, bottom] = [points[FOREHEAD], points[CHIN]];
  return (Math.atan2(top.z - bottom.z, flatDistance(top, bottom)) * 180) / Math.PI;
}

export const cornersOf = (points, eye) => eye.corners.map((index) => points[index]);

/** How wide an eye looks from the camera. */
export const apparentWidth = (points, eye) => flatDistance(...cornersOf(points, eye));

/** 0 for a shut eye, 1 for a wide one. Its width counts depth, so a turned head does not open it. */
export function eyeOpening(points, eye) {
  const heights = eye.upperLid.map((upper, i) =>
    flatDistance(points[upper], points[eye.lowerLid[i]]),
  );
  const ratio = mean(heights) / distance(...cornersOf(points, eye));
  return clamp((ratio - LIMITS.shutRatio) / (LIMITS.wideRatio - LIMITS.shutRatio), 0, 1);
}

const isInside = ({ x, y }, { width, height }) => x >= 0 && y >= 0 && x <= width && y <= height;

export const isEyeInPicture = (points, eye, picture) =>
  cornersOf(points, eye).every((corner) => isInside(corner, picture));

/** Whether the picture's edge hides the mouth, or leaves the eyes no room for a nod or a lean. */
export function isCutOff(points, picture) {
  const eyes = centreOf(EYES.flatMap((eye) => cornersOf(points, eye)));
  const room = Math.min(eyes.x, eyes.y, picture.width - eyes.x, picture.height - eyes.y);
  const isCramped = room < outline(points).size * LIMITS.roomRoundEyesFaces;
  return isCramped || !isInside(points[MOUTH], picture);
}
