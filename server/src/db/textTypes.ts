const BIGINT = 20;
const DATE = 1082;

/** Types that both drivers are told to leave as text: ids (and any uncast `count(*)`), and days without a time. */
export const TEXT_TYPES = [BIGINT, DATE];
