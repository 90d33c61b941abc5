import { PLACE_KINDS, type PlaceKind, type Suggestion } from './types';

/** What many places share, so it is stored once. */
export interface Area {
  area: string;
  /** Its two-letter ISO code. */
  country: string;
  /** Its IANA name. */
  timeZone: string;
}

export interface ListedPlace extends Suggestion, Area {
  /** From 0 to 1. */
  importance: number;
}

export const FIELD_SEPARATOR = '|';

/** About 11 metres. */
const COORDINATE_DECIMALS = 4;

/** Most ids start with this, so the list leaves it out. */
const USUAL_SOURCE = 'geonames:';

export function encodeArea({ area, country, timeZone }: Area): string {
  return [area, country, timeZone].join(FIELD_SEPARATOR);
}

export function decodeArea(row: string): Area {
  const [area = '', country = '', timeZone = ''] = row.split(FIELD_SEPARATOR);
  return { area, country, timeZone };
}

export function encodePlace(listed: ListedPlace, areaPosition: number): string {
  const { sourceId, label, lat, lon } = listed.place;
  return [
    sourceId.replace(USUAL_SOURCE, ''),
    PLACE_KINDS.indexOf(listed.kind),
    label,
    areaPosition,
    Number(lat.toFixed(COORDINATE_DECIMALS)),
    Number(lon.toFixed(COORDINATE_DECIMALS)),
    Math.round(listed.importance * 100),
  ].join(FIELD_SEPARATOR);
}

export function decodePlace(row: string, areaAt: (position: number) => Area): ListedPlace {
  const [id = '', kind, label = '', areaPosition, lat, lon, percent] = row.split(FIELD_SEPARATOR);
  const { area, country, timeZone } = areaAt(Number(areaPosition));
  const sourceId = id.includes(':') ? id : USUAL_SOURCE + id;
  return {
    place: { label, lat: Number(lat), lon: Number(lon), sourceId },
    kind: PLACE_KINDS[Number(kind)] as PlaceKind,
    area,
    country,
    timeZone,
    importance: Number(percent) / 100,
  };
}
