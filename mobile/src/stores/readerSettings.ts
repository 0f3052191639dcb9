import type { FaceName } from '@library/viewer/faces';
import type { READING_TYPE, ReadingTheme } from '../theme/reading';
import { keptStore } from './kept';

export interface ReaderSettings {
  /** Null follows the app's light or dark look. */
  theme: ReadingTheme | null;
  face: FaceName | 'publisher';
  fontSize: number;
  spacing: keyof typeof READING_TYPE.spacing;
  margins: keyof typeof READING_TYPE.margins;
  justify: boolean;
  /** Null chooses the text view for a screen reader or very large system type. */
  view: 'pages' | 'text' | null;
}

export const useReaderSettings = keptStore<ReaderSettings>('reader-settings', {
  theme: null,
  face: 'serif',
  fontSize: 18,
  spacing: 'normal',
  margins: 'normal',
  justify: false,
  view: null,
});
