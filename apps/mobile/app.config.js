const path = require('node:path');

const BUNDLE_ID = 'app.banquette.mobile';
const PAGE_COLOR = '#0A0A0A';
const CAMERA_REASON = 'Door staff use the camera to scan booking and ticket codes.';

/** Absolute, so that another project can extend this config. @type {(name: string) => string} */
const asset = (name) => path.join(__dirname, 'assets', name);

// The app reads these through expo-constants, and lib/settings.ts validates them.
const settings = Object.fromEntries(
  Object.entries(process.env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([name, value]) => name?.startsWith('EXPO_PUBLIC_') && value),
);
const linkDomains = settings.EXPO_PUBLIC_LINK_DOMAIN ? [settings.EXPO_PUBLIC_LINK_DOMAIN] : [];

// Reviews and photos are shown under a name, so they count as linked to the person too.
const COLLECTED_DATA = [
  'PurchaseHistory',
  'CoarseLocation',
  'PreciseLocation',
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
];

/** @type {(type: string, linked: boolean) => object} */
const collected = (type, linked) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: linked,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    ...COLLECTED_DATA.map((type) => collected(type, true)),
    collected('CrashData', false),
  ],
  NSPrivacyAccessedAPITypes: Object.entries({
    UserDefaults: 'CA92.1',
    FileTimestamp: 'C617.1',
    SystemBootTime: '35F9.1',
  }).map(([category, reason]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  })),
};

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Banquette',
  slug: 'banquette',
  version: require('./package.json').version,
  scheme: 'banquette',
  platforms: ['ios', 'android', 'web'],
  icon: asset('icon.png'),
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  ios: {
    bundleIdentifier: BUNDLE_ID,
    supportsTablet: true,
    associatedDomains: linkDomains.map((domain) => `applinks:${domain}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: BUNDLE_ID,
    // A backup would carry the session and the door codes off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: PAGE_COLOR },
    // Libraries ask for these, but photos and calendar entries go through the system's own screens.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkDomains.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: ['/invite/', '/transfer/'].map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: PAGE_COLOR },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-localization',
    ['expo-splash-screen', { image: asset('splash-icon.png'), imageWidth: 220, backgroundColor: PAGE_COLOR }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo for your profile, your venue or an event.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location shows the venues near you, or places your venue on the map.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: 'Add a booking to your calendar.',
        writeOnlyCalendarPermission: 'Add a booking to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: settings.EXPO_PUBLIC_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: settings.EXPO_PUBLIC_MAPS_ANDROID_KEY,
      },
    ],
  ],
  extra: { settings },
};
