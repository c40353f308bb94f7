import { rmSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };
import { buildWebIfStale } from './webBuild.ts';

// As deep as backend/src/config, so that paths.ts finds the same files from either place.
const outdir = 'backend/dist/bin';

buildWebIfStale();
rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: ['backend/src/cli.ts'],
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
});
