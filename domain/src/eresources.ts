export const MAX_MEDIA_GB = 4;
export const MAX_MEDIA_BYTES = MAX_MEDIA_GB * 2 ** 30;
export const MAX_LICENCES = 100_000;

export const E_FORMATS = ['ebook', 'audiobook'] as const;
export type EFormat = (typeof E_FORMATS)[number];
