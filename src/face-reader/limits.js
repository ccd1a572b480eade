/** Every threshold of the face reader. A "face" as a unit is the forehead-to-chin length. */
export const LIMITS = {
  /** Side of the square view that the model is shown, in pixels. */
  viewPx: 384,
  /** Side of that view around the calibrated place, in faces. */
  viewFaces: 3,
  /** Most runs of the model to settle on one face. */
  passes: 4,
  /** A face that moved this much since the last run, in faces, is read again: the tracker trails. */
  settledFaces: 0.08,
  /** Most faces looked at in one picture. */
  faces: 3,

  /** How far the driver may be from the calibrated place, in faces. */
  awayFaces: 1,
  /** The driver's size, as a share of the calibrated one. */
  sizeShare: { least: 0.68, most: 1.7 },

  /** Eye height over width when shut, and when wide open. */
  shutRatio: 0.05,
  wideRatio: 0.4,
  /** An eye that looks this much narrower than the other is going behind the nose. */
  farEyeWidthShare: 0.7,
  /** Least face length at which shut eyes read as shut, in picture pixels. */
  smallestFacePx: 50,
  /** Least room between the eyes and the picture's edge at calibration, in faces. */
  roomRoundEyesFaces: 0.3,

  /**
   * Grey level (0-255) that the brightest parts of a usable view reach. In a dark cabin those parts
   * are the face, so this stays under what dark skin gives at dusk.
   */
  brightestLevel: 20,
  /** Grey levels that a readable face spans from shadow to highlight, over and above its grain. */
  faceSpanLevels: 8,
  grainWeight: 3,
  /** A dim face is brightened towards this level, by at most this factor. */
  targetLevel: 170,
  mostGain: 10,
  /** Eyes in a shadow get at most this many times the face's gain, or the rest would burn out. */
  shadedEyesGain: 2,

  /**
   * A dark lens leaves the skin under an eye below this share of the bare skin's level. Dark circles
   * reach about 0.7, which must stay clear of it even with `secondLensStrictness`.
   */
  lensShare: 0.55,
  /** A coloured lens moves this much of that skin's colour between red, green and blue. */
  lensTint: 0.1,
  /** Levels added to each of the three first, since a near-black patch has no colour to speak of. */
  tintFloorLevels: 3,
  /** A lens of any shade leaves an eye spanning less than this share of the bare skin's level. */
  blankEyeShare: 0.12,
  /** With one eye covered, the other must clear these limits by this factor. */
  secondLensStrictness: 1.2,

  /** Eyes whose opening is under this are plainly shut, and need only this share of each limit. */
  plainlyShut: { opening: 0.2, strictness: 0.75 },
};
