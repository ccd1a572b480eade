import { median } from 'simple-statistics';
import { SECOND } from '../../constants/time.js';
import { judgeCalibration, problemIn } from '../../rules/camera/calibration.js';
import { hasReadableEyes, meanEyeOpening } from '../../rules/camera/watch.js';
import { CALIBRATION, SAMPLING } from '../../rules/thresholds.js';
import { wait } from '../../utils/wait.js';

/** How long a broken camera or reader is given to mend itself. */
const GIVE_UP_MS = 3 * SECOND;

function speedOf(samples) {
  const timed = samples.filter(({ fault }) => !fault);
  const middle = (key) => Math.round(median(timed.map((sample) => sample[key])));
  return { captureMs: middle('captureMs'), readMs: middle('readMs') };
}

/**
 * Finds the driver's face, then measures it. Each frame reports {stage, progress, eyeOpening,
 * problem}. Resolves to {ok, calibration, speed}, to {ok: false, problem}, or, once `signal` is
 * aborted, to null. With `isMonitorWaiting` it gives up on a face that it cannot soon find.
 */
export async function calibrate({ clock, faceSource, onProgress, signal, isMonitorWaiting }) {
  let streak = 0;
  let measured = [];
  let workedAt = clock.now();
  const findBy = isMonitorWaiting ? clock.now() + CALIBRATION.findMs : Infinity;

  while (!signal.aborted) {
    const isFinding = streak < CALIBRATION.detectFrames;
    // Until the face is settled on, every frame looks for the most prominent one.
    if (isFinding) faceSource.follow(null);
    const sample = await faceSource.look();
    if (signal.aborted) break;

    if (!sample.fault || sample.fault === 'starting') workedAt = sample.t;
    if (sample.t - workedAt > GIVE_UP_MS) return { ok: false, problem: `${sample.fault}Failed` };
    if (isFinding && !sample.faceFound && sample.t > findBy) {
      return { ok: false, problem: problemIn(sample) };
    }
    // A camera that restarts, as after a visit to another app, starts the measuring again.
    if (sample.fault === 'starting') [streak, measured] = [0, []];
    else if (isFinding) streak = sample.faceFound ? streak + 1 : 0;
    else measured.push(sample);

    const progress = (sample.t - (measured[0]?.t ?? sample.t)) / CALIBRATION.lengthMs;
    if (progress >= 1) {
      const verdict = judgeCalibration(measured);
      return verdict.ok ? { ...verdict, speed: speedOf(measured) } : verdict;
    }
    const seen = streak < CALIBRATION.detectFrames ? 'finding' : 'measuring';
    onProgress({
      stage: sample.fault ? 'starting' : seen,
      progress,
      eyeOpening: hasReadableEyes(sample) ? meanEyeOpening(sample) : null,
      problem: sample.fault ? null : problemIn(sample),
    });
    await wait(clock, sample.t + SAMPLING.extraFrameMs - clock.now());
  }
  return null;
}
