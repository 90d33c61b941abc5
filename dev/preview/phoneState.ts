import type { Permission } from '@seatfolk/mobile-app/device/types';

/** What a real phone would know, and a browser has to be told. Each tab has its own. */
export interface PhoneState {
  hasWhatsApp: boolean;
  notificationPermission: Permission;
  /** What the app last handed to the phone: a call, a WhatsApp link, a share or an alert. */
  lastHandOver: string | null;
}

const KEY = 'preview.phone';
const listeners = new Set<() => void>();

let state: PhoneState = {
  hasWhatsApp: true,
  notificationPermission: 'undetermined',
  ...(JSON.parse(sessionStorage.getItem(KEY) ?? '{}') as Partial<PhoneState>),
  lastHandOver: null,
};

export const phoneState = {
  get: (): PhoneState => state,
  update(change: Partial<PhoneState>): void {
    state = { ...state, ...change };
    const { lastHandOver, ...settings } = state;
    sessionStorage.setItem(KEY, JSON.stringify(settings));
    for (const listener of listeners) listener();
  },
  subscribe(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
