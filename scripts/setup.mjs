// @ts-check
// Plain JavaScript, since it runs before anything is installed.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

/** Runs npm in the foreground, and ends this process if it fails. @type {(...args: string[]) => void} */
export const npm = (...args) => {
  const { status } = spawnSync(process.execPath, [String(process.env.npm_execpath), ...args], { stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
};

/** @type {(path: string) => number} */
const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;

/** Installs the packages if they are missing or older than the lockfile, and builds what has changed. */
export function installAndBuild() {
  const [major = 0, minor = 0] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    console.error(`This needs Node.js 20.19 or later, and found ${process.versions.node}.`);
    process.exit(1);
  }
  if (changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')) {
    console.error('Installing packages. The first time takes a few minutes...');
    npm('ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error', '--foreground-scripts=false');
  }
  npm('run', '--silent', 'build');
}
