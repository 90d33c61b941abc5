import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { CASES } from './cases';
import { runOnHermes } from './hermes';

describe('Hermes agrees with Node', () => {
  let onHermes: Record<string, unknown>;
  beforeAll(async () => {
    onHermes = JSON.parse(await runOnHermes(join(import.meta.dirname, 'printAnswers.ts')));
  });

  it.each(Object.entries(CASES))('on %s', async (name, run) => {
    expect(onHermes[name]).toEqual(JSON.parse(JSON.stringify(await run())));
  });
});
