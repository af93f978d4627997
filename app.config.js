const path = require('node:path');

const { version } = require('./package.json');

const LIGHT_BACKGROUND = '#F4EFE6';
const DARK_BACKGROUND = '#14161D';

const FIREBASE_VARIABLES = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];
const ANDROID_VARIABLES = ['GOOGLE_WEB_CLIENT_ID', 'GOOGLE_MAPS_API_KEY'];

const findMissingVariables = (names) => names.filter((name) => !process.env[name]?.trim());

function assertProductionVariables() {
  const isIosBuild = process.env.EAS_BUILD_PLATFORM === 'ios';
  const missingNames = findMissingVariables([
    ...FIREBASE_VARIABLES,
    ...(isIosBuild ? [] : ANDROID_VARIABLES),
  ]);
  if (missingNames.length > 0) {
    throw new Error(`The production build needs ${missingNames.join(', ')}. See docs/release.md.`);
  }
}

function getFirebaseConfig() {
  if (findMissingVariables(FIREBASE_VARIABLES).length > 0) return undefined;
  return {
    apiKey: process.env.FIREBASE_API_KEY,
    projectId: process.env.FIREBASE_PROJECT_ID,
    appId: process.env.FIREBASE_APP_ID,
  };
}

function createPlugins(resolvePath) {
  return [
    'expo-apple-authentication',
    // Built with Xcode 27, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pinfolio uses the camera to take a photo of a place you collect.',
        photosPermission: 'Pinfolio adds the photo you choose to a place you collect.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pinfolio uses your location to pin a place where you are and to show how far away your places are.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // Never shown. App Store Connect rejects a build that links Core Motion without this text.
        motionUsagePermission: 'Pinfolio does not read your motion or fitness activity.',
      },
    ],
    // The interface is in English, so its layout is not mirrored for right-to-left languages.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: resolvePath('assets/splash-light.png'),
        imageWidth: 220,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: resolvePath('assets/splash-dark.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    resolvePath('plugins/withDayNightDatePicker.js'),
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: '#9F4318', dark: '#E8743A' } } } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    resolvePath('plugins/withDurableAsyncStorage.js'),
    resolvePath('plugins/withLegacyCameraStorage.js'),
    resolvePath('plugins/withOptionalHardware.js'),
    resolvePath('plugins/withPrivacyManifest.js'),
    resolvePath('plugins/withSpotFileType.js'),
  ];
}

module.exports = ({ projectRoot }) => {
  if (process.env.EAS_BUILD_PROFILE === 'production') assertProductionVariables();

  // Paths are relative to the project root, which is dev/ for the development entry.
  const resolvePath = (filePath) =>
    `./${path.relative(projectRoot, path.join(__dirname, filePath))}`;
  const applicationId = process.env.APPLICATION_ID || 'app.pinfolio';

  return {
    name: 'Pinfolio',
    slug: 'pinfolio',
    scheme: 'pinfolio',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: applicationId,
      supportsTablet: true,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon-monochrome.png'),
        backgroundColor: DARK_BACKGROUND,
      },
      // The project template and libraries declare these, but the app never uses them.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
      ],
    },
    plugins: createPlugins(resolvePath),
    extra: {
      firebaseConfig: getFirebaseConfig(),
      googleWebClientId: process.env.GOOGLE_WEB_CLIENT_ID,
      hasGoogleMapsApiKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
      eas: { projectId: process.env.EAS_PROJECT_ID || undefined },
    },
  };
};
