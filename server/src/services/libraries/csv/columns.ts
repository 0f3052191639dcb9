import { shortWeekday, WEEKDAYS } from '@library/domain/hours/calendar';
import { ACCESS_LABELS } from '@library/domain/libraryFacts';
import { headerKey, type Column } from '../../../formats/csv/columns';

type Weekday = (typeof WEEKDAYS)[number];

const column = (label: string, ...synonyms: string[]): Column => ({ label, synonyms });

function dayColumns<Suffix extends string>(suffix: Suffix, endings: string[]): Record<`${Weekday}${Suffix}`, Column> {
  const entries = WEEKDAYS.map((day, weekday) => {
    const names = [day.toLowerCase(), shortWeekday(weekday), day.slice(0, 4), day.slice(0, 5)];
    const [label, ...synonyms] = names.flatMap((name) => endings.map((ending) => `${name} ${ending}`.trim()));
    return [day + suffix, column(label!, ...synonyms)];
  });
  return Object.fromEntries(entries);
}

/** In the order of an export. */
export const EXPORTED_COLUMNS = {
  name: {
    ...column('name', 'library name', 'branch name', 'library', 'branch', 'location name', 'site'),
    required: true,
  },
  code: column('code', 'branch code', 'library code', 'short name', 'branch id', 'library id'),
  area: column('area', 'local authority', 'authority', 'council', 'district', 'municipality'),
  lat: column('latitude', 'lat'),
  lng: column('longitude', 'lng', 'lon', 'long'),
  timeZone: column('time zone', 'tz', 'zone'),
  ...dayColumns('', ['', 'hours', 'staffed hours', 'staffed', 'opening hours']),
  ...dayColumns('SelfService', ['self-service', 'self-service hours', 'unstaffed hours', 'unstaffed']),
  hours: column('hours', 'opening hours', 'opening times', 'hours of operation'),
  closed: column('closed', 'closed days', 'closures', 'closed on', 'closing days'),
  intro: column('intro', 'introduction', 'description', 'about'),
  services: column('services', 'facilities', 'amenities'),
  address: column('address', 'address 1', 'address line 1', 'street address', 'street'),
  phone: column('phone', 'telephone', 'tel', 'phone number', 'telephone number'),
  email: column('email', 'email address', 'mail'),
  website: column('website', 'url', 'web', 'homepage', 'web page', 'web address'),
  stepFree: column(ACCESS_LABELS.stepFree.toLowerCase(), 'step free', 'wheelchair access', 'wheelchair accessible'),
  lift: column(ACCESS_LABELS.lift.toLowerCase(), 'elevator'),
  toilet: column(ACCESS_LABELS.toilet.toLowerCase(), 'accessible toilets', 'accessible restroom'),
  hearingLoop: column(ACCESS_LABELS.hearingLoop.toLowerCase(), 'induction loop'),
  parking: column(ACCESS_LABELS.parking.toLowerCase(), 'disabled parking', 'blue badge parking'),
  joining: column('how to join', 'joining'),
  transit: column('transit', 'public transport', 'getting here'),
  parkingNotes: column('parking notes'),
};

export const LIBRARY_COLUMNS = {
  ...EXPORTED_COLUMNS,
  address2: column('address 2', 'address line 2'),
  address3: column('address 3', 'address line 3'),
  town: column('town', 'city'),
  postcode: column('postcode', 'postal code', 'zip', 'zip code'),
  yearClosed: column('year closed', 'closed down', 'date closed'),
};

export type LibraryColumn = keyof typeof LIBRARY_COLUMNS;
export type LibraryCells = Record<LibraryColumn, string>;

/** Services that directories give a yes-or-no column each, often under a header with its spaces taken out. */
const FLAGGED_SERVICES = [
  'Computers',
  'Wi-Fi',
  'Printers',
  'Printing',
  'Photocopiers',
  'Scanners',
  'Microfilm scanners',
  'Meeting rooms',
  'Study rooms',
  'Study space',
  'Local and family history',
  'Local history',
  'Naval history',
  'Roof terrace',
  'Books',
  'DVDs',
  'Audiobooks',
  'Newspapers',
  'Request service',
  'Home delivery',
  'Café',
  'Toilets',
  'Baby changing',
  'Makerspace',
];

export const serviceOfHeader = (header: string): string | undefined =>
  FLAGGED_SERVICES.find((service) => headerKey(service) === headerKey(header));
