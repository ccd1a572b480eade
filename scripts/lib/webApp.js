// The web build in Chromium, with the things a driver does to it.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { launchChromium } from './chromium.js';
import { ffmpeg } from './film.js';
import { serveFolder } from './staticServer.js';

/** The clips are shorter than calibration, so each is led in with its first 4 s, looped. */
export const LEAD_IN_S = 28;

function cameraFlags(clip, folder) {
  if (!clip) return ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
  const file = join(folder, 'camera.mjpeg');
  const lead = `trim=end=4,loop=${LEAD_IN_S / 4 - 1}:80,setpts=N/20/TB`;
  const graph = `[0]split[a][b];[a]${lead}[lead];[lead][b]concat,fps=30`;
  ffmpeg('-i', join(process.env.FOOTAGE_DIR, clip), '-filter_complex', graph, '-q:v', '4', file);
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ];
}

/** Runs in the page: notes when each sound, buzz and spoken line starts, and each camera. */
function recordOutputs() {
  const outputs = (window.outputs = []);
  const note = (kind) => outputs.push({ kind, at: performance.now() });
  const { play } = HTMLAudioElement.prototype;
  HTMLAudioElement.prototype.play = function noted() {
    if (!this.muted) note(this.src.includes('alarm-tone') ? 'tone' : 'chime');
    return play.call(this);
  };
  navigator.vibrate = (pattern) => Boolean(pattern && note('buzz'));
  window.speechSynthesis.speak = (line) => {
    if (line.text) note(line.text);
    setTimeout(() => line.onend?.({}));
  };
  document.addEventListener('playing', ({ target }) => target.srcObject && note('camera'), true);
}

/** `at` is a time of day for a controlled clock; `clip` is film for the camera, else it is denied. */
export async function openApp({ at, clip, ...options } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'camera-'));
  const server = await serveFolder(process.env.WEB_BUILD ?? 'dist');
  const browser = await launchChromium(cameraFlags(clip, folder));
  const context = await browser.newContext({
    viewport: { width: 360, height: 640 },
    timezoneId: 'Europe/Paris',
    ...(options.geolocation && { permissions: ['geolocation'] }),
    ...options,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  const [errors, requests] = [[], []];
  page.on('pageerror', (error) => errors.push(error.message));
  context.on('request', (request) => requests.push(request.url()));
  await page.addInitScript(recordOutputs);
  if (at) await page.clock.install({ time: new Date(`2027-03-10T${at}:00+01:00`) });
  await page.goto(server.url);

  const button = (name) => page.getByRole('button', { name, exact: typeof name === 'string' });
  const tap = (name) => button(name).last().click();
  const field = (name) => page.getByLabel(name, { exact: true });

  async function toSleep({ sample, departure } = {}) {
    await tap('Start');
    if (sample) await tap(new RegExp(`Sample: ${sample}`));
    if (departure) await field('Departure').fill(departure);
    await tap(sample ? 'Next' : 'Drive without a route');
    await page.getByRole('checkbox', { name: 'Pharmacy' }).click();
    await tap('Next');
  }

  async function enterSleep(bed, wake) {
    await field('Bedtime').fill(bed);
    await field('Wake time').fill(wake);
  }

  async function toCamera(journey) {
    await toSleep(journey);
    await enterSleep('23:00', '07:00');
    if (!at) await page.getByRole('radio', { name: 'Yesterday' }).click();
    await tap('Next');
  }

  return {
    ...{ page, context, errors, requests, url: server.url },
    ...{ button, tap, field, toSleep, enterSleep, toCamera },
    shown: (words) => page.getByText(words).filter({ visible: true }).first(),
    outputs: () => page.evaluate(() => window.outputs),
    pass: (minutes) => page.clock.fastForward(minutes * 60_000),
    async driveOnTimer(journey) {
      await toCamera(journey);
      await tap('Use timer-only mode');
      await tap('Start drive');
    },
    async driveOnCamera(journey) {
      await toCamera(journey);
      await tap('Turn on camera');
      await page.getByText('Face detected ✓').waitFor();
      await tap('Start drive');
    },
    async close() {
      await browser.close();
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
