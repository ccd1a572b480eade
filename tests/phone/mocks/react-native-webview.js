import { Component } from 'react';
import { Platform } from 'react-native';
import { files } from './expo-file-system.js';

const LOAD_MS = 500;
const READ_MS = 30;

export const readerPage = { isBroken: false };

// The library matches its list against the origin alone, which for a file is just "file://".
function isListed(uri, originWhitelist = ['http://*', 'https://*']) {
  const [origin] = /^[a-z]+:(\/\/)?[^/]*/.exec(uri);
  return originWhitelist.some((each) => new RegExp(`^${each.replaceAll('*', '.*')}`).test(origin));
}

function readingOf(picture) {
  const { eyeOpening } = JSON.parse(atob(picture.replace('data:image/jpeg;base64,', '')));
  return {
    faceFound: true,
    eyesReadable: true,
    leftEyeOpen: eyeOpening,
    rightEyeOpen: eyeOpening,
    headPitchDeg: 0,
    place: { x: 240, y: 320, size: 200, pictureWidth: 480 },
    problem: null,
  };
}

/** A WebView that holds the reader page, which reads the mock camera's stills. */
export class WebView extends Component {
  componentDidMount() {
    const { source, originWhitelist, allowFileAccess, onError } = this.props;
    const isAllowed =
      Platform.OS === 'ios' ? isListed(source.uri, originWhitelist) : allowFileAccess;
    if (isAllowed && files.has(source.uri)) this.tell({ kind: 'ready' }, LOAD_MS);
    else onError({ nativeEvent: { description: 'The page could not be loaded' } });
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
  }

  tell(message, afterMs) {
    const nativeEvent = { data: JSON.stringify(message) };
    this.timer = setTimeout(() => this.props.onMessage({ nativeEvent }), afterMs);
  }

  postMessage(json) {
    const { id, picture } = JSON.parse(json);
    if (readerPage.isBroken) this.tell({ kind: 'broken', cause: 'Context lost' }, READ_MS);
    else this.tell({ kind: 'reading', id, reading: readingOf(picture) }, READ_MS);
  }

  render() {
    return null;
  }
}
