import Constants from 'expo-constants';

/** What app.config.ts tells the running app, through the config's `extra`. */
export interface BuildInfo {
  apiUrl: string;
  hasMapsKey: { ios: boolean; android: boolean };
}

export function readBuildInfo(): BuildInfo {
  return Constants.expoConfig?.extra as BuildInfo;
}
