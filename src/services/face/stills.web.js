// Stills from a browser's camera, which never touch a disk.

const PROBLEMS = { NotAllowedError: 'denied', NotFoundError: 'missing', NotReadableError: 'busy' };

/** expo-camera calls every failure "denied", so the browser is asked directly for the cause. */
export async function askForCamera() {
  if (!navigator.mediaDevices) return { ok: false, problem: 'insecure' };
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return { ok: true };
  } catch (error) {
    return { ok: false, problem: PROBLEMS[error.name] ?? 'cameraFailed' };
  }
}

export async function takeStill(view) {
  // expo-camera goes on giving black pictures after its stream has ended, as if the lens were covered.
  if (!document.querySelector('video').srcObject.active) throw new Error('The camera has stopped');
  const { uri } = await view.takePictureAsync({ imageType: 'jpg', quality: 0.7 });
  return uri;
}

export function sweepStills() {}
