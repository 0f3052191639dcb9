import languages from 'iso-639-1';

/** A title with its volume, which is what tells the works of a series apart. */
export function fullTitle({ title, volume }: { title: string; volume: string }): string {
  if (!volume) return title;
  return `${title}, ${/^\d/.test(volume) ? 'vol. ' : ''}${volume}`;
}

export const languageName = (code: string): string => languages.getName(code) || code.toUpperCase();

/** "Central", "Central and Harbour", "Central, Harbour and 3 more". */
export function namesInBrief(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names.slice(0, 2).join(', ')} and ${names.length - 2} more`;
}
