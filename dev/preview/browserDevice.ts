import type { Device, KeyValueStore, Passkeys } from '@seatfolk/mobile-app/device/types';
import { StandInMap } from './map/StandInMap';
import { phoneState } from './phoneState';

// Session storage is what makes each tab its own person.
const tabStorage: KeyValueStore = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

async function answerOf(prompt: Promise<Credential | null>): Promise<{ id: string } | null> {
  try {
    return ((await prompt) as PublicKeyCredential).toJSON();
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return null;
    throw error;
  }
}

const passkeys: Passkeys = {
  create(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as PublicKeyCredentialCreationOptionsJSON,
    );
    return answerOf(navigator.credentials.create({ publicKey }));
  },
  get(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as PublicKeyCredentialRequestOptionsJSON,
    );
    return answerOf(navigator.credentials.get({ publicKey }));
  },
};

const handOver = async (lastHandOver: string): Promise<void> => phoneState.update({ lastHandOver });

const links: Device['links'] = {
  origin: location.origin,
  initial: async () => location.href,
  subscribe: () => () => {},
  canOpen: async (url) => !url.startsWith('whatsapp:') || phoneState.get().hasWhatsApp,
  open: handOver,
  openSettings: () => handOver('Settings'),
  async share(text) {
    await handOver(text);
    await navigator.clipboard.writeText(text);
    return 'copied';
  },
};

const geolocation: Device['location'] = {
  async current({ mayAsk }) {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    if (!mayAsk && state !== 'granted') return null;
    return new Promise((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy }),
        (error) =>
          error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)),
        { timeout: 10_000, maximumAge: 60_000 },
      ),
    );
  },
};

export function createBrowserDevice(apiUrl: string): Device {
  const { hour12, timeZone } = new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    apiUrl,
    region: new Intl.Locale(navigator.language).maximize().region ?? null,
    uses24HourClock: !hour12,
    timeZone: () => timeZone,
    Map: StandInMap,
    secureStore: tabStorage,
    storage: tabStorage,
    // The relying party is localhost, and an IP address can be none.
    passkeys:
      'PublicKeyCredential' in window && location.hostname === 'localhost' ? passkeys : null,
    links,
    location: geolocation,
    notifications: {
      permission: async () => phoneState.get().notificationPermission,
      async requestPermission() {
        phoneState.update({ notificationPermission: 'granted' });
        return 'granted';
      },
      show: ({ title }) => handOver(`Alert: ${title}`),
      onOpened: () => () => {},
      clear: async () => {},
    },
    haptics: {
      success: () => navigator.vibrate?.(30),
      warning: () => navigator.vibrate?.([30, 60, 30]),
    },
    newUuid: () => crypto.randomUUID(),
    hideSplash: () => {},
  };
}
