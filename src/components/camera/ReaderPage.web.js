import { Asset } from 'expo-asset';
import { useEffect, useRef } from 'react';
import readerHtml from '../../../generated/face-reader.html';
import { text } from '../../i18n/index.js';

/** One reader page, in a sandbox that keeps it from the app's storage and off its thread. */
export function ReaderPage({ page }) {
  const frame = useRef(null);

  useEffect(() => {
    const { contentWindow } = frame.current;
    const hear = ({ source, data }) => source === contentWindow && page.hear(data);
    page.connect((json) => contentWindow.postMessage(json, '*'));
    window.addEventListener('message', hear);
    return () => window.removeEventListener('message', hear);
  }, [page]);

  return (
    <iframe
      ref={frame}
      title={text.camera.reader}
      src={Asset.fromModule(readerHtml).uri}
      sandbox="allow-scripts"
      tabIndex={-1}
      style={{ position: 'absolute', width: 2, height: 2, border: 0 }}
    />
  );
}
