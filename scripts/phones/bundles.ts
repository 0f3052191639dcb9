import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from '../build/expo';
import { filesBelow } from '../build/files';
import { hermesGaps } from './hermesGaps';

const PLATFORMS = ['ios', 'android'];
/** The first eight bytes of all Hermes bytecode. */
const HERMES_MAGIC = 'c61fbc03c103191f';
/** Hermes' compiler is published for Linux on x64 only. */
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

/** The files of ours that went into a bundle, as paths in the checkout. */
async function ourSources(mapFile: string): Promise<string[]> {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(mapFile, 'utf8'));
  return sources.flatMap((source) =>
    source.includes('node_modules') ? [] : (/(mobile|domain|viewer)\/src\/.*\.tsx?$/.exec(source)?.[0] ?? []),
  );
}

export async function checkBundles(scratch: string): Promise<void> {
  const output = join(scratch, 'bundles');
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await expo([
    'export',
    ...platforms,
    '--source-maps',
    '--output-dir',
    output,
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
  ]);
  for (const platform of PLATFORMS) {
    const files = await filesBelow(join(output, '_expo/static/js', platform));
    const [bundleFile, ...others] = files.filter((file) => !file.endsWith('.map'));
    assert.deepEqual(others, [], 'A phone gets one bundle.');
    const bundle = await readFile(bundleFile!);
    if (CAN_COMPILE)
      assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC, `The ${platform} bundle is not bytecode.`);

    const sources = await ourSources(`${bundleFile}.map`);
    assert.ok(sources.includes('mobile/src/device/bookFiles.ts'), 'The source map does not name our files.');
    const gaps = await Promise.all(sources.map(async (path) => hermesGaps(path, await readFile(path, 'utf8'))));
    assert.deepEqual(gaps.flat(), [], 'Hermes lacks these built-ins.');
    const form = CAN_COMPILE ? 'Hermes bytecode' : 'JavaScript (no Hermes compiler for this processor)';
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of ${form}, with ${sources.length} of our files.`);
  }
}
