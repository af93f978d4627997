import { execFileSync } from 'node:child_process';

function runJsonCommand(command) {
  const variables = { EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', GOOGLE_MAPS_API_KEY: 'maps-key' };
  const options = { env: { ...process.env, ...variables }, encoding: 'utf8' };
  return JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], options));
}

const getAndroidName = (element) => element.$['android:name'];

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  config = runJsonCommand('expo config --type introspect');
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

describe('the iOS project', () => {
  test('explains exactly the permissions that the app or a linked module uses', () => {
    // expo-dev-client removes its local network text from release builds.
    const { NSLocalNetworkUsageDescription, ...releaseEntries } = infoPlist;
    const usageTexts = Object.entries(releaseEntries).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageTexts)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Pinfolio /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Pinfolio /),
      NSMotionUsageDescription: expect.stringMatching(/^Pinfolio does not /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pinfolio /),
    });
  });

  test('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
  });

  test('opens copies of .spot files', () => {
    const [type] = infoPlist.UTExportedTypeDeclarations;

    expect(type.UTTypeTagSpecification['public.filename-extension']).toEqual(['spot']);
    expect(infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test('includes the collection in device backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('is entitled to Sign in with Apple', () => {
    expect(config.ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  test('runs in resizable iPad and Mac windows', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(infoPlist.UIRequiresFullScreen).toBe(false);
  });

  test('declares no tracking in its privacy manifest', () => {
    expect(config.ios.privacyManifests.NSPrivacyTracking).toBe(false);
  });

  test("does not link Google's sign-in SDK", () => {
    const { dependencies } = runJsonCommand('expo-modules-autolinking react-native-config -p ios');

    expect(dependencies).toHaveProperty('react-native-maps');
    expect(dependencies).not.toHaveProperty('react-native-nitro-google-signin');
  });
});

describe('the Android project', () => {
  // CAMERA and ACCESS_NETWORK_STATE are merged in later, from the libraries' own manifests.
  test('declares only the permissions that the app uses', () => {
    const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

    expect(permissions.map(getAndroidName).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('limits the storage permission to Android 9', () => {
    const permission = manifest['uses-permission'].find(
      (element) => getAndroidName(element) === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );

    expect(permission.$['android:maxSdkVersion']).toBe('28');
  });

  test.each(['camera', 'location', 'touchscreen'])('installs without %s hardware', (feature) => {
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': `android.hardware.${feature}`, 'android:required': 'false' },
    });
  });

  test.each(['application/vnd.pinfolio.spot+zip', 'application/zip', 'application/octet-stream'])(
    'opens content of type %s',
    (mimeType) => {
      const intentFilters = manifest.application[0].activity[0]['intent-filter'];

      expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
        $: { 'android:scheme': 'content', 'android:mimeType': mimeType },
      });
    },
  );

  test("raises AsyncStorage's size limit", () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('lets the date dialog follow dark mode', () => {
    const { style: styles } = config._internal.modResults.android.styles.resources;

    expect(styles.map(({ $ }) => $)).toContainEqual({
      name: 'DatePickerDialogTheme',
      parent: 'Theme.AppCompat.DayNight.Dialog',
    });
  });

  test('contains the Google Maps API key', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });
});
