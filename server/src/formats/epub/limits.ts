import type { ZipLimits } from '../zip/readZip';
import { MB } from '../zip/refusals';

export const EPUB_LIMITS: ZipLimits = { files: 30_000, totalBytes: 500 * MB, fileBytes: 64 * MB };

/** Of all the XHTML, SVG and CSS together. War and Peace has 4 MB. */
export const MAX_MARKUP_BYTES = 96 * MB;

/** Elements within elements, or CSS rules within rules. */
export const MAX_DEPTH = 250;
