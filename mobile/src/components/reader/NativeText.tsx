import { lazy } from 'react';

/** The HTML renderer is large, and most reading never needs it. */
export const NativeText = lazy(() => import('./NativeTextRenderer'));
