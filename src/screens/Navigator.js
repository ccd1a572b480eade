import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { CardStyleInterpolators, createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { text } from '../i18n/index.js';
import { usePreferences } from '../stores/preferences.js';
import { useTrip } from '../stores/trip.js';
import { BreakScreen } from './BreakScreen.js';
import { CameraScreen } from './CameraScreen.js';
import { DriveScreen } from './DriveScreen.js';
import { JourneyScreen } from './JourneyScreen.js';
import { OptionsScreen } from './OptionsScreen.js';
import { PreferencesScreen } from './PreferencesScreen.js';
import { SleepScreen } from './SleepScreen.js';
import { StopsScreen } from './StopsScreen.js';
import { SummaryScreen } from './SummaryScreen.js';
import { WelcomeScreen } from './WelcomeScreen.js';

const Stack = createStackNavigator();

const EVERYWHERE = { Settings: OptionsScreen, Notice: WelcomeScreen };
const UNDER_WAY = { Stops: StopsScreen, Recalibrate: CameraScreen, ...EVERYWHERE };

/** The screens of each part of a trip. Going on to the next part opens the first of its own. */
const PARTS = {
  firstRun: { Welcome: WelcomeScreen },
  setup: {
    Journey: JourneyScreen,
    Preferences: PreferencesScreen,
    Sleep: SleepScreen,
    Camera: CameraScreen,
    ...EVERYWHERE,
  },
  driving: { Drive: DriveScreen, ...UNDER_WAY },
  onBreak: { Break: BreakScreen, ...UNDER_WAY },
  ended: { Summary: SummaryScreen, ...EVERYWHERE },
};

const FADE = { animation: 'timing', config: { duration: 150 } };

const SCREEN_OPTIONS = {
  headerShown: false,
  gestureEnabled: false,
  animation: 'fade',
  cardStyleInterpolator: CardStyleInterpolators.forFadeFromCenter,
  transitionSpec: { open: FADE, close: FADE },
  // Otherwise the web build scrolls the whole page, footer and all.
  cardStyle: { flex: 1 },
};

export function Navigator() {
  const { dark, colors } = useTheme();
  const noticeSeen = usePreferences((store) => store.preferences.noticeSeen);
  const tripPart = useTrip(({ state }) => (state in PARTS ? state : 'setup'));
  const part = noticeSeen ? tripPart : 'firstRun';
  const base = dark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background: colors.background } }}
      documentTitle={{ formatter: () => text.app.name }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(PARTS[part]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} navigationKey={part} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
