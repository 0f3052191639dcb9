import { Command } from 'commander';

export const importLibrariesCommand = new Command('libraries');
