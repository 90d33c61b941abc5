import type { Place } from '@seatfolk/core';
import type { Device } from '../../device/types';
import type { RouteEnd } from '../../navigation/routes';
import { serverNow } from '../../services/clock';
import { countryOfZone, currencyOf } from '../../services/places/countries';
import { customsAt, type LocalCustoms } from '../../services/places/localCustoms';
import { defaultDeparture, rezoned } from '../../utils/departure';

/** What the Search form and the ride form share. The zone and the currency follow the pickup. */
export interface TripValues extends Record<RouteEnd, Place | null>, LocalCustoms {
  departAt: string;
  /** False while the time is only the default, which means “soon” wherever the pickup is. */
  isTimeChosen: boolean;
}

function customsFor(pickup: Place | null, device: Device): LocalCustoms {
  const timeZone = device.timeZone();
  if (pickup) return customsAt(pickup, timeZone, serverNow());
  return { timeZone, currency: currencyOf(countryOfZone(timeZone) ?? device.region ?? '') };
}

interface Trip extends Partial<Record<RouteEnd, Place>> {
  departAt?: string;
  timeZone?: string | null;
}

export function tripValuesOf(
  { pickup, destination, departAt, timeZone }: Trip,
  device: Device,
): TripValues {
  const customs = customsFor(pickup ?? null, device);
  return {
    pickup: pickup ?? null,
    destination: destination ?? null,
    departAt: departAt ?? defaultDeparture(serverNow()),
    isTimeChosen: departAt !== undefined,
    timeZone: timeZone ?? customs.timeZone,
    currency: customs.currency,
  };
}

/** All that changes with the pickup. A chosen 5:30 stays 5:30, on the new pickup's clocks. */
export function startingFrom(
  pickup: Place | null,
  trip: TripValues,
  device: Device,
): Partial<TripValues> {
  const customs = customsFor(pickup, device);
  const departAt = trip.isTimeChosen
    ? rezoned(trip.departAt, trip.timeZone, customs.timeZone, serverNow())
    : trip.departAt;
  return { pickup, departAt, ...customs };
}
