// The app's one camera, one reader, and the FaceSource made of them.
import { clock } from '../clock.js';
import { createCamera } from './camera.js';
import { createCameraFaceSource } from './cameraFaceSource.js';
import { createReader } from './reader.js';
import { takeStill } from './stills';

export const camera = createCamera({ clock, takeStill });
export const reader = createReader({ clock });
export const faceSource = createCameraFaceSource({ clock, camera, reader });
