const { withAndroidManifest } = require('expo/config-plugins');

/** Manifest attributes by permission name. */
const BLUETOOTH_PERMISSIONS = {
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADVERTISE': {},
  'android.permission.BLUETOOTH_CONNECT': {},
  // Without this flag, a scan on Android 12 and newer also needs the location permission.
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
};

const getName = (element) => element.$['android:name'];

/**
 * Corrects the output of react-native-ble-plx's plugin, which omits BLUETOOTH_ADVERTISE and repeats
 * the location permissions of expo-location. Its own `neverForLocation` option would also cap those
 * copies at Android 11, while Places needs location on every version.
 *
 * List this plugin before react-native-ble-plx: manifest mods run in reverse order.
 */
module.exports = function withBluetoothPermissions(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (element) => !(getName(element) in BLUETOOTH_PERMISSIONS),
    );
    const bluetoothPermissions = Object.entries(BLUETOOTH_PERMISSIONS).map(
      ([name, attributes]) => ({ $: { 'android:name': name, ...attributes } }),
    );
    manifest['uses-permission'] = [...otherPermissions, ...bluetoothPermissions];

    const declaredNames = manifest['uses-permission'].map(getName);
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (element) => !declaredNames.includes(getName(element)),
    );
    return modConfig;
  });
};
