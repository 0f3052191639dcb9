import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { queries } from './api/queries';
import './theme.css';

export function mount(page: ReactElement): void {
  createRoot(document.getElementById('root')!).render(
    <QueryClientProvider client={queries}>{page}</QueryClientProvider>,
  );
}
