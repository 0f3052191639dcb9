import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { generate, parse, walk } from 'css-tree';
import { build, transform } from 'esbuild';

const MAX_GZIPPED_BYTES = 40_000;
const TARGET = ['safari16', 'chrome105'];

/** The Readium CSS settings that the engine uses. Rules for the others would only slow every style lookup. */
const SETTINGS =
  /__(fontSize|fontFamily|lineHeight|bodyHyphens|(background|text|selection\w+)Color)$|deprecatedFontSize/;

const FACES = {
  serif: { name: 'literata', family: 'Literata', fallback: 'serif' },
  sans: { name: 'source-sans-3', family: 'Source Sans 3', fallback: 'sans-serif' },
  legible: { name: 'atkinson-hyperlegible-next', family: 'Atkinson Hyperlegible Next', fallback: 'sans-serif' },
};

const { resolve } = createRequire(import.meta.url);

async function minify(css: string): Promise<string> {
  return (await transform(css, { loader: 'css', minify: true, target: TARGET, legalComments: 'none' })).code;
}

async function readiumSheet(name: string): Promise<string> {
  const sheet = parse(await readFile(`node_modules/@readium/css/css/dist/ReadiumCSS-${name}.css`, 'utf8'));
  walk(sheet, {
    visit: 'Rule',
    enter(rule, item, list) {
      const selector = generate(rule.prelude).replace(/:not\(\[style[^\]]*\]\)/g, '');
      const needed = [...selector.matchAll(/\[style\*="([^"]*)"/g)].map((match) => match[1]!);
      if (!needed.every((setting) => SETTINGS.test(setting))) list.remove(item);
    },
  });
  walk(sheet, { visit: 'Atrule', enter: ({ name }, item, list) => void (name === 'font-face' && list.remove(item)) });
  // Readium looks for its settings in the root's style attribute. A page turn changes that attribute, which would
  // restyle the whole part, so the engine repeats the settings in an attribute that stays put.
  return minify(generate(sheet).replaceAll('[style*=', '[data-readium*='));
}

async function faceFiles(name: string): Promise<object[]> {
  const ranges = JSON.parse(await readFile(resolve(`@fontsource/${name}/unicode.json`), 'utf8'));
  const files = [];
  for (const subset of ['latin', 'latin-ext']) {
    for (const weight of ['400', '700']) {
      for (const style of ['normal', 'italic']) {
        const font = await readFile(resolve(`@fontsource/${name}/files/${name}-${subset}-${weight}-${style}.woff2`));
        files.push({
          weight,
          style,
          unicodeRange: ranges[subset],
          url: `data:font/woff2;base64,${font.toString('base64')}`,
        });
      }
    }
  }
  return files;
}

/** The whole page for a phone's web view, whose policy lets only the engine's own script run. */
async function webViewPage(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['viewer/src/webView.ts'],
    bundle: true,
    minify: true,
    write: false,
    target: TARGET,
  });
  const script = outputFiles[0]!.text;
  const policy =
    `default-src 'none'; script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'; ` +
    "style-src 'unsafe-inline'; img-src file: data:; font-src file: data:";
  return (
    `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}">` +
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">' +
    `<body><script>${script}</script>`
  );
}

/** The modules that the engine and the app import from `viewer/src/generated`. */
export async function buildViewer(output: string): Promise<void> {
  const write = (name: string, values: Record<string, unknown>): Promise<void> =>
    writeFile(
      join(output, `${name}.ts`),
      Object.entries(values)
        .map(([key, value]) => `export const ${key} = ${JSON.stringify(value)};\n`)
        .join(''),
    );

  await write('styles', {
    BEFORE: `/*! Readium CSS, (c) Readium Foundation, BSD-3-Clause */${await readiumSheet('before')}`,
    UNSTYLED: await readiumSheet('default'),
    AFTER: (await readiumSheet('after')) + (await minify(await readFile('viewer/src/engine/page.css', 'utf8'))),
  });
  for (const [key, { name, ...face }] of Object.entries(FACES)) {
    await write(key, { face: { ...face, files: await faceFiles(name) } });
  }
  const page = await webViewPage();
  const size = gzipSync(page).length;
  if (size > MAX_GZIPPED_BYTES) throw new Error(`The page engine is ${size} bytes gzipped, over ${MAX_GZIPPED_BYTES}.`);
  await write('page', { WEB_VIEW_PAGE: page });
}
