// Copies filmed drives with their film changed, to show that a result does not hang on one view.
// node scripts/vary-film.js OUT FILE...: see docs/replay.md.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, dirname, join, resolve } from 'node:path';
import { ffmpeg } from './lib/film.js';

const FILTERS = {
  mirrored: 'hflip',
  tilted: 'rotate=15*PI/180',
  halved: 'scale=trunc(iw/4)*2:-2',
};

function vary(file, out) {
  const drive = JSON.parse(readFileSync(file, 'utf8'));
  if (!drive.camera?.clip) throw new Error('it has no camera.clip');
  const source = resolve(dirname(file), drive.camera.clip);
  for (const [change, filter] of Object.entries(FILTERS)) {
    const [folder, name] = [join(out, change), `${basename(file, '.json')}-${change}`];
    const camera = { ...drive.camera, clip: `${name}.mp4` };
    mkdirSync(folder, { recursive: true });
    ffmpeg(
      '-i',
      source,
      '-vf',
      filter,
      '-preset',
      'ultrafast',
      '-crf',
      '16',
      join(folder, camera.clip),
    );
    writeFileSync(join(folder, `${name}.json`), JSON.stringify({ ...drive, camera }));
  }
}

const [out, ...files] = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: node scripts/vary-film.js OUT FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    vary(file, out);
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
