#!/usr/bin/env node
import { Refusal } from '@library/domain/errors';
import { Command } from 'commander';
import { backupCommand, restoreCommand } from './commands/backup';
import { demoCommand } from './commands/demo';
import { importCatalogueCommand } from './commands/importCatalogue';
import { importLibrariesCommand } from './commands/importLibraries';
import { importMediaCommand } from './commands/importMedia';
import { importMembersCommand } from './commands/importMembers';
import { serveCommand } from './commands/serve';
import { staffCommand } from './commands/staff';

const importCommand = new Command('import')
  .description('load libraries, members, catalogue records or an e-resource from a file')
  .addCommand(importLibrariesCommand)
  .addCommand(importMembersCommand)
  .addCommand(importCatalogueCommand)
  .addCommand(importMediaCommand);

const program = new Command('public-library')
  .description("A region's public libraries: app, staff console and API")
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(importCommand)
  .addCommand(staffCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A refusal, or a failure of the system such as a missing file, explains itself; only a bug needs its stack.
  const explained = error instanceof Refusal || (error instanceof Error && 'syscall' in error);
  console.error(explained ? error.message : error);
  process.exitCode = 1;
}
