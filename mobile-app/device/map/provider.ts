import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { readBuildInfo } from '../buildInfo';

/**
 * Whose map this build can draw. A release always has Google's. Expo Go brings its own: Google's on
 * Android and Apple's on iOS. Android has no other, and crashes if one is mounted without a key.
 */
export function mapProvider(): 'google' | 'apple' | null {
  const { hasMapsKey } = readBuildInfo();
  if (Platform.OS === 'ios') return hasMapsKey.ios && !isRunningInExpoGo() ? 'google' : 'apple';
  return hasMapsKey.android || isRunningInExpoGo() ? 'google' : null;
}
