import { execFileSync } from 'node:child_process';
import { readReleaseSettings } from '../../config/build/releaseSettings';
import { LANGUAGES } from '../../constants/languages';

const ENVIRONMENT = { EXPO_PUBLIC_SERVER_URL: 'https://piyola.example' };

test.each([
  undefined,
  'piyola.example',
  'http://piyola.example',
  'https://piyola.example:8443',
  'https://piyola.example/api',
])('a build with the server URL %s fails', (serverUrl) => {
  expect(() => readReleaseSettings({ EXPO_PUBLIC_SERVER_URL: serverUrl })).toThrow(
    'EXPO_PUBLIC_SERVER_URL must be an https origin',
  );
});

test('the server URL may end in a slash', () => {
  const settings = readReleaseSettings({ EXPO_PUBLIC_SERVER_URL: 'https://piyola.example/' });

  expect(settings.serverHost).toBe('piyola.example');
});

test('a build with a Yandex key but no logo fails', () => {
  expect(() => readReleaseSettings({ ...ENVIRONMENT, YANDEX_TILES_API_KEY: 'key' })).toThrow(
    'YANDEX_LOGO_PATH',
  );
});

test('the Yandex logo is embedded in the build', () => {
  const { yandexTiles } = readReleaseSettings({
    ...ENVIRONMENT,
    YANDEX_TILES_API_KEY: 'key',
    YANDEX_LOGO_PATH: 'assets/icon.png',
  });

  expect(yandexTiles.logoUri).toMatch(/^data:image\/png;base64,iVBOR/);
});

describe('the generated native projects', () => {
  let config, manifest, ios;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: {
        ...process.env,
        ...ENVIRONMENT,
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
      },
    });
    config = JSON.parse(output);
    ({ ios } = config._internal.modResults);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  test('Android asks only for the camera and the foreground location', () => {
    const permissionNames = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    // The last two need no consent.
    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('iOS asks only for the camera, the foreground location and photos', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("Info.plist has our explanations, not the libraries' defaults", () => {
    expect(ios.infoPlist).toMatchObject(config.locales.en.ios);
  });

  test.each(LANGUAGES)('each permission is explained in %s', (language) => {
    expect(Object.values(config.locales[language].ios)).toEqual(
      Array(3).fill(expect.stringContaining('Piyola')),
    );
  });

  test('Android verifies the table links of the origin', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];

    const verifiedFilter = intentFilters.find(({ $ }) => $?.['android:autoVerify'] === 'true');

    expect(verifiedFilter.data).toEqual([
      {
        $: {
          'android:scheme': 'https',
          'android:host': 'piyola.example',
          'android:pathPrefix': '/r/',
        },
      },
    ]);
  });

  test('iOS is associated with the origin', () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:piyola.example',
    ]);
  });

  test('over-the-air updates are off', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });
});
