import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line without the network, and returns what it printed. */
export async function expo(args: string[], { cwd = 'mobile', env = {} } = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [CLI, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
    maxBuffer: 2 ** 26,
  });
  return stdout;
}
