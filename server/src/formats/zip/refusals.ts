import { Refusal } from '@library/domain/errors';

export const MB = 2 ** 20;
export const GB = 2 ** 30;

export const sizeInWords = (bytes: number): string => (bytes >= GB ? `${bytes / GB} GB` : `${bytes / MB} MB`);

export type FileFault = 'broken_file' | 'unsafe_path' | 'too_deep' | 'drm' | 'unsupported_file';

export const badFile = (code: FileFault, message: string): Refusal => new Refusal('invalid', code, message);

export const tooLarge = (message: string): Refusal => new Refusal('too_large', 'too_large', message);
