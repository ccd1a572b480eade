import { SECOND } from '../../src/constants/time.js';
import { calibrationFrom } from '../../src/rules/camera/calibration.js';
import { SAMPLING } from '../../src/rules/thresholds.js';
import { createCameraFaceSource } from '../../src/services/face/cameraFaceSource.js';
import { wait } from '../../src/utils/wait.js';
import { FILM_FPS, filmFrames } from '../lib/film.js';

/** Stands in for a calibration that saw no eyes, which the app itself would have refused. */
const TYPICAL_FACE = { eyeBaseline: 0.6, restingPitchDeg: 0, place: null };

async function calibrateOn(reader, pictureAt, [from, to]) {
  const faces = [];
  for (let ms = from * SECOND; ms < to * SECOND; ms += SAMPLING.extraFrameMs) {
    const { reading } = await reader.read(pictureAt(ms), faces[0]?.place ?? null);
    if (reading.faceFound) faces.push(reading);
  }
  const readable = faces.filter(({ eyesReadable }) => eyesReadable);
  if (readable.length > 0) return calibrationFrom(readable);
  const { eyeBaseline } = TYPICAL_FACE;
  return faces.length > 0 ? { ...calibrationFrom(faces), eyeBaseline } : TYPICAL_FACE;
}

function framesOf(clip) {
  try {
    return filmFrames(clip);
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'ffmpeg is not installed' : error.stderr;
    throw new Error(`camera.clip: ${String(cause ?? error.message).trim()}`, { cause: error });
  }
}

/** The FaceSource and calibration of a drive file's filmed camera. */
export async function filmedCamera(clock, { clip, calibrate, captureMs, readMs }, reader) {
  const startedAt = clock.now();
  const frames = framesOf(clip);
  // Past its end, the film is a frozen camera.
  const pictureAt = (ms) => frames[Math.floor((ms * FILM_FPS) / SECOND)] ?? frames.at(-1);
  const calibration = await calibrateOn(reader, pictureAt, calibrate);

  const faceSource = createCameraFaceSource({
    clock,
    camera: {
      async capture() {
        const picture = pictureAt(clock.now() - startedAt);
        await wait(clock, captureMs);
        return { ok: true, picture };
      },
      judge() {},
    },
    reader: {
      async read(...request) {
        const answer = await clock.hold(reader.read(...request));
        await wait(clock, readMs);
        return answer;
      },
    },
  });
  faceSource.follow(calibration.place);
  return { faceSource, calibration };
}
