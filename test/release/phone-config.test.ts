import { execFileSync } from 'node:child_process';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { ROOT } from '../../dev/run/settings';

// With the config plugins run, so this is what the native projects would hold.
const config = JSON.parse(
  execFileSync('expo', ['config', '--type', 'introspect', '--json'], {
    cwd: path.join(ROOT, 'apps/mobile'),
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_LINK_DOMAIN: 'go.example.com',
      EXPO_PUBLIC_MAPS_IOS_KEY: 'AIzaApple',
      EXPO_PUBLIC_MAPS_ANDROID_KEY: 'AIzaAndroid',
    },
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('it has its own name, ids, icon and splash, and runs on tablets', async () => {
  const id = 'app.banquette.mobile';
  expect(config).toMatchObject({
    name: 'Banquette',
    ios: { bundleIdentifier: id, supportsTablet: true },
    android: { package: id },
  });
  expect(await sharp(config.icon).metadata()).toMatchObject({ width: 1024, height: 1024 });
  expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
});

test('iOS asks only for what the app uses, in our own words', () => {
  // The development launcher adds this one, with a build step that strips it from a release.
  const { NSLocalNetworkUsageDescription, ...shipped } = ios.infoPlist;
  expect(NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  const asked = Object.entries(shipped).filter(([key]) => key.endsWith('UsageDescription'));
  expect(asked.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
    'Calendars',
    'CalendarsWriteOnlyAccess',
    'Camera',
    'LocationWhenInUse',
    'PhotoLibrary',
  ]);
  expect(asked.filter(([, text]) => text.includes('PRODUCT_NAME'))).toEqual([]);
});

test('Android asks only for what the app uses, and backs nothing up', () => {
  const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(kept.map(({ $ }) => $['android:name'].split('.').pop()).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(application.$['android:allowBackup']).toBe('false');
});

test('invites on the configured domain open the app, and each platform has its Maps key', () => {
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:go.example.com']);
  const verified = application.activity[0]['intent-filter'].find(
    ({ $ }) => $?.['android:autoVerify'] === 'true',
  );
  expect(verified.data[0].$).toMatchObject({
    'android:host': 'go.example.com',
    'android:pathPrefix': '/invite/',
  });
  expect(ios.infoPlist.GMSApiKey).toBe('AIzaApple');
  expect(application['meta-data'].map(({ $ }) => $['android:value'])).toContain('AIzaAndroid');
});

test('the privacy manifest declares what is collected, and no tracking', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes, NSPrivacyAccessedAPITypes } =
    config.ios.privacyManifests;
  const linked = NSPrivacyCollectedDataTypes.filter((type) => type.NSPrivacyCollectedDataTypeLinked);
  expect(
    linked.map((type) => type.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', '')),
  ).toEqual(
    expect.arrayContaining([
      'PurchaseHistory',
      'PreciseLocation',
      'EmailAddress',
      'PhoneNumber',
      'UserID',
      'PhotosorVideos',
      'OtherUserContent',
    ]),
  );
  expect(NSPrivacyAccessedAPITypes.flatMap((type) => type.NSPrivacyAccessedAPITypeReasons)).toEqual([
    'CA92.1',
    'C617.1',
    '35F9.1',
  ]);
  expect(NSPrivacyTracking).toBe(false);
});
