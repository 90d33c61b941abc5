export interface PlaceCredit {
  what: string;
  source: string;
  licence: string;
  url: string | null;
}

export const PLACE_CREDITS: PlaceCredit[] = [
  {
    what: 'Airports',
    source: 'OurAirports',
    licence: 'Public domain',
    url: 'https://ourairports.com/data/',
  },
  {
    what: 'Cities and towns',
    source: 'GeoNames',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    what: 'Countries',
    source: 'World countries, by Mohammed Le Doze',
    licence: 'ODbL 1.0',
    url: 'https://mledoze.github.io/countries/',
  },
  {
    what: 'Landmarks in India',
    source: 'Seatfolk, model-compiled',
    licence: 'Part of Seatfolk',
    url: null,
  },
];
