import * as Location from 'expo-location';
import type { Device } from './types';

const LONGEST_FIX_MS = 15_000;

/** expo-location takes no time limit, and indoors a fix may never come. */
function fixInTime(mayAsk: boolean): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No location fix in time.')), LONGEST_FIX_MS);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy[mayAsk ? 'High' : 'Balanced'],
      mayShowUserSettingsDialog: mayAsk,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: Device['location'] = {
  async current({ mayAsk }) {
    // On Android even a needless request pauses the app, and each return to it asks for a position.
    const isAllowed =
      (await Location.getForegroundPermissionsAsync()).granted ||
      (mayAsk && (await Location.requestForegroundPermissionsAsync()).granted);
    if (!isAllowed) return null;
    const { coords } = await fixInTime(mayAsk);
    return { lat: coords.latitude, lon: coords.longitude, accuracyMeters: coords.accuracy ?? 0 };
  },
};
