import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const BINARIES: Record<string, string> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const { resolve } = createRequire(import.meta.url);

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({ entryPoints: [entry], bundle: true, write: false });
  const { code } = await transformAsync(outputFiles[0].text, {
    filename: 'bundle.js',
    configFile: false,
    babelrc: false,
    compact: false,
    // This VM is older than the app's, and lacks the classes that the Hermes profiles leave in.
    presets: [
      ['babel-preset-expo', { unstable_transformProfile: 'default', enableBabelRuntime: false }],
    ],
  });
  return code;
}

/** What a program prints on a real Hermes VM. */
export async function runOnHermes(entry: string): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'seatfolk-hermes-'));
  try {
    const program = join(folder, 'bundle.js');
    await writeFile(program, await bundle(entry));
    const hermes = resolve(`hermes-engine-cli/${BINARIES[process.platform]}`);
    const { stdout } = await promisify(execFile)(hermes, ['-w', program]);
    return stdout;
  } finally {
    await rm(folder, { recursive: true });
  }
}
