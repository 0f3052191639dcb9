import { hasIsbnLength } from './isbn';

export const REQUEST_STATES = ['submitted', 'reviewing', 'accepted', 'rejected', 'arrived'] as const;
export type RequestState = (typeof REQUEST_STATES)[number];

export const OPEN_REQUEST_STATES: readonly RequestState[] = ['submitted', 'reviewing', 'accepted'];

export const REQUEST_STATE_NAMES: Record<RequestState, string> = {
  submitted: 'Submitted',
  reviewing: 'Reviewing',
  accepted: 'Accepted',
  rejected: 'Rejected',
  arrived: 'Arrived',
};

export const REQUEST_STATE_TONES = {
  submitted: 'plain',
  reviewing: 'caution',
  accepted: 'good',
  rejected: 'bad',
  arrived: 'good',
} as const satisfies Record<RequestState, string>;

export const alreadyHeld = (title: string): string => `We already have “${title}”, so there is no need to ask for it.`;

/** Where staff may take a request next. A decision can be taken back, in case it was a slip. */
export const REQUEST_MOVES: Record<RequestState, readonly RequestState[]> = {
  submitted: ['reviewing', 'accepted', 'rejected'],
  reviewing: ['accepted', 'rejected'],
  accepted: ['arrived', 'reviewing', 'rejected'],
  rejected: ['reviewing', 'accepted'],
  arrived: ['accepted'],
};

export const FIRST_REQUEST_YEAR = 1900;
export const MAX_REQUEST_LINE = 500;
export const MAX_REQUEST_NOTE = 2000;

/** Says what is wrong with a field's text, or nothing when it is right. */
export type FieldRule = (text: string) => string | undefined;

const atMost =
  (length: number): FieldRule =>
  (text) =>
    text.trim().length > length ? `Use at most ${length} characters.` : undefined;

const required =
  (message: string): FieldRule =>
  (text) =>
    text.trim() ? atMost(MAX_REQUEST_LINE)(text) : message;

export const REQUEST_RULES = {
  title: required('Enter the title.'),
  author: required('Enter the author.'),
  publisher: atMost(MAX_REQUEST_LINE),
  isbn: (text) => (!text.trim() || hasIsbnLength(text) ? undefined : 'An ISBN has 10 or 13 digits.'),
  note: atMost(MAX_REQUEST_NOTE),
} satisfies Record<string, FieldRule>;

/** A catalogue record's year as the form's text. One that the form would refuse is left out. */
export const prefilledYear = (year: number | null): string => (year && year >= FIRST_REQUEST_YEAR ? String(year) : '');

export const yearRule =
  (thisYear: number): FieldRule =>
  (text) => {
    const typed = text.trim();
    const inRange = /^\d{4}$/.test(typed) && Number(typed) >= FIRST_REQUEST_YEAR && Number(typed) <= thisYear;
    return !typed || inRange ? undefined : `Enter a year from ${FIRST_REQUEST_YEAR} to ${thisYear}.`;
  };
