import type { AccessFact, ServiceKind } from '@library/domain/libraryFacts';
import type { IconName } from '../kit/Icon';

export const SERVICE_ICONS: Record<ServiceKind, IconName> = {
  wifi: 'wifi-outline',
  making: 'construct-outline',
  computers: 'desktop-outline',
  scanning: 'scan-outline',
  printing: 'print-outline',
  children: 'balloon-outline',
  history: 'hourglass-outline',
  meeting: 'people-outline',
  study: 'school-outline',
  cafe: 'cafe-outline',
  garden: 'leaf-outline',
  music: 'musical-notes-outline',
  film: 'film-outline',
  audio: 'headset-outline',
  games: 'game-controller-outline',
  languages: 'language-outline',
  work: 'briefcase-outline',
  art: 'color-palette-outline',
  delivery: 'cube-outline',
  books: 'book-outline',
  other: 'sparkles-outline',
};

export const ACCESS_ICONS: Record<AccessFact, IconName> = {
  stepFree: 'accessibility-outline',
  lift: 'swap-vertical-outline',
  toilet: 'water-outline',
  hearingLoop: 'ear-outline',
  parking: 'car-outline',
};
