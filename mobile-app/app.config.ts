// Expo compiles this file alone; tsx lets it import other TypeScript.
import 'tsx/cjs';
import { APP_SCHEME } from '@seatfolk/core';
import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/settings';
import { withoutRemotePush } from './config/withoutRemotePush';
import { withWhatsAppQuery } from './config/withWhatsAppQuery';
import { colors } from './design-system/tokens';
import type { BuildInfo } from './device/buildInfo';
import { version } from './package.json';

const APP_ID = 'app.seatfolk';

/** Both stores want it higher in each upload. */
const BUILD_NUMBER = 2;

/** Expo's template and the libraries ask for these, and Seatfolk uses none. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'com.google.android.c2dm.permission.RECEIVE',
];

export default function appConfig(): ExpoConfig {
  const { api, mapsKeys } = readBuildSettings(process.env);
  // The systems trust a host with links and passkeys only over https.
  const host = api.protocol === 'https:' ? api.hostname : null;
  // Metro caches an inlined process.env value. `extra` is read afresh by every build.
  const extra: BuildInfo = {
    apiUrl: api.origin,
    hasMapsKey: { ios: Boolean(mapsKeys.ios), android: Boolean(mapsKeys.android) },
  };

  const config: ExpoConfig = {
    name: 'Seatfolk',
    slug: 'seatfolk',
    version,
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.page,
    primaryColor: colors.accentFill,
    icon: './assets/icon.png',
    extra,
    experiments: { reactCompiler: true },
    ios: {
      bundleIdentifier: APP_ID,
      buildNumber: String(BUILD_NUMBER),
      associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      versionCode: BUILD_NUMBER,
      // The cached rides hold other people's phone numbers.
      allowBackup: false,
      blockedPermissions: UNUSED_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: colors.accentFill,
      },
      intentFilters: host
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: [{ scheme: 'https', host, pathPrefix: '/r/' }],
            },
          ]
        : [],
    },
    plugins: [
      // Built with Xcode 27, an app without the scene lifecycle does not launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 104, backgroundColor: colors.page },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Seatfolk uses your location to fill in your pickup and to show places and rides near you.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never shown. expo-location links CoreMotion, so the App Store refuses a build without it.
          motionUsagePermission: 'Seatfolk does not read your motion or fitness activity.',
        },
      ],
      // The app is in English, so a phone set to Urdu or Arabic must not mirror it.
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: './assets/notification-icon.png', color: colors.accentFill }],
      [
        'react-native-maps',
        { iosGoogleMapsApiKey: mapsKeys.ios, androidGoogleMapsApiKey: mapsKeys.android },
      ],
    ],
  };
  return withoutRemotePush(withWhatsAppQuery(config));
}
