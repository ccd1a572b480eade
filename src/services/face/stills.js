// Stills from a phone's camera. expo-camera writes each one to the cache, where none may stay.
import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';

/** {ok: true}, or the problem 'denied'. */
export async function askForCamera() {
  const permission = await Camera.requestCameraPermissionsAsync().catch(() => null);
  return permission?.granted ? { ok: true } : { ok: false, problem: 'denied' };
}

// Even naming a file can throw: iOS gives a picture with no address when the disk is full.
function remove(locate) {
  try {
    const entry = locate();
    if (entry.exists) entry.delete();
  } catch {
    // The next sweep gets it; the monitor must not stop over a file.
  }
}

/** A JPEG data URL. Its file is gone before anything reads the picture. */
export async function takeStill(view) {
  const { uri, base64 } = await view.takePictureAsync({
    base64: true,
    quality: 0.6,
    shutterSound: false,
  });
  remove(() => new File(uri));
  return `data:image/jpeg;base64,${base64}`;
}

/** Clears the stills that a crash left behind. */
export const sweepStills = () => remove(() => new Directory(Paths.cache, 'Camera'));
