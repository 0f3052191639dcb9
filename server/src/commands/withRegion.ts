import { openRegion, type Region } from '../services/region';
import { readSettings } from '../system/settings';

/** Runs a command's work on the region that the environment names, and closes it. */
export async function withRegion(work: (region: Region) => Promise<void>): Promise<void> {
  const region = await openRegion(readSettings(process.env));
  try {
    await work(region);
  } finally {
    await region.db.destroy();
  }
}
