import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { filesBelow } from './files';

const require = createRequire(import.meta.url);
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const OUTPUT = 'mobile/src/generated';

/** Cuts the web build's icon font down to the icons that the source names. A name must therefore be written out whole. */
export async function subsetIcons(): Promise<void> {
  const glyphs: Record<string, number> = require(`${IONICONS}/glyphmaps/Ionicons.json`);
  const files = (
    await Promise.all(['mobile/src', 'domain/src'].map((folder) => filesBelow(folder, /^generated$/)))
  ).flat();
  const source = (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
  const used = Object.entries(glyphs).filter(([name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`));
  const font = await readFile(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));
  await mkdir(OUTPUT, { recursive: true });
  await writeFile(`${OUTPUT}/icons.json`, JSON.stringify(Object.fromEntries(used)));
  await writeFile(
    `${OUTPUT}/icons.ttf`,
    await subsetFont(font, String.fromCodePoint(...used.map(([, glyph]) => glyph))),
  );
}
