export const ACCESS_FACTS = ['stepFree', 'lift', 'toilet', 'hearingLoop', 'parking'] as const;
export type AccessFact = (typeof ACCESS_FACTS)[number];

export const ACCESS_LABELS: Record<AccessFact, string> = {
  stepFree: 'Step-free entry',
  lift: 'Lift',
  toilet: 'Accessible toilet',
  hearingLoop: 'Hearing loop',
  parking: 'Accessible parking',
};

/** The first pattern that a service's name matches gives its kind, and so its icon. */
const SERVICE_PATTERNS = {
  wifi: /wi-?fi|wireless/i,
  making: /maker|3d|sewing|craft|tool|repair/i,
  computers: /computer|\bpcs?\b|laptop|digital/i,
  scanning: /scan|microfi/i,
  printing: /print|copi|copy/i,
  children: /child|baby|rhyme|story|toddler|toy/i,
  history: /histor|archive|heritage/i,
  meeting: /meeting|club|group|hire/i,
  study: /study|quiet|homework|research/i,
  cafe: /caf[eé]|coffee|\btea\b/i,
  garden: /garden|terrace|seed/i,
  music: /music|piano|vinyl/i,
  film: /dvd|film|cinema/i,
  audio: /audio/i,
  games: /game/i,
  languages: /language|english/i,
  work: /business|job|career/i,
  art: /galler|exhibit|\bart\b/i,
  delivery: /deliver|home|request|locker|collect/i,
  books: /book|newspaper/i,
};
export type ServiceKind = keyof typeof SERVICE_PATTERNS | 'other';

export function serviceKind(name: string): ServiceKind {
  return (Object.entries(SERVICE_PATTERNS).find(([, pattern]) => pattern.test(name))?.[0] ?? 'other') as ServiceKind;
}

export const LIBRARY_LIMITS = {
  name: 120,
  line: 300,
  text: 10_000,
  services: 60,
  photos: 20,
  floors: 20,
  roomsPerFloor: 30,
  notices: 30,
  events: 100,
  periodsPerDay: 8,
  seasons: 12,
  closures: 60,
  exceptions: 400,
  holidays: 400,
  scheduleDays: 366,
  outlinePoints: 20_000,
  librariesPerAnnouncement: 5000,
} as const;
