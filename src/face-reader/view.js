// The square part of a picture that the model is shown. Positions going in and out are picture
// pixels, and a `box` is {x, y, size} about its centre.
import { median } from 'simple-statistics';
import { clamp } from '../utils/clamp.js';
import { levelOf } from './light.js';
import { LIMITS } from './limits.js';

const PX = LIMITS.viewPx;

/** Samples along each side of a box whose levels, or whose colour, is measured. */
const LEVELS_GRID = 24;
const COLOUR_GRID = 10;

const canvas = Object.assign(document.createElement('canvas'), { width: PX, height: PX });
const pen = canvas.getContext('2d', { willReadFrequently: true, alpha: false });

export function drawView(picture, { x, y, size }) {
  const [left, top, scale] = [x - size / 2, y - size / 2, PX / size];
  pen.setTransform(scale, 0, 0, scale, -left * scale, -top * scale);
  pen.fillRect(left, top, size, size);
  pen.drawImage(picture, 0, 0);
  const original = pen.getImageData(0, 0, PX, PX).data;
  const hidden = [];

  function colourAt(px, py) {
    const column = clamp(Math.round((clamp(px, 1, picture.width - 2) - left) * scale), 0, PX - 1);
    const row = clamp(Math.round((clamp(py, 1, picture.height - 2) - top) * scale), 0, PX - 1);
    const at = (row * PX + column) * 4;
    return [original[at], original[at + 1], original[at + 2]];
  }

  const coloursIn = (box, grid) =>
    Array.from({ length: grid ** 2 }, (_, i) =>
      colourAt(
        box.x + ((i % grid) / (grid - 1) - 0.5) * box.size,
        box.y + (Math.floor(i / grid) / (grid - 1) - 0.5) * box.size,
      ),
    );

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
    levelsIn: (box) => coloursIn(box, LEVELS_GRID).map(levelOf),

    /** The median [red, green, blue] of a box, as the camera gave it. */
    colourOf(box) {
      const colours = coloursIn(box, COLOUR_GRID);
      return [0, 1, 2].map((channel) => median(colours.map((colour) => colour[channel])));
    },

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
