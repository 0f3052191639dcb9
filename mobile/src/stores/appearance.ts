import { keptStore } from './kept';

export type Appearance = 'system' | 'light' | 'dark';

export const useAppearance = keptStore<{ appearance: Appearance }>('appearance', { appearance: 'system' });
