const path = require('node:path');
const { version } = require('./package.json');
const permissionPrompts = require('./permissionPrompts.json');

const APPLICATION_ID = 'kz.kezek.staff';
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const defaultPrompts = permissionPrompts.en;

// Absolute, so that the development entry points can extend this configuration from their own directories.
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Kezek',
  slug: 'kezek',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  locales: Object.fromEntries(Object.entries(permissionPrompts).map(([locale, ios]) => [locale, { ios }])),
  extra: { hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the session and cached guest data off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: '#4A3F3A',
    },
    blockedPermissions: ['android.permission.RECORD_AUDIO', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash.png'),
        imageWidth: 120,
        backgroundColor: '#F4F2F0',
        dark: { backgroundColor: '#141210' },
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionPrompts) }],
    [
      'expo-notifications',
      { icon: getAssetPath('notification-icon.png'), color: '#D96400', sounds: [getAssetPath('alert.wav')] },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    [
      'expo-camera',
      {
        cameraPermission: defaultPrompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: defaultPrompts.NSCameraUsageDescription,
        photosPermission: defaultPrompts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: defaultPrompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: defaultPrompts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey, iosGoogleMapsApiKey: iosMapsKey }],
  ],
};
