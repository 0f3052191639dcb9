import type { RegionInfo } from '@library/domain/schemas/region';
import { readRegion } from '../repositories/region';
import type { Region } from './region';

export async function describeRegion({ db, settings }: Region): Promise<RegionInfo> {
  const { name, timeZone } = await readRegion(db);
  return {
    name,
    timeZone: timeZone ?? settings.timeZone,
    consentUrl: `${settings.publicUrl}/consent`,
    demo: settings.demo,
  };
}
