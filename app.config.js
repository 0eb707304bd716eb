// The production build. Development uses dev/app.config.js.
const { readReleaseSettings } = require('./config/build/releaseSettings');
const { version } = require('./package.json');

const APP_ID = 'uz.piyola.app';
const BRAND_COLOR = '#C41E3A';

const { serverHost, yandexTiles } = readReleaseSettings(process.env);

// Both stores need an integer that rises with every upload.
const [major, minor, patch] = version.split('.').map(Number);
const buildNumber = major * 1_000_000 + minor * 1000 + patch;

/** What iOS shows in its permission dialogs. Android has no such texts. */
const PERMISSION_TEXTS = {
  en: require('./locales/en/permissions.json'),
  kaa: require('./locales/kaa/permissions.json'),
  ru: require('./locales/ru/permissions.json'),
  uz: require('./locales/uz/permissions.json'),
};

const createNativeLocale = ({ camera, location, photos }) => ({
  ios: {
    NSCameraUsageDescription: camera,
    NSLocationWhenInUseUsageDescription: location,
    NSPhotoLibraryUsageDescription: photos,
  },
});

module.exports = {
  name: 'Piyola',
  slug: 'piyola',
  scheme: 'piyola',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { yandexTiles },
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, texts]) => [
      language,
      createNativeLocale(texts),
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    associatedDomains: [`applinks:${serverHost}`],
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: serverHost, pathPrefix: '/r/' }],
      },
    ],
    // Expo's template and libraries declare these. The system's photo picker needs none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    './config/build/withAsyncStorageLimit',
    [
      'expo-camera',
      {
        cameraPermission: PERMISSION_TEXTS.en.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    // `cameraPermission: false` here would also remove the scanner's permission.
    [
      'expo-image-picker',
      { photosPermission: PERMISSION_TEXTS.en.photos, microphonePermission: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BRAND_COLOR },
    ],
  ],
};
