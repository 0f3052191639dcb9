import { resolve } from 'node:path';
import { precompress } from './files';

export async function buildConsole(output: string): Promise<void> {
  const { build } = await import('vite');
  await build({ root: 'console', logLevel: 'warn', build: { outDir: resolve(output), emptyOutDir: false } });
  await precompress(output);
}
