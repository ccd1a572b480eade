import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, Portal } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CameraHost } from './src/components/camera/CameraHost.js';
import { paperSettings } from './src/components/common/paperSettings.js';
import { AlarmOverlay, BehindAlarm } from './src/components/drive/AlarmOverlay.js';
import { useAppTheme } from './src/hooks/useAppTheme.js';
import { useLaunch } from './src/hooks/useLaunch.js';
import { CrashScreen } from './src/screens/CrashScreen.js';
import { Navigator } from './src/screens/Navigator.js';

export function App() {
  const isReady = useLaunch();
  const theme = useAppTheme();
  if (!isReady) return null;

  // The camera and the alarm sit outside the screens, so that they outlive even a crashed one.
  // Dialogs open in the inner portal host, under the alarm.
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <PaperProvider theme={theme} settings={paperSettings}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          <BehindAlarm>
            <Portal.Host>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <Navigator />
              </ErrorBoundary>
              <CameraHost />
            </Portal.Host>
          </BehindAlarm>
          <AlarmOverlay />
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
