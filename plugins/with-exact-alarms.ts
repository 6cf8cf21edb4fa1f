import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const EXACT_ALARM_PERMISSIONS = [
  // Android 13 and later grant this one at install, and the user cannot revoke it.
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, expo-notifications sets alarms that can be an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
