import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { FONT } from '../constants/theme.js';
import { sweepStills } from '../services/face/stills';
import { notifier } from '../services/notifier';
import { restorePreferences, usePreferences } from '../stores/preferences.js';
import { currentTrip } from '../stores/trip.js';

const FONT_FILES = {
  [FONT.regular]: regular,
  [FONT.medium]: medium,
  [FONT.bold]: bold,
  ...MaterialCommunityIcons.font,
};

preventAutoHideAsync();

/** Holds the splash until the fonts and preferences are in, and clears what a closed app left. */
export function useLaunch() {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const hasPreferences = usePreferences((store) => store.isLoaded);
  const isReady = hasPreferences && (hasFonts || fontError !== null);

  useEffect(() => {
    // Android can rebuild the screen of an app whose drive is still running.
    if (currentTrip().drive) return;
    restorePreferences();
    sweepStills();
    notifier.cancel();
  }, []);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
