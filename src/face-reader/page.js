// The reader page's entry. It runs in a WebView on phones and an iframe on the web, keeps no
// picture, and is driven by messages alone, since a hidden page's timers may be throttled.
//
// In:  {id, picture: JPEG data URL, place}
// Out: {kind: 'ready'}, {kind: 'reading', id, reading} or {kind: 'broken', cause}
import { createFaceFinder } from './faceFinder.js';
import { loadModel } from './model.js';
import { readingOf } from './reading.js';

function tell(message) {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, '*');
}

const giveUp = (error) => tell({ kind: 'broken', cause: String(error?.message ?? error) });

async function decode(dataUrl) {
  const response = await fetch(dataUrl);
  return createImageBitmap(await response.blob());
}

async function start() {
  const findFace = createFaceFinder(await loadModel());

  async function answer({ id, picture, place }) {
    // A picture that does not decode is the camera's fault, and no reason to reload the model.
    const bitmap = await decode(picture).catch(() => null);
    const reading = bitmap ? readingOf(bitmap, await findFace(bitmap, place)) : null;
    bitmap?.close();
    tell({ kind: 'reading', id, reading });
  }

  let queue = Promise.resolve();
  // Android's WebView sends its messages to the document, where only a capturing listener hears them.
  const listen = ({ data }) => {
    queue = queue.then(() => answer(JSON.parse(data))).catch(giveUp);
  };
  window.addEventListener('message', listen, { capture: true });

  // The first run compiles the model's shaders; no driver's frame should wait for that.
  await findFace(document.createElement('canvas'), null);
  tell({ kind: 'ready' });
}

window.addEventListener('unhandledrejection', ({ reason }) => giveUp(reason));
start();
