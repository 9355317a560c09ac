import type { ExpoConfig } from 'expo/config';

const VERSION = '1.1.0';
const RELEASE_APP_ID = 'com.merrynook.app';
const DEVELOPMENT_API_URL = 'http://127.0.0.1:4000';

const ACCENT_COLOR = '#0E8557';
const LIGHT_CANVAS_COLOR = '#FAFAFA';
const DARK_CANVAS_COLOR = '#121215';

// Only the release variant has the store identifier, so no other build can be published.
const isRelease = process.env.APP_VARIANT === 'release';
const appId = isRelease ? RELEASE_APP_ID : `${RELEASE_APP_ID}.dev`;

const iosFirebaseFile = process.env.GOOGLE_SERVICES_PLIST || undefined;
const androidFirebaseFile = process.env.GOOGLE_SERVICES_JSON || undefined;

function readApiUrl(): string {
  const apiUrl = process.env.API_URL || DEVELOPMENT_API_URL;
  const pattern = isRelease ? /^https:\/\/[^/\s]\S*$/ : /^https?:\/\/[^/\s]\S*$/;
  if (!pattern.test(apiUrl)) {
    const scheme = isRelease ? 'https' : 'http or https';
    throw new Error(`API_URL must be an ${scheme} URL, but is "${process.env.API_URL ?? ''}".`);
  }
  return apiUrl.replace(/\/+$/, '');
}

function readBuildNumber(): number {
  const buildNumber = Number(process.env.BUILD_NUMBER || 1);
  if (!Number.isInteger(buildNumber) || buildNumber < 1) {
    throw new Error(
      `BUILD_NUMBER must be a positive integer, but is "${process.env.BUILD_NUMBER}".`,
    );
  }
  return buildNumber;
}

function listFirebasePlugins(): NonNullable<ExpoConfig['plugins']> {
  if (!iosFirebaseFile && !androidFirebaseFile) return [];
  // The plugins fail on whichever platform lacks its file.
  if (!iosFirebaseFile || !androidFirebaseFile) {
    throw new Error('Set both GOOGLE_SERVICES_PLIST and GOOGLE_SERVICES_JSON, or neither.');
  }
  return [
    '@react-native-firebase/app',
    '@react-native-firebase/crashlytics',
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
  ];
}

const firebasePlugins = listFirebasePlugins();

// A child may be watching when a permission prompt appears, so no text mentions the elf.
const permissionPlugins: NonNullable<ExpoConfig['plugins']> = [
  [
    'expo-image-picker',
    {
      cameraPermission: 'Merrynook uses the camera to take photos for your family’s album.',
      photosPermission: 'Merrynook adds the photos you choose to your family’s album.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'With “Save photo location” on, Merrynook notes where each new photo was taken.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

const config: ExpoConfig = {
  name: isRelease ? 'Merrynook' : 'Merrynook Dev',
  slug: 'merrynook',
  version: VERSION,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber: String(readBuildNumber()),
    supportsTablet: true,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // The share sheet's "Save Image" action needs this one.
      NSPhotoLibraryAddUsageDescription:
        'Merrynook saves a photo to your library when you choose Save Image.',
    },
  },
  android: {
    package: appId,
    versionCode: readBuildNumber(),
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Mods run in reverse order, so the first plugins can undo what the libraries add.
    './plugins/withoutRemotePush',
    './plugins/withAndroidStorage',
    ...permissionPlugins,
    ...firebasePlugins,
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_CANVAS_COLOR,
        dark: { backgroundColor: DARK_CANVAS_COLOR },
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl: readApiUrl(), hasFirebase: firebasePlugins.length > 0 },
};

export default config;
