import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const FILM_FPS = 20;

/** No longer than a phone's still, and never enlarged. */
const FIT_STILL = "scale='min(640,iw)':'min(640,ih)':force_original_aspect_ratio=decrease";

export function ffmpeg(...args) {
  execFileSync('ffmpeg', ['-v', 'error', '-nostdin', '-y', ...args], { stdio: 'pipe' });
}

/** A video's frames as JPEG data URLs, like the camera's stills. */
export function filmFrames(clip) {
  const folder = mkdtempSync(join(tmpdir(), 'film-'));
  try {
    ffmpeg(
      '-i',
      clip,
      '-vf',
      `fps=${FILM_FPS},${FIT_STILL}`,
      '-q:v',
      '5',
      join(folder, '%06d.jpg'),
    );
    return readdirSync(folder)
      .sort()
      .map((name) => `data:image/jpeg;base64,${readFileSync(join(folder, name), 'base64')}`);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
