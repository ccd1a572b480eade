// The square part of a picture that the model is shown. Positions going in and out are picture
// pixels, and a `box` is {x, y, size} about its centre.
import { clamp } from '../utils/clamp.js';
import { LIMITS } from './limits.js';

const PX = LIMITS.viewPx;

/** Samples along each side of a measured box. */
const GRID = 24;

const canvas = Object.assign(document.createElement('canvas'), { width: PX, height: PX });
const pen = canvas.getContext('2d', { willReadFrequently: true, alpha: false });

export function drawView(picture, { x, y, size }) {
  const [left, top, scale] = [x - size / 2, y - size / 2, PX / size];
  pen.setTransform(scale, 0, 0, scale, -left * scale, -top * scale);
  pen.fillRect(left, top, size, size);
  pen.drawImage(picture, 0, 0);
  const original = pen.getImageData(0, 0, PX, PX).data;
  const hidden = [];

  function levelAt(px, py) {
    const column = clamp(Math.round((clamp(px, 1, picture.width - 2) - left) * scale), 0, PX - 1);
    const row = clamp(Math.round((clamp(py, 1, picture.height - 2) - top) * scale), 0, PX - 1);
    const at = (row * PX + column) * 4;
    return 0.3 * original[at] + 0.59 * original[at + 1] + 0.11 * original[at + 2];
  }

  const paintOver = (box) =>
    pen.fillRect(box.x - box.size / 2, box.y - box.size / 2, box.size, box.size);

  return {
    canvas,
    box: { x, y, size },

    toPicture: (point) => ({
      x: left + point.x * size,
      y: top + point.y * size,
      z: point.z * size,
    }),

    /** Grey levels across a box, row by row, as the camera gave them. */
    levelsIn: (box) =>
      Array.from({ length: GRID ** 2 }, (_, i) =>
        levelAt(
          box.x + ((i % GRID) / (GRID - 1) - 0.5) * box.size,
          box.y + (Math.floor(i / GRID) / (GRID - 1) - 0.5) * box.size,
        ),
      ),

    brighten(gain) {
      const bright = new ImageData(PX, PX);
      for (let i = 0; i < original.length; i += 1) bright.data[i] = original[i] * gain;
      pen.putImageData(bright, 0, 0);
      hidden.forEach(paintOver);
    },

    /** Paints a face out, so that the model lets go of it. */
    hide(box) {
      hidden.push(box);
      paintOver(box);
    },
  };
}
