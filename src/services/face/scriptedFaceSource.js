import { wait } from '../../utils/wait.js';

/**
 * A FaceSource with no camera. `script` gives the FaceSample for a frame asked for at a time; it
 * arrives `captureMs + readMs` after its own `t`.
 */
export const createScriptedFaceSource = (clock, script) => ({
  follow() {},
  async look() {
    const sample = script(clock.now());
    await wait(clock, sample.t + (sample.captureMs ?? 0) + (sample.readMs ?? 0) - clock.now());
    return sample;
  },
});

/** A script that plays a list of FaceSamples, with no frames between them, and then no face. */
export const listScript = (samples) => (askedAt) =>
  samples.find(({ t }) => t >= askedAt) ?? { t: askedAt, faceFound: false };
