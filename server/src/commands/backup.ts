import { Command } from 'commander';
import { withRegion } from './withRegion';

export const backupCommand = new Command('backup')
  .description('write the database and the media to one new file')
  .argument('<file>')
  .action((file: string) =>
    withRegion(async (region) => {
      const { backUp } = await import('../services/backup/backUp');
      console.log(`Wrote ${file} (${((await backUp(region, file)) / 1e6).toFixed(1)} MB).`);
    }),
  );

export const restoreCommand = new Command('restore')
  .description('fill an empty region from a backup, with its servers stopped')
  .argument('<file>')
  .action((file: string) =>
    withRegion(
      async (region) => {
        const { restore } = await import('../services/backup/restore');
        console.log(`Restored the region as it was at ${await restore(region, file)}.`);
      },
      { unmigrated: true },
    ),
  );
