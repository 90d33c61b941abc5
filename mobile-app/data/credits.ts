export interface NamedLink {
  name: string;
  url: string;
}

export interface PlaceCredit {
  what: string;
  source: NamedLink;
  licence: NamedLink;
}

const CC_BY = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const ODBL = { name: 'ODbL 1.0', url: 'https://opendatacommons.org/licenses/odbl/1-0/' };
const MIT = { name: 'MIT', url: 'https://opensource.org/license/mit' };

export const PLACE_CREDITS: PlaceCredit[] = [
  {
    what: 'Cities and towns',
    source: { name: 'GeoNames', url: 'https://www.geonames.org/' },
    licence: CC_BY,
  },
  {
    what: 'Airports',
    source: {
      name: 'Airport Data JS, by Aashish Vivekanand',
      url: 'https://github.com/aashishvanand/airport-data-js',
    },
    licence: CC_BY,
  },
  {
    what: 'Airport positions',
    source: { name: 'OurAirports', url: 'https://ourairports.com/' },
    licence: { name: 'Public domain', url: 'https://ourairports.com/data/' },
  },
  {
    what: 'Countries',
    source: {
      name: 'World countries, by Mohammed Le Doze',
      url: 'https://mledoze.github.io/countries/',
    },
    licence: ODBL,
  },
  {
    what: 'Time zones',
    source: {
      name: 'Countries and timezones',
      url: 'https://github.com/manuelmhtr/countries-and-timezones',
    },
    licence: MIT,
  },
  {
    what: 'Currencies',
    source: { name: 'Country to currency', url: 'https://github.com/thiagodp/country-to-currency' },
    licence: MIT,
  },
];
