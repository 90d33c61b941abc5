import * as Linking from 'expo-linking';
import { Share } from 'react-native';
import type { Device } from './types';

export function createLinks(origin: string): Device['links'] {
  return {
    origin,
    initial: Linking.getInitialURL,
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
    canOpen: Linking.canOpenURL,
    async open(url) {
      await Linking.openURL(url);
    },
    openSettings: Linking.openSettings,
    async share(message) {
      await Share.share({ message });
      return 'shared';
    },
  };
}
