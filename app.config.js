import { UNUSED_PERMISSIONS } from './plugins/unusedPermissions.js';
import { withoutPush } from './plugins/withoutPush.js';

const ID = 'com.driverfatiguebreak.app';
const BLUE = '#1976D2';

const REASONS = {
  camera:
    'The front camera watches your eyes and head for signs of sleep. Pictures are read on this phone and deleted at once.',
  location:
    'Your position sets the start of the route, finds stops ahead and tells when the car has stopped. The app does not keep it.',
  health:
    'Your sleep, steps and resting heart rate are read to fill in the Sleep step and time your breaks. They are not kept or shared.',
};

const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

export default {
  name: 'Driver Fatigue Break',
  slug: 'driver-fatigue-break',
  scheme: 'driverfatiguebreak',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { hasAndroidMapKey: Boolean(androidMapKey) },
  ios: {
    bundleIdentifier: ID,
    // Set here because react-native-health's plugin would also declare writing.
    entitlements: { 'com.apple.developer.healthkit': true },
    infoPlist: { NSHealthShareUsageDescription: REASONS.health },
  },
  android: {
    package: ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BLUE,
    },
    permissions: [
      'android.permission.VIBRATE',
      'android.permission.health.READ_RESTING_HEART_RATE',
      'android.permission.health.READ_SLEEP',
      'android.permission.health.READ_STEPS',
    ],
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    withoutPush,
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BLUE }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [
      'expo-camera',
      {
        cameraPermission: REASONS.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: BLUE,
        dark: { image: './assets/splash.png', backgroundColor: '#121212' },
      },
    ],
    'react-native-health-connect',
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
  ],
};
