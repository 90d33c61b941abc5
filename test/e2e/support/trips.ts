import { DAY, HOUR, MINUTE } from '@seatfolk/core';

export const CAMPUS = {
  label: 'Indian Institute of Science',
  lat: 13.0219,
  lon: 77.5671,
  sourceId: 'campus',
};
export const AIRPORT = {
  label: 'Bengaluru Airport (BLR)',
  lat: 13.1979,
  lon: 77.7063,
  sourceId: 'airport',
};

/** The card of a ride from the campus to the airport. */
export const AIRPORT_RIDE = /^Indian Institute of Science to Bengaluru Airport/;

/** A time such as 09:00, tomorrow in India, where the browsers are. */
export function tomorrowAt(time: string) {
  const date = new Date(Date.now() + 5.5 * HOUR + DAY).toISOString().slice(0, 10);
  return new Date(`${date}T${time}:00+05:30`).toISOString();
}

export function inMinutes(minutes: number) {
  return new Date(Date.now() + minutes * MINUTE).toISOString();
}
