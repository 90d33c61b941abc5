import * as Location from 'expo-location';
import type { Device } from './types';

const LONGEST_FIX_MS = 15_000;

const FIX: Location.LocationOptions = {
  accuracy: Location.Accuracy.Balanced,
  // Screens also locate unasked, and Android's "turn on location" dialog would return at each refusal.
  mayShowUserSettingsDialog: false,
};

/** expo-location takes no time limit, and indoors a fix may never come. */
function fixInTime(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No location fix in time.')), LONGEST_FIX_MS);
    void Location.getCurrentPositionAsync(FIX)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: Device['location'] = {
  permission: async () => (await Location.getForegroundPermissionsAsync()).status,
  async current() {
    // On Android even a needless request pauses the app, and each return to it asks for a position.
    const isAllowed =
      (await Location.getForegroundPermissionsAsync()).granted ||
      (await Location.requestForegroundPermissionsAsync()).granted;
    if (!isAllowed) return null;
    const { coords } = await fixInTime();
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
