import { importCommand } from './importRunner';

export const importLibrariesCommand = importCommand(
  'libraries',
  'load a directory of libraries from a CSV file',
  async () => (await import('../services/imports/libraries')).librariesImporter,
);
