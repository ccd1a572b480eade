import { Linking, Platform } from 'react-native';
import { attempt } from '../utils/attempt.js';

const SEARCH_LINK = Platform.select({ ios: 'maps://?q=', android: 'geo:0,0?q=' });

/** A browser has no maps app, and the app takes no hosted one in its place. */
export const hasMapsApp = Boolean(SEARCH_LINK);

/** Hands over the words alone, with no position. Resolves to whether an app took them. */
export const searchInMapsApp = (words) =>
  attempt(() => Linking.openURL(SEARCH_LINK + encodeURIComponent(words)).then(() => true), false);
