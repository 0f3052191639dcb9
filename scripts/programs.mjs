// @ts-check
import { existsSync, readdirSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

const PATH = (process.env.PATH ?? '').split(delimiter);

/** @type {(names: string[], folders?: string[]) => string | undefined} */
export const findProgram = (names, folders = PATH) =>
  folders.flatMap((folder) => names.map((name) => join(folder, name))).find((path) => existsSync(path));

/** @type {() => string | undefined} */
export const chromiumPath = () =>
  process.env.CHROMIUM ??
  findProgram(
    ['chromium', 'chromium-browser', 'google-chrome', 'Google Chrome'],
    [...PATH, '/Applications/Google Chrome.app/Contents/MacOS'],
  );

/** Debian keeps PostgreSQL's server programs off the PATH. @type {() => string | undefined} */
export const postgresFolder = () => {
  const debian = '/usr/lib/postgresql';
  const versions = existsSync(debian) ? readdirSync(debian).map((version) => join(debian, version, 'bin')) : [];
  const program = findProgram(['pg_ctl'], [...versions, ...PATH]);
  return program && dirname(program);
};
