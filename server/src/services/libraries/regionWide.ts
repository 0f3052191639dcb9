import { conflict } from '@library/domain/errors';
import type { HolidayCalendar } from '@library/domain/schemas/hours';
import type { Outline } from '@library/domain/schemas/library';
import { readHolidays, writeHolidays, writeOutline } from '../../repositories/libraryDirectory';
import type { StaffUser } from '../../repositories/sessions';
import { audit } from '../audit';
import { inTransaction, type Region } from '../region';

type Author = Pick<StaffUser, 'username'>;

export function saveHolidays(region: Region, staff: Author, calendar: HolidayCalendar): Promise<HolidayCalendar> {
  return inTransaction(region, async (region) => {
    const saved = await writeHolidays(region.db, calendar.version, calendar.items);
    if (!saved) {
      const current = await readHolidays(region.db);
      throw conflict('edit_conflict', 'Someone else changed the holidays while you were editing them.', { current });
    }
    await audit(region, staff, 'Edited the holidays', 'the region');
    return saved;
  });
}

export function saveOutline(region: Region, staff: Author, outline: Outline): Promise<Outline> {
  return inTransaction(region, async (region) => {
    await writeOutline(region.db, outline);
    await audit(
      region,
      staff,
      outline.rings.length ? "Set the map's outline" : "Removed the map's outline",
      'the region',
    );
    return outline;
  });
}
