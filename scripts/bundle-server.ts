// Bundles the command, the decoder process and the contract into backend/dist/cli. Libraries stay in node_modules.
import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8')) as { dependencies: object };

await rm('backend/dist', { recursive: true, force: true });
await build({
  entryPoints: ['backend/src/cli/main.ts', 'backend/src/services/media/decoding/decoder.worker.ts'],
  entryNames: '[name]',
  outdir: 'backend/dist/cli',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  logLevel: 'warning',
});
