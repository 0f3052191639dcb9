import type { RegionEdit, RegionInfo } from '@library/domain/schemas/region';
import { readRegion, updateRegion } from '../repositories/region';
import type { StaffUser } from '../repositories/sessions';
import { audit } from './audit';
import { inTransaction, type Region } from './region';

export async function describeRegion({ db, settings }: Region): Promise<RegionInfo> {
  const { name, timeZone } = await readRegion(db);
  return {
    name,
    timeZone: timeZone ?? settings.timeZone,
    consentUrl: `${settings.publicUrl}/consent`,
    demo: settings.demo,
  };
}

export function editRegion(outer: Region, staff: StaffUser, edit: RegionEdit): Promise<RegionInfo> {
  return inTransaction(outer, async (region) => {
    await updateRegion(region.db, edit);
    await audit(region, staff, 'Edited the region', `${edit.name}, ${edit.timeZone}`);
    return describeRegion(region);
  });
}
