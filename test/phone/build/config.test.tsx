import { beforeAll, describe, expect, test } from '@jest/globals';
import { readBuildSettings } from '../../../mobile-app/config/settings';
import { expo, RELEASE } from '../support/expo';

type Element = { $: Record<string, string> };

async function introspect(settings: Record<string, string>) {
  const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json'], settings));
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { config, ...ios, manifest, application: manifest.application[0] };
}

describe('a release', () => {
  let release: Awaited<ReturnType<typeof introspect>>;
  beforeAll(async () => {
    release = await introspect({ ...RELEASE, EXPO_PUBLIC_API_URL: 'https://seatfolk.example/' });
  });

  test('carries its identifiers, the server’s address and the Maps keys', () => {
    expect(release.config).toMatchObject({
      name: 'Seatfolk',
      ios: { bundleIdentifier: 'app.seatfolk' },
      android: { package: 'app.seatfolk' },
      extra: { apiUrl: 'https://seatfolk.example', hasMapsKey: { ios: true, android: true } },
    });
    expect(release.infoPlist).toMatchObject({
      GMSApiKey: 'ios-maps-key',
      UIUserInterfaceStyle: 'Dark',
    });
    expect(release.application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-maps-key' },
    });
  });

  test('starts from Expo’s scene delegate, as Xcode 27 requires', () => {
    expect(release.infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    });
  });

  test('may ask whether WhatsApp is installed', () => {
    expect(release.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
    expect(release.manifest.queries).toContainEqual({
      intent: [
        {
          action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
          data: [{ $: { 'android:scheme': 'whatsapp', 'android:host': 'send' } }],
        },
      ],
    });
  });

  test('opens ride links and shares passkeys with the server on iOS, with no push entitlement', () => {
    expect(release.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('seatfolk');
    expect(release.entitlements).toEqual({
      'com.apple.developer.associated-domains': [
        'applinks:seatfolk.example',
        'webcredentials:seatfolk.example',
      ],
    });
  });

  test('opens ride links on Android', () => {
    const [, ...links] = release.application.activity[0]['intent-filter'];
    expect(links).toMatchObject([
      { data: [{ $: { 'android:scheme': 'seatfolk' } }] },
      {
        $: { 'android:autoVerify': 'true' },
        data: [
          {
            $: {
              'android:scheme': 'https',
              'android:host': 'seatfolk.example',
              'android:pathPrefix': '/r/',
            },
          },
        ],
      },
    ]);
  });

  test('asks iOS for location only while in use, and never runs in the background', () => {
    const purposes = Object.keys(release.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    // The App Store wants the motion text of every app that links expo-location.
    expect(purposes.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
    expect(release.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('asks Android only for what it uses, and stays out of backups', () => {
    const asked = release.manifest['uses-permission']
      .filter(({ $ }: Element) => $['tools:node'] !== 'remove')
      .map(({ $ }: Element) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(release.application.$['android:allowBackup']).toBe('false');
  });

  test('is refused without its settings, each of them named', async () => {
    await expect(introspect({})).rejects.toThrow(
      /EXPO_PUBLIC_API_URL is not set.*GOOGLE_MAPS_ANDROID_KEY is not set.*GOOGLE_MAPS_IOS_KEY is not set/s,
    );
  });

  test.each([
    ['EXPO_PUBLIC_API_URL', 'http://seatfolk.example', 'must start with https://'],
    ['EXPO_PUBLIC_API_URL', 'seatfolk.example', 'must be an address'],
    ['EXPO_PUBLIC_API_URL', 'https://seatfolk.example/api', 'must be an address with no path'],
    ['GOOGLE_MAPS_IOS_KEY', ' ', 'is not set'],
  ])('is refused when %s is "%s"', (name, value, problem) => {
    expect(() => readBuildSettings({ ...RELEASE, [name]: value })).toThrow(`${name} ${problem}`);
  });
});

test('a development build takes a plain http address and no Maps keys', async () => {
  const apiUrl = 'http://127.0.0.1:4000';
  const { config } = await introspect({ APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: apiUrl });
  expect(config.extra).toMatchObject({ apiUrl, hasMapsKey: { ios: false, android: false } });
  expect(config.ios.associatedDomains).toBeUndefined();
});
