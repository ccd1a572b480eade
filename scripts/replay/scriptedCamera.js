import { SECOND } from '../../src/constants/time.js';
import { createScriptedFaceSource } from '../../src/services/face/scriptedFaceSource.js';

/** Gives the spans that cover a time, in file order. Times must be asked for in order. */
function sweepOver(spans) {
  const waiting = spans.map((span, order) => ({ ...span, order })).sort((a, b) => b.from - a.from);
  let open = [];
  return (second) => {
    while (waiting.at(-1)?.from <= second) open.push(waiting.pop());
    open = open.filter(({ to }) => to > second).sort((a, b) => a.order - b.order);
    return open;
  };
}

/** The FaceSource and calibration of a drive file's scripted camera. */
export function scriptedCamera(clock, { spans, captureMs, readMs, ...usual }) {
  const startedAt = clock.now();
  const spansAt = sweepOver(spans);

  function script(t) {
    const covering = spansAt((t - startedAt) / SECOND);
    const latest = (field) => covering.findLast((span) => field in span)?.[field] ?? usual[field];
    const eyes = latest('eyes');
    return {
      t,
      faceFound: covering.at(-1)?.face ?? true,
      leftEyeOpen: eyes,
      rightEyeOpen: eyes,
      headPitchDeg: latest('pitch'),
      captureMs,
      readMs,
    };
  }

  return {
    faceSource: createScriptedFaceSource(clock, script),
    calibration: { eyeBaseline: usual.eyes, restingPitchDeg: usual.pitch, place: null },
  };
}
