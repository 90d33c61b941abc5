import type { PlaceKind, Suggestion } from './types';

export interface ListedPlace extends Suggestion {
  /** From 0 to 1. */
  importance: number;
  /** Codes, and short and former names. */
  aliases: string[];
  /** Other names of its city, so that "bombay airport" finds Mumbai's. */
  areaAliases: string;
}

export const FIELD_SEPARATOR = '|';

/** About 11 metres. */
const COORDINATE_DECIMALS = 4;

/** One line of the bundled list. */
export function encodePlace(listed: ListedPlace): string {
  const { sourceId, label, lat, lon } = listed.place;
  return [
    sourceId,
    listed.kind,
    label,
    listed.area,
    listed.areaAliases,
    Number(lat.toFixed(COORDINATE_DECIMALS)),
    Number(lon.toFixed(COORDINATE_DECIMALS)),
    Math.round(listed.importance * 100),
    ...listed.aliases,
  ].join(FIELD_SEPARATOR);
}

export function decodePlace(line: string): ListedPlace {
  const fields = line.split(FIELD_SEPARATOR);
  const [sourceId = '', kind, label = '', area = '', areaAliases = '', lat, lon, percent] = fields;
  return {
    place: { label, lat: Number(lat), lon: Number(lon), sourceId },
    kind: kind as PlaceKind,
    area,
    areaAliases,
    importance: Number(percent) / 100,
    aliases: fields.slice(8),
  };
}
