export interface BuildSettings {
  api: URL;
  mapsKeys: { ios?: string; android?: string };
}

function addressProblem(address: string | undefined, isRelease: boolean): string | null {
  if (!address) return 'is not set. It is the PUBLIC_URL of your server';
  const url = URL.canParse(address) ? new URL(address) : null;
  if (!url?.protocol.startsWith('http') || url.href !== `${url.origin}/`)
    return 'must be an address with no path, such as https://rides.example.com';
  return isRelease && url.protocol !== 'https:' ? 'must start with https://' : null;
}

/** Reads a build's settings, or throws with a line for each one that is missing or wrong. */
export function readBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  const read = (name: string): string | undefined => env[name]?.trim() || undefined;
  const isRelease = read('APP_VARIANT') !== 'development';
  const address = read('EXPO_PUBLIC_API_URL');
  const mapsKeys = { ios: read('GOOGLE_MAPS_IOS_KEY'), android: read('GOOGLE_MAPS_ANDROID_KEY') };

  const wrongAddress = addressProblem(address, isRelease);
  const problems = [
    wrongAddress && `EXPO_PUBLIC_API_URL ${wrongAddress}.`,
    isRelease && !mapsKeys.android && 'GOOGLE_MAPS_ANDROID_KEY is not set.',
    isRelease && !mapsKeys.ios && 'GOOGLE_MAPS_IOS_KEY is not set.',
  ].filter(Boolean);
  if (address && problems.length === 0) return { api: new URL(address), mapsKeys };

  throw new Error(
    [
      `Seatfolk cannot make a ${isRelease ? 'release' : 'development'} build:`,
      ...problems.map((problem) => `  ${problem}`),
      'Put the settings in the environment or in mobile-app/.env; see docs/phone.md.',
    ].join('\n'),
  );
}
