import { fileURLToPath } from 'node:url';

/** True under tsx or a test runner; false in the bundle, whose files all sit in `dist/server/`. */
export const RUNS_FROM_SOURCE = import.meta.url.endsWith('.ts');

/** A path inside the build's output, such as `app` or `console`. */
export function builtPath(name: string): string {
  return fileURLToPath(new URL(`${RUNS_FROM_SOURCE ? '../../../dist' : '..'}/${name}`, import.meta.url));
}

/** A path inside `server/assets/`, which the build copies beside the bundle. */
export function assetPath(name: string): string {
  return fileURLToPath(new URL(`${RUNS_FROM_SOURCE ? '../..' : '.'}/assets/${name}`, import.meta.url));
}
