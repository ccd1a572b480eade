/** A live camera never gives the same picture twice this far apart: its grain alone differs. */
const FROZEN_MS = 400;

function checksum(picture) {
  let sum = 0;
  for (let i = 0; i < picture.length; i += 16) sum = (sum * 31 + picture.charCodeAt(i)) | 0;
  return sum;
}

/**
 * The FaceSource of a real camera: a still, then the reader page, then a FaceSample.
 *
 * `look()` never rejects. A frame that could not be had shows no face, and its `fault` is
 * 'starting', 'camera' or 'reader'. `follow(place)` says which face is the driver's.
 */
export function createCameraFaceSource({ clock, camera, reader }) {
  let place = null;
  /** The last picture's fingerprint, and when it first came. */
  let last = {};
  let queue = Promise.resolve();

  function isFrozen(picture, t) {
    // Enough to tell two pictures apart, without keeping either.
    const fingerprint = `${picture.length}:${checksum(picture)}`;
    if (fingerprint !== last.fingerprint) last = { fingerprint, since: t };
    return t - last.since >= FROZEN_MS;
  }

  async function takeFrame(options) {
    const t = clock.now();
    const failed = (fault) => ({ t, faceFound: false, fault });

    const still = await camera.capture();
    if (!still.ok) return failed(still.problem);
    const capturedAt = clock.now();
    const answer = await reader.read(still.picture, place, options);
    if (!answer.ok) return failed(answer.problem);

    const { reading } = answer;
    // A covered lens can give one flat black picture for ever, and no restart would help it.
    const isCovered = !reading?.faceFound && reading?.problem === 'tooDark';
    const isSound = reading !== null && (!isFrozen(still.picture, t) || isCovered);
    camera.judge(isSound);
    if (!isSound) return failed('camera');

    // The reader looks for the driver afresh when there is no place, or the phone has been turned.
    if (reading.faceFound && reading.place.pictureWidth !== place?.pictureWidth) {
      place = reading.place;
    }
    return { ...reading, t, captureMs: capturedAt - t, readMs: clock.now() - capturedAt };
  }

  return {
    follow(driversPlace) {
      place = driversPlace;
    },
    // Only one capture may run at a time, whoever asks.
    look: (options) => (queue = queue.then(() => takeFrame(options))),
  };
}
