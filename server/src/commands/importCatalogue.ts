import { Command } from 'commander';

export const importCatalogueCommand = new Command('catalogue');
