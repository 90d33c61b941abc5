import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import { APP_FOLDER, expo, RELEASE } from '../support/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
const MOST_BYTES = 6_000_000;

const output = mkdtempSync(join(tmpdir(), 'seatfolk-export-'));
const read = (file: string) => readFileSync(join(output, file));

// On two cores Metro would otherwise use one.
beforeAll(() =>
  expo(['export', '--source-maps', '--max-workers', '2', '--output-dir', output], RELEASE),
);
afterAll(() => rmSync(output, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle: Buffer;
  let sources: string[];
  beforeAll(() => {
    const file = JSON.parse(String(read('metadata.json'))).fileMetadata[platform].bundle;
    bundle = read(file);
    sources = JSON.parse(String(read(`${file}.map`))).sources;
  });

  test('is Hermes bytecode of less than 6 MB', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    expect(bundle.length).toBeLessThan(MOST_BYTES);
  });

  test('holds the app and core, and nothing from dev/, test/ or the server', () => {
    const folders = sources
      .filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
      .map((source) => source.split('/')[1]);
    expect(new Set(folders)).toEqual(new Set(['core', 'mobile-app']));
    expect(sources.filter((source) => /\.test\.|\/react-native-web\//.test(source))).toEqual([]);
  });

  test('holds every device module and the native libraries behind them', () => {
    const deviceModules = readdirSync(join(APP_FOLDER, 'device'), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter((file) => /\.tsx?$/.test(file) && file !== 'types.ts')
      .map((file) => `/mobile-app/device/${file}`);
    const libraries = [
      'react-native-maps',
      'react-native-passkeys',
      'expo-secure-store',
      'expo-location',
      'expo-notifications',
    ].map((name) => `/node_modules/${name}/`);
    const missing = [...deviceModules, ...libraries].filter(
      (wanted) => !sources.some((source) => source.includes(wanted)),
    );
    expect(missing).toEqual([]);
  });

  test('has no setting compiled in, where Metro’s cache could keep an old one', () => {
    expect(Object.values(RELEASE).filter((value) => bundle.includes(value))).toEqual([]);
  });
});
