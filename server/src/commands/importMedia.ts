import { Command } from 'commander';

export const importMediaCommand = new Command('media');
