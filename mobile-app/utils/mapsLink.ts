import type { Place } from '@seatfolk/core';

/** Opens the exact point in the phone's maps app. The label only names the pin. */
export function mapsLink({ lat, lon, label }: Place, system: string): string {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Android ends the label at its first bracket, even an encoded one.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return system === 'ios'
    ? `https://maps.apple.com/?ll=${point}&q=${name}`
    : `geo:${point}?q=${point}(${name})`;
}
