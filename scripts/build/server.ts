import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../package.json';
import { filesBelow } from './files';

/** Bundles our own code; the runtime dependencies stay packages. */
export async function buildServer(output: string): Promise<void> {
  const workers = (await filesBelow('server/src')).filter((file) => file.endsWith('.worker.ts'));
  await build({
    entryPoints: ['server/src/cli.ts', ...workers],
    entryNames: '[name]',
    outdir: output,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
  await cp('server/assets', join(output, 'assets'), { recursive: true });
}
