import { byName } from '@library/domain/distance';
import { WEEKDAYS } from '@library/domain/hours/calendar';
import { writeClosures } from '@library/domain/hours/parseClosures';
import { ACCESS_FACTS } from '@library/domain/libraryFacts';
import type { Period } from '@library/domain/schemas/hours';
import type { LibraryRecord } from '@library/domain/schemas/libraryDraft';
import { writeCsv, type Cell } from '../../../formats/csv/write';
import { readLibraries } from '../../../repositories/libraries';
import type { Region } from '../../region';
import { EXPORTED_COLUMNS } from './columns';

const writePeriods = (periods: Period[]): string => periods.map(({ opens, closes }) => `${opens}-${closes}`).join(',');

function cellsOf(library: LibraryRecord): Record<string, Cell> {
  const { name, code, area, lat, lng, timeZone, intro, address, phone, email, website, joining, transit, hours } =
    library;
  const days = (hours.week ?? []).flatMap((periods, weekday) => [
    [WEEKDAYS[weekday], writePeriods(periods.filter(({ selfService }) => !selfService)) || 'closed'],
    [`${WEEKDAYS[weekday]}SelfService`, writePeriods(periods.filter(({ selfService }) => selfService))],
  ]);
  const facts = ACCESS_FACTS.filter((fact) => library.access[fact] !== null);
  const services = library.services.map((service) => service.name).join('; ');
  return {
    name,
    code,
    area,
    lat,
    lng,
    timeZone,
    intro,
    address,
    phone,
    email,
    website,
    joining,
    transit,
    ...Object.fromEntries([...days, ...facts.map((fact) => [fact, library.access[fact] ? 'yes' : 'no'])]),
    hours: hours.week ? '' : hours.text,
    closed: writeClosures(hours),
    // Without a semicolon, the comma in a lone service's name would part it in two.
    services: /^[^;]*[,|][^;]*$/.test(services) ? `${services};` : services,
    parkingNotes: library.parking,
  };
}

/** Every library, in the columns that the import reads. */
export async function exportLibraries({ db }: Region): Promise<AsyncIterable<string>> {
  const libraries = (await readLibraries(db)).sort(byName).map(cellsOf);
  const rows = libraries.map((cells) => Object.keys(EXPORTED_COLUMNS).map((key) => cells[key]));
  return writeCsv(
    Object.values(EXPORTED_COLUMNS).map(({ label }) => label),
    [rows],
  );
}
