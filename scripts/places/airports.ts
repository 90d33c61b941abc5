import { metersBetween } from '@seatfolk/core';

import { wordsOf } from '../../mobile-app/services/places/words';
import { CORRECTIONS, STORED_IDS } from './airportCorrections';
import { readAirportSources, type Airport } from './airportSources';
import { indianCityNames, type CityNames } from './indianNames';
import type { NamedPlace } from './namedPlace';

const SERVES_WITHIN_METERS = 80_000;

/** With " Airport (LHR)" after it, this much fits on a ride's card. */
const LONGEST_NAME = 20;

const IMPORTANCE_IN_INDIA: Record<string, number> = { large_airport: 1, medium_airport: 0.75 };
const USUAL_IMPORTANCE = 0.6;

/** "Pune Airport / Lohagaon Air Force Station" is Pune Airport. */
function fullNames({ names }: Airport): string[] {
  return names.map((name) => name.replace(/(Airport)\s*[/(,].*$/, '$1'));
}

/** "Noida International Airport" is Noida. */
function bareName(airport: Airport): string {
  const bare = fullNames(airport).map((name) =>
    name
      .replace(/\b(Interna[tc]ional|Airport|Aeropuerto)\b|\//g, ' ')
      .replace(/\s+/g, ' ')
      .trim(),
  );
  return bare.find(({ length }) => length <= LONGEST_NAME) ?? '';
}

/** Indian airports often go by the name of the airfield that they share: Palam, Dum Dum. */
function airfieldNames({ keywords }: Airport): string[] {
  return keywords
    .map((keyword) => keyword.replace('Air Force Station', 'Airport'))
    .filter((keyword) => keyword.endsWith(' Airport'));
}

/** A keyword of one capitalised word is a town that the airport stands in or serves. */
function nearbyTowns({ keywords }: Airport): string[] {
  return keywords.filter((keyword) => /^[A-Z][a-z]+$/.test(keyword));
}

/** The largest city nearby that the airport is named after: Brussels, though it is in Zaventem. */
function namesakeOf(airport: Airport, cities: NamedPlace[]): string | undefined {
  const spaced = (name: string): string => ` ${wordsOf(name).join(' ')} `;
  const text = spaced([...airport.names, airport.town].join(' '));
  return cities
    .filter(({ place }) => metersBetween(airport, place) <= SERVES_WITHIN_METERS)
    .sort((a, b) => b.importance - a.importance)
    .find(({ place }) => text.includes(spaced(place.label)))?.place.label;
}

function cityOf(airport: Airport, cities: NamedPlace[]): CityNames {
  const towns = airport.town.replace(/^Ciudad de (?=\p{Lu})/u, '').split(/\s*[/(),]\s*/);
  const corrected = CORRECTIONS[airport.code]?.city;
  const town = towns[0] || bareName(airport);
  if (airport.country === 'IN') return indianCityNames(corrected ?? town);
  return { present: corrected ?? namesakeOf(airport, cities) ?? town, others: towns };
}

function toNamed(airport: Airport, city: CityNames, sharesCity: boolean): NamedPlace {
  const { code, lat, lon, country, timeZone } = airport;
  const { name, aliases = [] } = CORRECTIONS[code] ?? {};
  const inIndia = country === 'IN';
  const label = `${name ?? ((sharesCity && bareName(airport)) || city.present)} Airport (${code})`;
  return {
    place: { label, lat, lon, sourceId: STORED_IDS[code] ?? `iata:${code}` },
    kind: 'airport',
    area: city.present,
    areaAliases: [...city.others, ...nearbyTowns(airport)].join(' '),
    country,
    timeZone,
    importance: (inIndia && IMPORTANCE_IN_INDIA[airport.size]) || USUAL_IMPORTANCE,
    aliases: [code, ...fullNames(airport), ...aliases, ...(inIndia ? airfieldNames(airport) : [])],
  };
}

/** Each is labelled by its city and code, or by its own name where the city has several. */
export async function readAirports(cities: NamedPlace[]): Promise<NamedPlace[]> {
  const served = (await readAirportSources()).map((airport) => ({
    airport,
    city: cityOf(airport, cities),
  }));
  return served.map(({ airport, city }) => {
    const ofCity = served.filter(
      (other) => other.city.present === city.present && other.airport.timeZone === airport.timeZone,
    );
    return toNamed(airport, city, ofCity.length > 1);
  });
}
