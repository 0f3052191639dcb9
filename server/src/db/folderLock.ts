import { readFile, rm, writeFile } from 'node:fs/promises';
import { conflict } from '@library/domain/errors';

function isRunning(pid: number): boolean {
  try {
    // A container's process gets the same number at every start, so our own number is a lock left behind.
    return pid > 0 && pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code === 'EPERM';
  }
}

/** Claims a folder for this process and returns the way to give it up. A killed process's claim is void at once. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const lock = `${folder}.lock`;
  try {
    await writeFile(lock, String(process.pid), { flag: 'wx' });
    return () => rm(lock, { force: true });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
  const holder = Number(await readFile(lock, 'utf8'));
  if (isRunning(holder)) {
    throw conflict(
      'database_in_use',
      `Process ${holder} is already using the embedded database in ${folder}. Stop it first, or set DATABASE_URL ` +
        `to share a PostgreSQL server. If that process is some other program, delete ${lock}.`,
    );
  }
  await rm(lock, { force: true });
  return lockFolder(folder);
}
