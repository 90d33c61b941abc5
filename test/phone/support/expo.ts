import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const APP_FOLDER = join(__dirname, '../../../mobile-app');

export const RELEASE = {
  EXPO_PUBLIC_API_URL: 'https://seatfolk.example',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
};

/** Runs Expo's command line on the phone app, with these settings and none of the developer's. */
export async function expo(args: string[], settings: Record<string, string>) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...args],
    {
      cwd: APP_FOLDER,
      env: {
        PATH: process.env.PATH,
        HOME: process.env.HOME,
        TMPDIR: process.env.TMPDIR,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        ...settings,
      },
    },
  );
  return stdout;
}
