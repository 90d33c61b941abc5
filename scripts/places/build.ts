// Usage: npm run places:build -- [landmarks.csv] [places.json]
import { readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { format, resolveConfig } from 'prettier';

import { readCountries } from './countries';
import { LANDMARKS_FILE, LIST_FILE } from './files';
import { buildList } from './list';
import { SheetError } from './sheet';

const [landmarksFile = LANDMARKS_FILE, listFile = LIST_FILE] = process.argv.slice(2);

try {
  const list = await buildList(readFileSync(landmarksFile, 'utf8'));
  const style = await resolveConfig(LIST_FILE);
  const countries = await format(JSON.stringify(readCountries()), { ...style, parser: 'json' });
  writeFileSync(listFile, list);
  writeFileSync(join(dirname(listFile), 'countries.json'), countries);
  console.log(`Wrote ${listFile} (${Math.round(Buffer.byteLength(list) / 1000)} KB).`);
} catch (error) {
  if (error instanceof SheetError) console.error(`Fix ${landmarksFile}:\n${error.message}`);
  else if (error instanceof Error && 'syscall' in error) console.error(error.message);
  else throw error;
  process.exitCode = 1;
}
