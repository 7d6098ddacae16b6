import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

function runExpoTool(scriptPath, args) {
  const output = execFileSync(process.execPath, [require.resolve(scriptPath), ...args, '--json'], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

describe('the config after every plugin has run', () => {
  const config = runExpoTool('expo/bin/cli', ['config', '--type', 'introspect']);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function listPermissions({ isBlocked }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].split('.').at(-1))
      .sort();
  }

  function getGradleProperty(key) {
    return android.gradleProperties.find((property) => property.key === key)?.value;
  }

  test('declares each Android permission that the app uses once, and no other', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('blocks the Android permissions that libraries add', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'EYE_TRACKING',
      'NFC',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('turns off Android cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('keeps ARCore optional and gives Viro no cloud key', () => {
    const metadata = Object.fromEntries(
      application['meta-data']
        .map(({ $ }) => [$['android:name'], $['android:value']])
        .filter(([name]) => !name.startsWith('expo.')),
    );

    expect(metadata).toEqual({ 'com.google.ar.core': 'optional' });
  });

  test("delivers Android's back gesture to BackHandler, which closes sheets", () => {
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('does not pan the Android window, because a sheet moves itself above the keyboard', () => {
    expect(application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test("raises AsyncStorage's Android database limit to 64 MB", () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('64');
  });

  test("leaves R8 off, which would strip the classes that Viro's renderer calls", () => {
    expect(getGradleProperty('android.enableMinifyInReleaseBuilds')).toBe('false');
  });

  test('leaves the barcode scanner, which uploads diagnostics, out of both apps', () => {
    expect(getGradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
    expect(ios.podfileProperties['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test('targets iOS 17.6, the minimum of the Viro renderer', () => {
    expect(ios.podfileProperties['ios.deploymentTarget']).toBe('17.6');
  });

  test('adopts the iOS scene life cycle', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  test.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])("replaces the library's default %s", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Truespan /);
  });

  test('names only image files that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g) ?? [];

    expect(imagePaths).not.toEqual([]);
    expect(imagePaths.filter((file) => !existsSync(path.join(PROJECT_ROOT, file)))).toEqual([]);
  });

  test.each(['dev', 'dev/device'])('lets a development build open %s by its slug', (directory) => {
    const devConfig = JSON.parse(
      readFileSync(path.join(PROJECT_ROOT, directory, 'app.json'), 'utf8'),
    );

    expect(devConfig.expo.slug).toBe(config.slug);
  });
});

test.each(['apple', 'android'])('autolinks both local modules for %s', (platform) => {
  const { modules } = runExpoTool('expo/bin/autolinking', ['resolve', '--platform', platform]);

  expect(modules.map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['device-hardware', 'store-billing']),
  );
});
