/** The characters of a typed ISBN, without its hyphens, spaces and an "ISBN" label. */
export function compactIsbn(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/^\s*ISBN(-1[03])?:?/, '')
    .replace(/[\s\u2010-\u2015-]/g, '');
}

/** Whether the text has an ISBN's length: 13 digits, or 10 of which the last may be X. The check digit is not read. */
export function hasIsbnLength(typed: string): boolean {
  return /^(\d{9}[\dX]|\d{13})$/.test(compactIsbn(typed));
}

function checkDigit13(first12: string): number {
  const sum = [...first12].reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 3 : 1), 0);
  return (10 - (sum % 10)) % 10;
}

function checks10(isbn: string): boolean {
  return [...isbn].reduce((total, digit, at) => total + (digit === 'X' ? 10 : Number(digit)) * (10 - at), 0) % 11 === 0;
}

/** The 13-digit form of an ISBN of either length, or null when it is no ISBN or its check digit is wrong. */
export function toIsbn13(typed: string): string | null {
  if (!hasIsbnLength(typed)) return null;
  const isbn = compactIsbn(typed);
  if (isbn.length === 13)
    return /^97[89]/.test(isbn) && checkDigit13(isbn.slice(0, 12)) === Number(isbn[12]) ? isbn : null;
  const first12 = `978${isbn.slice(0, 9)}`;
  return checks10(isbn) ? first12 + checkDigit13(first12) : null;
}
