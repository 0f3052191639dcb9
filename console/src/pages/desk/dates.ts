import dayjs from 'dayjs';

/** A library's calendar day, which is the same in every time zone: "Wed 27 Jan 2027". */
export const spellDate = (date: string): string => dayjs(date).format('ddd D MMM YYYY');
