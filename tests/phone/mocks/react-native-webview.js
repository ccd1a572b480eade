import { Component } from 'react';
import { Platform } from 'react-native';
import { files } from './expo-file-system.js';

const LOAD_MS = 500;
const READ_MS = 30;

const views = new Set();

export const readerPage = {
  isBroken: false,
  /** The system ends the page's process. The view stays, and hears and says nothing more. */
  kill() {
    for (const view of views) {
      const { onContentProcessDidTerminate, onRenderProcessGone } = view.props;
      view.isDead = true;
      clearTimeout(view.timer);
      if (Platform.OS === 'ios') onContentProcessDidTerminate?.({ nativeEvent: {} });
      else onRenderProcessGone?.({ nativeEvent: { didCrash: false } });
    }
  },
  reset() {
    readerPage.isBroken = false;
  },
};

// The library matches its list against the origin alone, which for a file is just "file://".
function isListed(uri, originWhitelist = ['http://*', 'https://*']) {
  const [origin] = /^[a-z]+:(\/\/)?[^/]*/.exec(uri);
  return originWhitelist.some((each) => new RegExp(`^${each.replaceAll('*', '.*')}`).test(origin));
}

function readingOf(picture, place) {
  const {
    eyeOpening,
    x = 240,
    isEmpty,
  } = JSON.parse(atob(picture.replace('data:image/jpeg;base64,', '')));
  const isElsewhere = place && Math.abs(x - place.x) > place.size;
  if (isEmpty || isElsewhere) return { faceFound: false, problem: null };
  return {
    faceFound: true,
    eyesReadable: true,
    leftEyeOpen: eyeOpening,
    rightEyeOpen: eyeOpening,
    headPitchDeg: 0,
    place: { x, y: 320, size: 200, pictureWidth: 480 },
    problem: null,
  };
}

/** A WebView that holds the reader page, which reads the mock camera's stills. */
export class WebView extends Component {
  componentDidMount() {
    views.add(this);
    const { source, originWhitelist, allowFileAccess, onError } = this.props;
    const isAllowed =
      Platform.OS === 'ios' ? isListed(source.uri, originWhitelist) : allowFileAccess;
    if (isAllowed && files.has(source.uri)) this.tell({ kind: 'ready' }, LOAD_MS);
    else onError({ nativeEvent: { description: 'The page could not be loaded' } });
  }

  componentWillUnmount() {
    views.delete(this);
    clearTimeout(this.timer);
  }

  tell(message, afterMs) {
    const nativeEvent = { data: JSON.stringify(message) };
    this.timer = setTimeout(() => this.props.onMessage({ nativeEvent }), afterMs);
  }

  postMessage(json) {
    if (this.isDead) return;
    const { id, picture, place } = JSON.parse(json);
    if (readerPage.isBroken) this.tell({ kind: 'broken', cause: 'Context lost' }, READ_MS);
    else this.tell({ kind: 'reading', id, reading: readingOf(picture, place) }, READ_MS);
  }

  render() {
    return null;
  }
}
