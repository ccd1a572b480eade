import { Component } from 'react';
import { Platform } from 'react-native';
import { files, Paths } from './expo-file-system.js';
import { createPermission } from './permission.js';

const START_MS = 300;
const CAPTURE_MS = 40;

export const lens = {
  permission: createPermission(),
  /** What is in front of the camera. A still is this, as JSON. */
  scene: { eyeOpening: 0.3 },
  captureMs: CAPTURE_MS,
  /** iOS gives the picture with no `uri` when it cannot write the file. */
  hasFile: true,
  /** Whether another app, such as a video call, holds the camera. */
  isTaken: false,
  mounts: 0,
  isOn: false,
  taken: 0,
  stillsOnDisk: () => [...files].filter((uri) => uri.includes('/Camera/')),
  reset() {
    Object.assign(lens, { permission: createPermission(), mounts: 0, taken: 0, isTaken: false });
    Object.assign(lens, { scene: { eyeOpening: 0.3 }, captureMs: CAPTURE_MS, hasFile: true });
  },
};

export const Camera = { requestCameraPermissionsAsync: () => lens.permission.request() };

export class CameraView extends Component {
  componentDidMount() {
    lens.mounts += 1;
    lens.isOn = true;
    if (lens.permission.status !== 'granted') return;
    // Android reports a camera only once it has opened it; iOS does as soon as it has asked for it.
    this.timer = setInterval(() => {
      if (lens.isTaken && Platform.OS === 'android') return;
      clearInterval(this.timer);
      this.isReady = true;
      this.props.onCameraReady();
    }, START_MS);
  }

  componentWillUnmount() {
    clearInterval(this.timer);
    this.isReady = false;
    lens.isOn = false;
  }

  // The file is written whether or not the picture is also asked for as text.
  async takePictureAsync({ base64 }) {
    if (!this.isReady) throw new Error('Camera is not ready yet');
    if (lens.isTaken) throw new Error('Failed to capture image');
    lens.taken += 1;
    const uri = lens.hasFile ? `${Paths.cache.uri}/Camera/${lens.taken}.jpg` : undefined;
    // No two pictures from a live camera are alike.
    const picture = JSON.stringify({ ...lens.scene, grain: '.'.repeat(3 * (lens.taken % 50)) });
    await new Promise((resolve) => setTimeout(resolve, lens.captureMs));
    if (uri) files.add(uri);
    return { uri, ...(base64 && { base64: btoa(picture) }) };
  }

  render() {
    return null;
  }
}
