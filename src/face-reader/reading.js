import {
  apparentWidth,
  eyeOpening,
  EYES,
  isCutOff,
  isEyeInPicture,
  outline,
  pitchDeg,
} from './face.js';
import { bareEyes } from './lenses.js';
import { isFaceMurky, isViewDark } from './light.js';
import { LIMITS } from './limits.js';

function eyesInSight(picture, points) {
  const widest = Math.max(...EYES.map((eye) => apparentWidth(points, eye)));
  return EYES.filter(
    (eye) =>
      apparentWidth(points, eye) >= widest * LIMITS.farEyeWidthShare &&
      isEyeInPicture(points, eye, picture),
  );
}

/**
 * The model draws open eyes where it sees none, so shut ones are evidence that it does see. Without
 * this allowance, one borderline frame would end a closure while the dot stayed green.
 */
function strictnessFor(points, eyes) {
  const { opening, strictness } = LIMITS.plainlyShut;
  return eyes.every((eye) => eyeOpening(points, eye) < opening) ? strictness : 1;
}

/** Why no eye of this face could be trusted, whatever the model says of it. */
function faceProblem(view, face, strictness) {
  if (isViewDark(view, strictness) || isFaceMurky(view, face, strictness)) return 'tooDark';
  return face.size < LIMITS.smallestFacePx ? 'tooFar' : null;
}

/**
 * A FaceSample, less its time. `problem` says what the driver could change, and `place` is what to
 * send with later pictures to follow this face.
 */
export function readingOf(picture, { view, points }) {
  if (!points) return { faceFound: false, problem: isViewDark(view) ? 'tooDark' : null };

  const face = outline(points);
  const inSight = eyesInSight(picture, points);
  const strictness = strictnessFor(points, inSight);
  const blinding = faceProblem(view, face, strictness);
  const eyes = blinding ? [] : bareEyes(view, points, inSight, strictness);
  // An eye that is out of sight is given the other's opening.
  const [right = 0, left = right] = eyes.map((eye) => eyeOpening(points, eye));
  const cutOff = isCutOff(points, picture) ? 'cutOff' : null;
  return {
    faceFound: true,
    eyesReadable: eyes.length > 0,
    leftEyeOpen: left,
    rightEyeOpen: right,
    headPitchDeg: pitchDeg(points),
    place: { ...face, pictureWidth: picture.width },
    problem: blinding ?? cutOff ?? (eyes.length > 0 ? null : 'eyesHidden'),
  };
}
