import { CsvError, parse } from 'csv-parse/sync';

/** What is wrong with a sheet, in sentences for the person who edits it. */
export class SheetError extends Error {
  constructor(readonly problems: string[]) {
    super(problems.join('\n'));
  }
}

export interface SheetRow {
  line: number;
  cells: string[];
}

export interface Sheet {
  /** In lower case. */
  columns: string[];
  rows: SheetRow[];
}

/** Spreadsheets write one of these, depending on the computer's region. */
const DELIMITER = /[,;\t]/;

function tidy(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\u200b]+/g, ' ')
    .trim();
}

/** The header is the line that names the most columns: a title may stand above it. */
function findHeader(lines: string[], required: string[]): number {
  const counts = lines.map((line) => {
    const cells = line.toLowerCase().replaceAll('"', '').split(DELIMITER).map(tidy);
    return required.filter((column) => cells.includes(column)).length;
  });
  return counts.indexOf(counts.reduce((most, count) => Math.max(most, count)));
}

function readRows(lines: string[], headerAt: number): SheetRow[] {
  const rows: SheetRow[] = [];
  let line = headerAt + 1;
  try {
    parse(lines.slice(headerAt).join('\n'), {
      delimiter: lines[headerAt]?.match(DELIMITER)?.[0],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      on_record(cells, read) {
        rows.push({ line, cells: cells.map(tidy) });
        line = headerAt + read.lines + 1;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new SheetError([`Line ${line}: a quotation mark is unclosed or out of place.`]);
  }
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/** Reads CSV text as a spreadsheet saves it, leaving out empty rows. */
export function readSheet(text: string, required: string[]): Sheet {
  const lines = text.split(/\r\n|\r|\n/);
  const garbledAt = lines.findIndex((line) => /[\ufffd\0]/.test(line));
  if (garbledAt >= 0)
    throw new SheetError([`Line ${garbledAt + 1}: the text is not UTF-8. Save it as "CSV UTF-8".`]);

  const headerAt = findHeader(lines, required);
  const [header, ...rows] = readRows(lines, headerAt);
  const columns = header?.cells.map((cell) => cell.toLowerCase()) ?? [];
  const missing = required.filter((column) => !columns.includes(column));
  const repeated = columns.find((column, at) => column && columns.indexOf(column) !== at);
  if (missing.length > 0)
    throw new SheetError([`Line ${headerAt + 1}: the header lacks ${missing.join(', ')}.`]);
  if (repeated) throw new SheetError([`Line ${headerAt + 1}: the header has ${repeated} twice.`]);
  return { columns, rows };
}
