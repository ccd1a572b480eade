import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { XML } from 'expo/config-plugins';

const USED_ON_ANDROID = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'health.READ_RESTING_HEART_RATE',
  'health.READ_SLEEP',
  'health.READ_STEPS',
].map((name) => `android.permission.${name}`);

const MAP_KEY = 'a-map-key';

let copy;
let manifest;

const read = (path) => readFileSync(join(copy, path), 'utf8');
const plistKeys = (path) => [...read(path).matchAll(/<key>(.+?)<\/key>/g)].map(([, key]) => key);
const nameOf = (element) => element.$['android:name'];
const readManifest = async (path) => (await XML.readXMLAsync({ path })).manifest;

const expo = (cwd, script, ...args) =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin', script), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      GOOGLE_MAPS_ANDROID_KEY: MAP_KEY,
    },
  });

/** The manifest of every library that Gradle links from node_modules. */
function libraryManifests() {
  const ask = (command) => JSON.parse(expo('.', 'autolinking', command, '-p', 'android', '--json'));
  const folders = [
    ...ask('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).map((it) => it.platforms.android),
    { sourceDir: 'node_modules/react-native/ReactAndroid' },
  ];
  const paths = folders.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'));
  return Promise.all(paths.filter(existsSync).map(readManifest));
}

// Prebuild rewrites package.json and adds two folders, so it runs on a copy.
beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const path of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(copy, 'cli', 'prebuild', '--no-install');
  manifest = await readManifest(join(copy, 'android/app/src/main/AndroidManifest.xml'));
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test('with its libraries merged in, asks only for the permissions that it uses', async () => {
    const declared = [manifest, ...(await libraryManifests())].flatMap((each) => [
      ...(each['uses-permission'] ?? []),
      ...(each['uses-permission-sdk-23'] ?? []),
    ]);
    const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const kept = declared.map(nameOf).filter((name) => !removed.includes(name));
    expect(new Set(kept)).toEqual(new Set(USED_ON_ANDROID));
  });

  test('allows no backup and runs no service', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    expect(manifest.application[0].service ?? []).toEqual([]);
  });

  test('starts at the version that Health Connect needs, without the barcode scanner', () => {
    expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
    expect(read('android/gradle.properties')).toContain('barcode-scanner-enabled=false');
  });

  test('opens its link, and takes the map key from the environment', () => {
    const text = read('android/app/src/main/AndroidManifest.xml');
    expect(text).toContain('android:scheme="driverfatiguebreak"');
    expect(text).toContain(`android:value="${MAP_KEY}"`);
  });
});

describe('iOS', () => {
  const INFO = 'ios/DriverFatigueBreak/Info.plist';

  test('gives a reason for what it uses, and for nothing else', () => {
    const reasons = plistKeys(INFO).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      // The development client's. A build phase takes it out of release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    expect(read(INFO)).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('is entitled to HealthKit alone, and does nothing in the background', () => {
    expect(plistKeys('ios/DriverFatigueBreak/DriverFatigueBreak.entitlements')).toEqual([
      'com.apple.developer.healthkit',
    ]);
    expect(plistKeys(INFO)).not.toContain('UIBackgroundModes');
  });

  test('opens its link, turns to landscape and leaves out the barcode scanner', () => {
    expect(read(INFO)).toContain('<string>driverfatiguebreak</string>');
    expect(read(INFO)).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(read('ios/Podfile.properties.json')).toContain('barcode-scanner-enabled": "false"');
  });
});
