const { version } = require('./package.json');

const APP_ID = 'uz.piyola.app';
const BRAND_COLOR = '#C41E3A';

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
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    './config/build/withAsyncStorageLimit',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BRAND_COLOR },
    ],
  ],
};
