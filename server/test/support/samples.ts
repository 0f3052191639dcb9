import { join } from 'node:path';

/** A real catalogue export, directory or book. They belong to others, so they live outside the project. */
export function samplePath(name: string): string {
  if (!process.env.SAMPLES_DIR) throw new Error('Set SAMPLES_DIR to the folder of real sample files.');
  return join(process.env.SAMPLES_DIR, name);
}
