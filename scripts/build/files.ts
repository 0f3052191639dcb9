import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** The files at or below `path`, in a stable order, leaving out files and folders whose name matches `skip`. */
export async function filesBelow(path: string, skip?: RegExp): Promise<string[]> {
  const found = await stat(path).catch(() => undefined);
  if (!found?.isDirectory()) return found ? [path] : [];
  const names = (await readdir(path)).filter((name) => !skip?.test(name)).sort();
  return (await Promise.all(names.map((name) => filesBelow(join(path, name), skip)))).flat();
}

/** Writes `.gz` and `.br` twins of the text files and fonts in a folder, which the server sends as they are. */
export async function precompress(folder: string): Promise<void> {
  const files = (await filesBelow(folder)).filter((file) => /\.(js|css|html|json|svg|ttf)$/.test(file));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } }),
      );
    }),
  );
}
