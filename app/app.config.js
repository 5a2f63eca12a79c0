const en = require('./src/locales/en.json');
const es = require('./src/locales/es.json');
const { version } = require('./package.json');

const NAVY = '#173B6C';
const IDENTIFIER = 'com.paddlehatch.app';

// `expo export` writes only JavaScript, which does not hold the address.
const isStoreBuild = process.env.NODE_ENV === 'production' && !process.argv.includes('export');
if (isStoreBuild && !process.env.PUBLIC_URL) {
  throw new Error('Set PUBLIC_URL to the server’s address. A store build cannot call localhost.');
}

const buildNumber = process.env.BUILD_NUMBER || '1';
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error('BUILD_NUMBER must be a whole number from 1.');

const serverUrl = process.env.PUBLIC_URL || 'http://localhost:4000';
const { hostname: host, protocol } = new URL(serverUrl);
// The systems only let https links open an app.
const hasAppLinks = protocol === 'https:';

const APP_LINKS = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [
    // Each dot is one character of a door's code. The label's PDF below it stays in the browser.
    { scheme: 'https', host, pathPattern: '/l/......' },
    { scheme: 'https', host, pathPrefix: '/operator/' },
  ],
};

const permissionTexts = ({ systemPrompts }) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: systemPrompts.location,
    NSLocationAlwaysAndWhenInUseUsageDescription: systemPrompts.backgroundLocation,
    NSCameraUsageDescription: systemPrompts.camera,
    NSPhotoLibraryUsageDescription: systemPrompts.photos,
  },
});

// dev/app is a second Expo project with this same config, so it says where the assets are.
module.exports = ({ assets = './assets' }) => ({
  name: 'Paddlehatch',
  slug: 'paddlehatch',
  scheme: 'paddlehatch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: `${assets}/icon.png`,
  locales: { en: permissionTexts(en), es: permissionTexts(es) },
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber,
    associatedDomains: hasAppLinks ? [`applinks:${host}`] : undefined,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: IDENTIFIER,
    versionCode: Number(buildNumber),
    intentFilters: hasAppLinks ? [APP_LINKS] : undefined,
    // A backup would carry a renter's queued positions off the phone.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: `${assets}/adaptive-icon.png`,
      monochromeImage: `${assets}/monochrome-icon.png`,
    },
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'],
    blockedPermissions: [
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // A build with the iOS 27 SDK crashes at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: `${assets}/splash.png`, imageWidth: 160, backgroundColor: NAVY },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.systemPrompts.location,
        locationAlwaysAndWhenInUsePermission: en.systemPrompts.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: `${assets}/notification-icon.png`,
      },
    ],
    [
      'expo-notifications',
      { icon: `${assets}/notification-icon.png`, color: NAVY, sounds: [`${assets}/alarm.wav`] },
    ],
    [
      'expo-camera',
      {
        cameraPermission: en.systemPrompts.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      { photosPermission: en.systemPrompts.photos, microphonePermission: false },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_KEY }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    serverUrl,
    hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_KEY),
  },
});
