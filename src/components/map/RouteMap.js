import Constants from 'expo-constants';
import isEqual from 'lodash/isEqual.js';
import { memo } from 'react';
import { Platform } from 'react-native';
import { SvgMap } from './SvgMap.js';
import { TileMap } from './TileMap.js';

/**
 * The route with its pins. `follow` keeps the car and the `target`, or the road ahead, in view
 * instead of the whole route; `progressM` says which pass is meant where the line doubles back.
 * `inset` is the part that cards cover.
 */
export const RouteMap = memo(function PhoneRouteMap(props) {
  // Google's map crashes the app if the build has no key for it.
  const hasTiles = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasAndroidMapKey;
  return hasTiles ? <TileMap {...props} /> : <SvgMap {...props} />;
}, isEqual);
