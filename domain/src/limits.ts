export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PAGE_SIZE = 20;

export const E_LOAN_DAYS = 14;
export const MAX_E_LOANS = 5;
export const MAX_E_HOLDS = 5;
export const MAX_PRINT_RESERVATIONS = 5;
export const READY_HOURS = 48;
export const REQUESTS_PER_MONTH = 3;
export const CARD_TOKEN_SECONDS = 60;
export const POPULARITY_DAYS = 30;
