import { CameraView } from 'expo-camera';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER } from '../../constants/layout.js';
import { useIsLandscape } from '../../hooks/useIsLandscape.js';
import { camera, reader } from '../../services/face/index.js';
import { FaceGuide } from './FaceGuide.js';
import { previewSize, usePreviewPlace } from './PreviewSlot.js';
import { ReaderPage } from './ReaderPage';

/** Out of the Camera step, the preview shrinks to a speck with this longer side. */
const SPECK = 4;

function Lens() {
  const view = useRef(null);
  return (
    <CameraView
      ref={view}
      facing="front"
      pictureSize="640x480"
      animateShutter={false}
      onCameraReady={() => camera.onReady(view.current)}
      onMountError={camera.onError}
      style={styles.lens}
    />
  );
}

/**
 * The app's one camera view and its reader, beside the navigator and moved only by style: the stack
 * detaches covered screens, and a native camera view stops when it changes parent.
 */
export function CameraHost() {
  const { isMounted, key } = useStore(camera.mount);
  const pages = useStore(reader.pages, ({ list }) => list);
  const place = usePreviewPlace(({ rect }) => rect);
  const speck = previewSize(SPECK, useIsLandscape());

  return (
    <View collapsable={false} aria-hidden style={styles.layer}>
      <View collapsable={false} style={styles.pages}>
        {pages.map((page) => (
          <ReaderPage key={page.key} page={page} />
        ))}
      </View>
      <View collapsable={false} style={[styles.preview, place ?? [styles.faint, speck]]}>
        {isMounted && <Lens key={key} />}
        {isMounted && place && <FaceGuide />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pages: { position: 'absolute', width: 2, height: 2, opacity: 0.02, overflow: 'hidden' },
  preview: { position: 'absolute', left: 0, top: 0, borderRadius: CORNER, overflow: 'hidden' },
  faint: { opacity: 0.02 },
  lens: { flex: 1 },
});
