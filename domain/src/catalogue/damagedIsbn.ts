import { compactIsbn, toIsbn13 } from '../isbn';

const DIGITS = [...'0123456789'];

/** Twelve digits with the check digit that makes them an ISBN. */
export const completeIsbn = (first12: string): string | undefined =>
  DIGITS.map((digit) => first12 + digit).find((isbn) => toIsbn13(isbn));

/** `9.78043902348e+12` has lost a digit to rounding. The check digit restores it when only one ISBN rounds to that. */
function fromScientific(digits: string): string | null {
  if (digits.length !== 12) return digits.length === 13 ? toIsbn13(digits) : null;
  const roundedDown = completeIsbn(digits);
  const roundedUp = completeIsbn(String(Number(digits) - 1));
  return roundedDown && Number(roundedDown[12]) <= 5 && Number(roundedUp?.[12]) < 5 ? roundedDown : null;
}

/** The ISBN that a spreadsheet's cell holds or held before it became a number; null unless that is certain. */
export function restoreIsbn(cell: string): string | null {
  const text = compactIsbn(cell.replace(/\([^()]*\)/g, '')).replace(/[.,]0+$/, '');
  const scientific = /^9[.,](\d+)E\+?12$/.exec(text);
  if (scientific) return fromScientific(`9${scientific[1]}`);
  // What a rounded number turns into when it is saved in full. One in ten of them has a valid check digit.
  if (/^97\d{6}0{5}$/.test(text)) return null;
  return toIsbn13(/^\d{6,8}[\dX]$/.test(text) ? text.padStart(10, '0') : text);
}
