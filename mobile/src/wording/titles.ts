import languages from 'iso-639-1';

export const languageName = (code: string): string => languages.getName(code) || code.toUpperCase();

/** "Central", "Central and Harbour", "Central, Harbour and 3 more". */
export function namesInBrief(names: string[]): string {
  if (names.length <= 2) return names.join(' and ');
  return `${names.slice(0, 2).join(', ')} and ${names.length - 2} more`;
}
