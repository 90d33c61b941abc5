import { isTimeZone, offsetAt, type Place } from '@seatfolk/core';

import { listingOf, nearestListed } from './catalogue';
import { currencyOf } from './countries';

export interface LocalCustoms {
  timeZone: string;
  currency: string | null;
}

/** Near a border the nearest listed place may lie across it, so the phone's own clock decides. */
const PHONE_ZONE_METERS = 100_000;

/** The same clocks under the names that a phone with older zone data knows. */
const OLDER_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

function nameKnownHere(timeZone: string): string | undefined {
  return [timeZone, OLDER_NAMES[timeZone]].find((name) => name && isTimeZone(name));
}

function clocksAgree(timeZone: string, phoneZone: string, now: number): boolean {
  const [there, here] = [timeZone, phoneZone].map(nameKnownHere);
  return there && here ? offsetAt(now, there) === offsetAt(now, here) : false;
}

/** The clock and the money at a place. A zone that this phone cannot read gives way to its own. */
export function customsAt(place: Place, phoneZone: string, now: number): LocalCustoms {
  const listed = listingOf(place);
  const onPhoneTime =
    !listed &&
    nearestListed(place, PHONE_ZONE_METERS, ({ timeZone }) =>
      clocksAgree(timeZone, phoneZone, now),
    );
  if (onPhoneTime) return { timeZone: phoneZone, currency: currencyOf(onPhoneTime.country) };

  const local = listed ?? nearestListed(place, Infinity);
  return {
    timeZone: (local && nameKnownHere(local.timeZone)) ?? phoneZone,
    currency: local && currencyOf(local.country),
  };
}
