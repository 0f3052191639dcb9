import { openRegion, type Region, type RegionOptions } from '../services/region';
import { readSettings } from '../system/settings';

/** Runs a command's work on the region that the environment names, and closes it. */
export async function withRegion(work: (region: Region) => Promise<void>, options?: RegionOptions): Promise<void> {
  const region = await openRegion(readSettings(process.env), options);
  try {
    await work(region);
  } finally {
    await region.db.destroy();
  }
}
