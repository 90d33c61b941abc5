import { getCalendars, getLocales } from 'expo-localization';
import type { Device } from './types';

export function readLocale(): Pick<Device, 'region' | 'uses24HourClock' | 'timeZone'> {
  return {
    region: getLocales()[0].regionCode,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
    timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  };
}
