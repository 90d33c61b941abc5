import type { SignIn, User } from '@seatfolk/core';
import type { Device, KeyValueStore } from '../device/types';

const TOKEN_KEY = 'seatfolk.token';

/** Everything that the app keeps about a person, besides the token. */
export const STORAGE_KEYS = {
  user: 'seatfolk.user',
  cache: 'seatfolk.cache',
  recentPlaces: 'seatfolk.recentPlaces',
  lastSearch: 'seatfolk.lastSearch',
  askedToNotify: 'seatfolk.askedToNotify',
  requester: 'seatfolk.requester',
} as const;

export async function readJson<T>(storage: KeyValueStore, key: string): Promise<T | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null') as T | null;
}

export async function loadSignIn({ secureStore, storage }: Device): Promise<SignIn | null> {
  const [token, user] = await Promise.all([
    secureStore.getItem(TOKEN_KEY),
    readJson<User>(storage, STORAGE_KEYS.user),
  ]);
  return token && user?.id ? { token, user } : null;
}

/** The random value that ties a sign-in code to this phone, even if the app is closed meanwhile. */
export async function requesterOf({ storage, newUuid }: Device): Promise<string> {
  const requester = (await storage.getItem(STORAGE_KEYS.requester)) ?? newUuid();
  await storage.setItem(STORAGE_KEYS.requester, requester);
  return requester;
}

async function wipe({ secureStore, storage }: Device): Promise<void> {
  await Promise.all([
    secureStore.removeItem(TOKEN_KEY),
    ...Object.values(STORAGE_KEYS).map((key) => storage.removeItem(key)),
  ]);
}

export async function saveSignIn(device: Device, { token, user }: SignIn): Promise<void> {
  // The app may have been killed in the middle of the last person's sign-out.
  await wipe(device);
  await device.storage.setItem(STORAGE_KEYS.user, JSON.stringify(user));
  await device.secureStore.setItem(TOKEN_KEY, token);
}

export interface PersonalStorage extends KeyValueStore {
  /** Removes everything and ignores later writes, such as a delayed save of the cache. */
  erase(): Promise<void>;
}

export function openPersonalStorage(device: Device): PersonalStorage {
  let isErased = false;
  return {
    getItem: (key) => device.storage.getItem(key),
    removeItem: (key) => device.storage.removeItem(key),
    async setItem(key, value) {
      if (!isErased) await device.storage.setItem(key, value);
    },
    async erase() {
      if (isErased) return;
      isErased = true;
      await wipe(device);
    },
  };
}
