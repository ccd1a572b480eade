import { useColorScheme } from 'react-native';
import { THEMES } from '../constants/theme.js';
import { useTrip } from '../stores/trip.js';

/** Hours of the phone's clock in which a bright screen would dazzle. */
const NIGHT = { from: 20, to: 7 };

function isNightDrive({ drive }) {
  if (!drive) return false;
  const hour = new Date(drive.now + drive.clockShiftMs).getHours();
  return hour >= NIGHT.from || hour < NIGHT.to;
}

export function useAppTheme() {
  const isSystemDark = useColorScheme() === 'dark';
  return useTrip(isNightDrive) || isSystemDark ? THEMES.dark : THEMES.light;
}
