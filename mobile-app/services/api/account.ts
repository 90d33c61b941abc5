import type { PasskeySummary, Profile, ProfileInput, User } from '@seatfolk/core';
import type { Send } from './client';

export interface AccountApi {
  read(): Promise<User>;
  saveProfile(profile: ProfileInput): Promise<User>;
  editProfile(changes: Partial<Profile>): Promise<User>;
  delete(): Promise<void>;
  registerPushDevice(deviceInterest: string): Promise<void>;
  passkeys(): Promise<{ passkeys: PasskeySummary[] }>;
  removePasskey(passkeyId: string): Promise<void>;
}

export function accountApi(send: Send): AccountApi {
  return {
    read: () => send('GET', '/me'),
    saveProfile: (data) => send('PUT', '/me', { data }),
    editProfile: (data) => send('PATCH', '/me', { data }),
    delete: () => send('DELETE', '/me'),
    registerPushDevice: (deviceInterest) =>
      send('PUT', '/me/push-device', { data: { deviceInterest } }),
    passkeys: () => send('GET', '/me/passkeys'),
    removePasskey: (passkeyId) => send('DELETE', `/me/passkeys/${passkeyId}`),
  };
}
