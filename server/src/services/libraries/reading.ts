import { notFound } from '@library/domain/errors';
import { datesFrom } from '@library/domain/hours/calendar';
import { expandSchedule } from '@library/domain/hours/expand';
import { planOn } from '@library/domain/hours/rules';
import { localDate } from '@library/domain/hours/zone';
import { LIBRARY_LIMITS } from '@library/domain/libraryFacts';
import type { ScheduleDay } from '@library/domain/schemas/hours';
import type { LibraryDetail } from '@library/domain/schemas/library';
import type { LibraryDraft, LibraryRecord, SchedulePreview } from '@library/domain/schemas/libraryDraft';
import { readLibraries } from '../../repositories/libraries';
import { readHolidays } from '../../repositories/libraryDirectory';
import { asUploadedPhoto, readPhotos } from '../../repositories/libraryPhotos';
import type { Region } from '../region';
import { describeRegion } from '../regionInfo';
import { detailOf, timetableOf, type Surroundings } from './views';

export async function readSurroundings(region: Region): Promise<Surroundings> {
  const { timeZone } = await describeRegion(region);
  return { now: region.now().getTime(), timeZone, holidays: (await readHolidays(region.db)).items };
}

export async function getLibraryRecord({ db }: Region, id: string): Promise<LibraryRecord> {
  const [library] = await readLibraries(db, [id]);
  if (!library) throw notFound('That library');
  return library;
}

export async function getLibraryDetail(region: Region, id: string): Promise<LibraryDetail> {
  return detailOf(await getLibraryRecord(region, id), await readSurroundings(region));
}

/** The page that members would see if the draft were saved. It has no id of its own, so it is given 1. */
export async function previewLibrary(region: Region, draft: LibraryDraft): Promise<LibraryDetail> {
  const stored = await readPhotos(
    region.db,
    draft.photos.map(({ id }) => id),
  );
  const photos = draft.photos.flatMap((photo) =>
    stored.filter(({ id }) => id === photo.id).map((row) => ({ ...photo, ...asUploadedPhoto(row) })),
  );
  return detailOf({ ...draft, id: '1', photos }, await readSurroundings(region));
}

/** The days that a library's rules produce, saved or not. */
export async function scheduleOf(region: Region, { from, days, ...library }: SchedulePreview): Promise<ScheduleDay[]> {
  const around = await readSurroundings(region);
  const timetable = timetableOf(library, around);
  return expandSchedule(timetable, from ?? localDate(around.now, timetable.timeZone), days);
}

export interface LibraryCalendar {
  timeZone: string;
  /** The first day from `date` on when the library opens. `date` itself if no such day is known within a year. */
  nextOpenDay(date: string): string;
}

/** For due dates, which are days of the lending library and should not fall on one when it is closed. */
export async function getLibraryCalendar(region: Region, id: string): Promise<LibraryCalendar> {
  const { rules, holidays, timeZone } = timetableOf(await getLibraryRecord(region, id), await readSurroundings(region));
  const mayOpen = (day: string): boolean => planOn(day, rules, holidays)?.stretches.length !== 0;
  return { timeZone, nextOpenDay: (date) => datesFrom(date, LIBRARY_LIMITS.scheduleDays).find(mayOpen) ?? date };
}
