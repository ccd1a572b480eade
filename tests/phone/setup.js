import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { AppleHealthKit } from './mocks/react-native-health.js';

// Each mock also exports the state of its part of the phone, for a test to set and to check.
jest.mock('@react-native-community/datetimepicker', () => require('./mocks/datetimepicker.js'));
jest.mock('expo-audio', () => require('./mocks/expo-audio.js'));
jest.mock('expo-keep-awake', () => require('./mocks/expo-keep-awake.js'));
jest.mock('expo-location', () => require('./mocks/expo-location.js'));
jest.mock('expo-notifications', () => require('./mocks/expo-notifications.js'));
jest.mock('expo-speech', () => require('./mocks/expo-speech.js'));
jest.mock('react-native-health-connect', () => require('./mocks/react-native-health-connect.js'));
jest.mock('react-native-volume-manager', () => require('./mocks/react-native-volume-manager.js'));
NativeModules.AppleHealthKit = AppleHealthKit;

// Otherwise every asset is the number 1, and a test could not tell which sound it hears.
jest.mock('../../generated/alarm-tone.wav', () => 'alarm');
jest.mock('../../generated/chime.wav', () => 'chime');
