import { codePointCount, LIMITS } from '@seatfolk/core';

import { FIELD_SEPARATOR } from '../../mobile-app/services/places/listFormat';
import { PLACE_KINDS, type PlaceKind } from '../../mobile-app/services/places/types';
import { wordsOf } from '../../mobile-app/services/places/words';
import { indianCityNames, instituteInFull } from './indianNames';
import type { NamedPlace } from './namedPlace';
import { readSheet, SheetError } from './sheet';

const REQUIRED_COLUMNS = ['name', 'kind', 'city', 'lat', 'lon'];

/** The sheet's 1 to 5 on the list's scale, where only the largest cities and airports reach 1. */
const IMPORTANCE = [0.35, 0.45, 0.55, 0.7, 0.85];
const USUAL_GRADE = '3';

/** A row of the sheet, which says nothing of clocks or countries. */
export type Landmark = Omit<NamedPlace, 'country' | 'timeZone'>;

class RowError extends Error {}

function readName(column: string, cell: string): string {
  if (cell === '') throw new RowError(`${column} is empty.`);
  if (wordsOf(cell).length === 0) throw new RowError(`${column} "${cell}" has no letter or digit.`);
  if (cell.includes(FIELD_SEPARATOR))
    throw new RowError(`${column} "${cell}" has a |. Put other names under aliases.`);
  if (/\p{Cc}/u.test(cell)) throw new RowError(`${column} has a hidden control character.`);
  if (codePointCount(cell) > LIMITS.labelLength)
    throw new RowError(`${column} is longer than ${LIMITS.labelLength} characters.`);
  return cell;
}

function readKind(cell: string): PlaceKind {
  const kind = PLACE_KINDS.find((known) => known === wordsOf(cell).join('_'));
  if (!kind) throw new RowError(`kind "${cell}" is not one of ${PLACE_KINDS.join(', ')}.`);
  return kind;
}

function readDegrees(column: string, cell: string, limit: number): number {
  if (cell === '') throw new RowError(`${column} is empty.`);
  // No coordinate reaches a thousand, so a comma can only be the decimal mark.
  const spelled = cell.normalize('NFKC').replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(spelled))
    throw new RowError(`${column} "${cell}" is not in decimal degrees, such as 12.9716.`);
  const degrees = Number(spelled);
  if (Math.abs(degrees) > limit)
    throw new RowError(`${column} ${cell} is not between -${limit} and ${limit}.`);
  return degrees;
}

function readImportance(cell: string): number {
  const importance = IMPORTANCE[Number((cell || USUAL_GRADE).replace(',', '.')) - 1];
  if (!importance) throw new RowError(`importance "${cell}" is not a whole number from 1 to 5.`);
  return importance;
}

function idOf(city: string, name: string): string {
  const id = `landmark:${[...wordsOf(name), ...wordsOf(city)].join('-')}`;
  return Array.from(id).slice(0, LIMITS.labelLength).join('');
}

function readLandmark(columns: string[], cells: string[]): Landmark {
  if (cells.slice(columns.length).some(Boolean))
    throw new RowError('it has more cells than the header. Put quotes around text with a comma.');
  const cell = (column: string): string => cells[columns.indexOf(column)] ?? '';
  const label = readName('name', cell('name'));
  const kind = readKind(cell('kind'));
  const city = indianCityNames(readName('city', cell('city')));
  const aliases = cell('aliases')
    .split(/ ?\| ?/)
    .filter(Boolean);
  const inFull = [label, ...aliases].map(instituteInFull).find(Boolean);
  return {
    place: {
      label,
      lat: readDegrees('lat', cell('lat'), 90),
      lon: readDegrees('lon', cell('lon'), 180),
      sourceId: idOf(city.present, label),
    },
    kind,
    area: city.present,
    areaAliases: city.others.join(' '),
    importance: readImportance(cell('importance')),
    aliases: aliases.map((alias) => readName('alias', alias)).concat(inFull ?? []),
  };
}

/** Reads the landmarks CSV, or throws a `SheetError` that names every bad row. */
export function readLandmarks(csv: string): Landmark[] {
  const { columns, rows } = readSheet(csv, REQUIRED_COLUMNS);
  if (rows.length === 0) throw new SheetError(['There are no places under the header.']);
  const landmarks: Landmark[] = [];
  const problems: string[] = [];
  const linesById = new Map<string, number>();
  for (const { line, cells } of rows) {
    try {
      const landmark = readLandmark(columns, cells);
      const { label, sourceId } = landmark.place;
      const earlier = linesById.get(sourceId);
      if (earlier)
        throw new RowError(`${label} in ${landmark.area} is already on line ${earlier}.`);
      linesById.set(sourceId, line);
      landmarks.push(landmark);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push(`Line ${line}: ${error.message}`);
    }
  }
  if (problems.length > 0) throw new SheetError(problems);
  return landmarks;
}
