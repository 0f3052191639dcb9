import { DAY_MINUTES } from '@library/domain/hours/calendar';
import { describeWeek, summarise } from '@library/domain/hours/describe';
import { expandOutlook, expandSchedule, type Timetable } from '@library/domain/hours/expand';
import { stretchOf } from '@library/domain/hours/rules';
import { endOfDay, instantOf, localDate } from '@library/domain/hours/zone';
import { ACCESS_FACTS } from '@library/domain/libraryFacts';
import { openingText } from '@library/domain/richText';
import type { Holiday } from '@library/domain/schemas/hours';
import type { Library, LibraryDetail } from '@library/domain/schemas/library';
import type { LibraryEvent, LibraryRecord } from '@library/domain/schemas/libraryDraft';

/** How many days a phone can tell the status for without a connection. */
const LIST_DAYS = 15;
const DETAIL_DAYS = 92;
const OPENING_TEXT_LENGTH = 160;

/** What all of a region's libraries share. */
export interface Surroundings {
  now: number;
  timeZone: string;
  holidays: Holiday[];
}

export function timetableOf(library: Pick<LibraryRecord, 'hours' | 'timeZone'>, around: Surroundings): Timetable {
  return { rules: library.hours, holidays: around.holidays, timeZone: library.timeZone ?? around.timeZone };
}

type Shown = Omit<LibraryRecord, 'version' | 'updatedAt'>;

export function listEntryOf(library: Shown, around: Surroundings, days = LIST_DAYS): Library {
  const { id, code, name, lat, lng, address, area } = library;
  const timetable = timetableOf(library, around);
  const today = localDate(around.now, timetable.timeZone);
  return {
    id,
    code,
    name,
    intro: openingText(library.intro, OPENING_TEXT_LENGTH),
    lat,
    lng,
    ...summarise(library.hours, around.holidays, today),
    services: library.services.map((service) => service.name),
    contact: [library.phone, library.email].filter(Boolean).join(', ') || library.website,
    address,
    area,
    timeZone: timetable.timeZone,
    thumbnailUrl: library.photos[0]?.thumbnailUrl ?? null,
    accessible: ACCESS_FACTS.filter((fact) => library.access[fact]),
    outlook: expandOutlook(timetable, today, days),
  };
}

/** An event without an end lasts to the end of its day. */
function endOfEvent({ date, starts, ends }: LibraryEvent, timeZone: string): number {
  return instantOf(date, ends ? stretchOf({ opens: starts ?? '00:00', closes: ends }).end : DAY_MINUTES, timeZone);
}

export function detailOf(library: Shown, around: Surroundings): LibraryDetail {
  const { intro, phone, email, website, joining, transit, parking, access, accessNote } = library;
  const timetable = timetableOf(library, around);
  const { timeZone } = timetable;
  const today = localDate(around.now, timeZone);
  const startOf = ({ date, starts }: LibraryEvent): string => `${date} ${starts ?? ''}`;
  return {
    ...listEntryOf(library, around, DETAIL_DAYS),
    intro,
    phone,
    email,
    website,
    joining,
    transit,
    parking,
    access,
    accessNote,
    photos: library.photos.map(({ url, caption, alt }) => ({ url, caption, alt })),
    serviceDetails: library.services,
    floors: library.floors.map((floor) => ({
      ...floor,
      rooms: floor.rooms.map(({ week, ...room }) => ({
        ...room,
        hours: week ? describeWeek(week) : '',
        outlook: week && expandOutlook({ ...timetable, roomWeek: week }, today, LIST_DAYS),
      })),
    })),
    notices: library.notices
      .filter(({ from, until }) => (from ?? today) <= today && today <= until)
      .sort((a, b) => Number(b.important) - Number(a.important))
      .map(({ title, text, important, until }) => ({
        title,
        text,
        important,
        endsAt: new Date(endOfDay(until, timeZone)).toISOString(),
      })),
    events: library.events
      .filter((event) => endOfEvent(event, timeZone) > around.now)
      .sort((a, b) => startOf(a).localeCompare(startOf(b)))
      .map((event) => ({ ...event, endsAt: new Date(endOfEvent(event, timeZone)).toISOString() })),
    seasons: library.hours.seasons
      .filter(({ to }) => to.length < today.length || to >= today)
      .map(({ week, ...season }) => ({ ...season, hours: describeWeek(week) })),
    today,
    schedule: expandSchedule(timetable, today, DETAIL_DAYS),
  };
}
