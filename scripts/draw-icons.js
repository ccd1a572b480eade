// Draws every picture in assets/: an open eye over a road. Run it after changing the drawing.
import { writeFileSync } from 'node:fs';
import { Resvg } from '@resvg/resvg-js';

// White on black, 100 wide and centred on the origin. It is used as a mask, so that what is black
// comes out clear: Android tints its notification and themed icons from their outline alone.
const MARK = `
  <path d="M-44-20 Q0-66 44-20 Q0 26-44-20Z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
  <circle cy="-20" r="16.5"/>
  <circle cy="-20" r="8" fill="#fff"/>
  <path d="M-11 12 H11 L36 44 H-36Z" fill="#fff" stroke="#fff" stroke-width="3" stroke-linejoin="round"/>
  <path d="M-1.4 15 H1.4 L2.1 24 H-2.1Z M-2.5 29 H2.5 L3.5 42 H-3.5Z"/>`;

const blueGround = (corner) =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="#1976D2"/>`;

// Launchers and Android's splash crop to a circle two thirds as wide, hence the small scales.
const PICTURES = {
  icon: { pixels: 1024, scale: 0.7, ground: blueGround(0) },
  'adaptive-icon': { pixels: 1024, scale: 0.48 },
  splash: { pixels: 1024, scale: 0.85 },
  'notification-icon': { pixels: 96, scale: 0.95 },
  favicon: { pixels: 48, scale: 0.84, ground: blueGround(20) },
};

for (const [name, { pixels, scale, ground = '' }] of Object.entries(PICTURES)) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
      <mask id="mark"><g transform="scale(${scale})">${MARK}</g></mask>
      ${ground}
      <rect x="-50" y="-50" width="100" height="100" fill="#fff" mask="url(#mark)"/>
    </svg>`;
  writeFileSync(`assets/${name}.png`, new Resvg(svg).render().asPng());
}
