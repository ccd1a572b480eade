import { Asset } from 'expo-asset';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import readerHtml from '../../../generated/face-reader.html';

/** One reader page, in a WebView that loads it from the phone's own storage. */
export function ReaderPage({ page }) {
  const webView = useRef(null);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    page.connect((json) => webView.current?.postMessage(json));
    // Copies the page out of the app's package, or from the development server, the first time.
    Asset.fromModule(readerHtml)
      .downloadAsync()
      .then(({ localUri }) => setUri(localUri), page.lose);
  }, [page]);

  if (!uri) return null;
  return (
    <WebView
      ref={webView}
      source={{ uri }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={uri}
      onMessage={({ nativeEvent }) => page.hear(nativeEvent.data)}
      onError={page.lose}
      onRenderProcessGone={page.lose}
      onContentProcessDidTerminate={page.lose}
      containerStyle={StyleSheet.absoluteFill}
    />
  );
}
