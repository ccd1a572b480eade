/* global FaceMesh */

const LOAD_OPTIONS = {
  maxNumFaces: 1,
  // Without the refined eye contours, shut eyes read as open.
  refineLandmarks: true,
  useCpuInference: true,
  // Crashes together with refinement.
  enableFaceGeometry: false,
};

/** The page holds each of the model's files as base64, in an element named after it. */
async function unpackFiles() {
  const entries = [...document.querySelectorAll('script[data-file]')].map(async (element) => {
    const { file, mime } = element.dataset;
    const response = await fetch(`data:${mime};base64,${element.textContent}`);
    element.remove();
    return [file, URL.createObjectURL(await response.blob())];
  });
  return Object.fromEntries(await Promise.all(entries));
}

/**
 * The model keeps its canvas to itself, and answers "no face" for ever once that canvas has lost
 * its context. Watching which contexts get made is the only way to notice.
 */
function watchGraphics() {
  const contexts = [];
  const { getContext } = HTMLCanvasElement.prototype;
  HTMLCanvasElement.prototype.getContext = function watched(kind, ...options) {
    const context = getContext.call(this, kind, ...options);
    if (context && kind.startsWith('webgl')) contexts.push(context);
    return context;
  };
  // The model reports missing WebGL through alert(), which would block the page.
  window.alert = (message) => {
    throw new Error(message);
  };
  return () => contexts.some((context) => context.isContextLost());
}

/** Resolves to a function from a canvas to one face's landmarks (0-1 across it), or null. */
export async function loadModel() {
  const isGraphicsLost = watchGraphics();
  const files = await unpackFiles();
  const mesh = new FaceMesh({ locateFile: (name) => files[name] });
  let landmarks = null;
  mesh.setOptions(LOAD_OPTIONS);
  mesh.onResults(({ image, multiFaceLandmarks }) => {
    landmarks = multiFaceLandmarks?.[0] ?? null;
    image.close?.();
  });
  await mesh.initialize();

  return async function findLandmarks(canvas) {
    landmarks = null;
    await mesh.send({ image: canvas });
    if (isGraphicsLost()) throw new Error('The WebGL context is lost');
    return landmarks;
  };
}
