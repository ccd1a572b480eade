// Replays drive files through the app's own drive loop: see docs/replay.md.
import { resolve } from 'node:path';
import { readDriveFile } from './replay/driveFile.js';
import { playDrive } from './replay/playDrive.js';

let browser;

/** Chromium and its driver are slow to load, so only a filmed drive brings them in. */
async function playFilmed(drive) {
  const { launchChromium } = await import('./lib/chromium.js');
  const { openBrowserReader } = await import('./lib/browserReader.js');
  const { filmedCamera } = await import('./replay/filmedCamera.js');
  const reader = openBrowserReader((browser ??= await launchChromium()));
  try {
    return await playDrive(drive, (clock, camera) => filmedCamera(clock, camera, reader));
  } finally {
    reader.close();
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s replay -- FILE...');
  process.exitCode = 2;
}
for (const file of files) {
  try {
    // npm runs scripts from the project's root, wherever the command was typed.
    const drive = readDriveFile(resolve(process.env.INIT_CWD ?? '.', file));
    const { events } = await (drive.camera?.clip ? playFilmed(drive) : playDrive(drive));
    console.log(JSON.stringify({ file, events }));
  } catch (error) {
    console.error(`${file}: ${error.message}`);
    process.exitCode = 1;
  }
}
await browser?.close();
