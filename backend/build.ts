import { build } from 'esbuild';
import manifest from './package.json';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/index.ts', 'src/migrate.ts', 'src/ban.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // core is TypeScript source, so it is compiled in; everything else stays in node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@seatfolk/core'),
});
