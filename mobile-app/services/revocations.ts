import type { Device } from '../device/types';
import { createApi } from './api';
import { hasCode } from './api/client';
import { readJson } from './personalStorage';

// Tokens that were signed out of on this phone, and that the server may still honour.
const KEY = 'seatfolk.tokensToRevoke';
const RETRY_MS = 5000;

async function pendingOn({ secureStore }: Device): Promise<string[]> {
  return (await readJson<string[]>(secureStore, KEY)) ?? [];
}

async function revoke(device: Device, token: string): Promise<void> {
  try {
    await createApi({ baseUrl: device.apiUrl, token }).auth.signOut();
  } catch (error) {
    if (!hasCode(error, 'unauthenticated'))
      return void setTimeout(() => revoke(device, token), RETRY_MS);
  }
  const others = (await pendingOn(device)).filter((pending) => pending !== token);
  if (others.length > 0) await device.secureStore.setItem(KEY, JSON.stringify(others));
  else await device.secureStore.removeItem(KEY);
}

/** Resolves once the token is noted down. The server is told as soon as it can be reached. */
export async function revokeEventually(device: Device, token: string): Promise<void> {
  await device.secureStore.setItem(KEY, JSON.stringify([...(await pendingOn(device)), token]));
  void revoke(device, token);
}

export async function resumeRevoking(device: Device): Promise<void> {
  for (const token of await pendingOn(device)) await revoke(device, token);
}
