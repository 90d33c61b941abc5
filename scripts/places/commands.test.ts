import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { LANDMARKS_FILE, LIST_FILE } from './files';

function run(script, ...args) {
  const command = ['--import', 'tsx', join(import.meta.dirname, script), ...args];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

describe('places:build', () => {
  let scratch;
  beforeEach(() => {
    scratch = mkdtempSync(join(tmpdir(), 'seatfolk-places-'));
  });
  afterEach(() => rmSync(scratch, { recursive: true }));

  it('makes the files that are committed', () => {
    expect(run('build.ts', LANDMARKS_FILE, join(scratch, 'places.json')).status).toBe(0);
    for (const name of ['places.json', 'countries.json']) {
      const committed = readFileSync(join(dirname(LIST_FILE), name));
      const isFresh = readFileSync(join(scratch, name)).equals(committed);
      expect(isFresh, `${name} is stale: run npm run places:build`).toBe(true);
    }
  });

  it('keeps the list under 750 KB', () => {
    expect(statSync(LIST_FILE).size).toBeLessThan(750_000);
  });

  it.each([
    ['a bad row', 'Stand,bus,Udupi,,74.7\n', 'Line 2: lat is empty.'],
    ['a header alone', '', 'There are no places under the header.'],
  ])('stops at %s and writes nothing', (_what, rows, problem) => {
    const [csv, list] = [join(scratch, 'town.csv'), join(scratch, 'places.json')];
    writeFileSync(csv, `name,kind,city,lat,lon\n${rows}`);
    expect(run('build.ts', csv, list)).toMatchObject({
      status: 1,
      stderr: `Fix ${csv}:\n${problem}\n`,
    });
    expect(existsSync(list)).toBe(false);
  });
});

describe('places:find', () => {
  it('prints a line of plain places for each text', () => {
    const lines = run('find.ts', 'blr', 'qzxqzx').stdout.trimEnd().split('\n');
    const airport = {
      label: 'Bengaluru Airport (BLR)',
      lat: expect.closeTo(13.198),
      lon: expect.closeTo(77.706),
      sourceId: 'iata:BLR',
    };
    expect(lines.map((line) => JSON.parse(line))).toEqual([[airport], []]);
  });
});
