import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { readBuildInfo } from './buildInfo';
import { haptics } from './haptics';
import { createLinks } from './links';
import { readLocale } from './locale';
import { location } from './location';
import { PhoneMap } from './map/PhoneMap';
import { notifications } from './notifications';
import { loadPasskeys } from './passkeys';
import { secureStore } from './secureStore';
import { hideSplash } from './splash';
import type { Device } from './types';

export function createPhoneDevice(): Device {
  const { apiUrl } = readBuildInfo();
  return {
    apiUrl,
    ...readLocale(),
    Map: PhoneMap,
    secureStore,
    storage: AsyncStorage,
    passkeys: loadPasskeys(),
    links: createLinks(apiUrl),
    location,
    notifications,
    haptics,
    newUuid: randomUUID,
    hideSplash,
  };
}
