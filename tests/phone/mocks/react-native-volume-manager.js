import { Platform } from 'react-native';

const ANDROID_STEPS = 25;

export const mediaVolume = { level: 0.8, isDisplayHidden: false };

export const getVolume = async () => ({ volume: Math.fround(mediaVolume.level) });

export async function setVolume(level, { showUI = false } = {}) {
  if (Platform.OS === 'android') {
    mediaVolume.level = Math.trunc(Math.fround(level) * ANDROID_STEPS) / ANDROID_STEPS;
  } else {
    mediaVolume.level = level;
    mediaVolume.isDisplayHidden = !showUI;
  }
}
