import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { readExampleEnvironment } from '@wellmet/dev/scripts/example-environment';
import { EXPO_ENVIRONMENT } from '@wellmet/dev/scripts/processes';
import { beforeAll, describe, expect, it } from 'vitest';

async function readJsonOutput(command, args, cwd, variables = {}) {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: '1', ...variables };
  const { stdout } = await promisify(execFile)(command, [...args, '--json'], { cwd, env });
  return JSON.parse(stdout);
}

async function generateNativeConfig(projectDirectory, variables?) {
  const config = await readJsonOutput(
    'expo',
    ['config', '--type', 'introspect'],
    projectDirectory,
    variables,
  );
  return config._internal.modResults;
}

function getPermissionNames(android, { isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

let android;
let ios;
beforeAll(async () => {
  ({ android, ios } = await generateNativeConfig('apps/mobile', readExampleEnvironment()));
});

describe('Android', () => {
  it('declares exactly the expected permissions', () => {
    expect(getPermissionNames(android, { isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_ADVERTISE',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CONTACTS',
    ]);
  });

  it('removes the unneeded permissions that libraries add', () => {
    expect(getPermissionNames(android, { isRemoved: true })).toEqual([
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('scans without deriving location', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: {
        'android:name': 'android.permission.BLUETOOTH_SCAN',
        'android:usesPermissionFlags': 'neverForLocation',
      },
    });
  });

  it('declares no second copy of the location permissions', () => {
    expect(android.manifest.manifest['uses-permission-sdk-23']).toEqual([]);
  });

  it('raises the storage size to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('disables system backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  it('declares exactly the expected usage descriptions', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSContactsUsageDescription',
      // Added by expo-dev-client, with a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('excludes stored records from system backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });
});

it('names a missing variable of a production build', async () => {
  const variables = { ...readExampleEnvironment(), EXPO_PUBLIC_FIREBASE_API_KEY: '' };
  await expect(
    promisify(execFile)('expo', ['config'], {
      cwd: 'apps/mobile',
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...variables },
    }),
  ).rejects.toThrow('Environment variables not set: EXPO_PUBLIC_FIREBASE_API_KEY.');
});

it('gives the development app the same Android permissions', async () => {
  const devConfig = await generateNativeConfig('dev');
  expect(getPermissionNames(devConfig.android, { isRemoved: false })).toEqual(
    getPermissionNames(android, { isRemoved: false }),
  );
});

describe.each(['apps/mobile', 'dev'])('autolinking in %s', (projectDirectory) => {
  it.each([
    ['apple', ['gatt-server', 'store-purchases', 'expo-camera']],
    ['android', ['gatt-server', 'expo-camera']],
  ])('finds the %s modules', async (platform, expectedNames) => {
    const { modules } = await readJsonOutput(
      'expo-modules-autolinking',
      ['resolve', '--platform', platform],
      projectDirectory,
    );
    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(expectedNames),
    );
  });
});
