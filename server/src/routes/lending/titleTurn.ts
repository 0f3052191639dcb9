import { inTurn } from '../../system/turns';

/** A rush on one title waits here, not at the title's lock, where it would hold every connection to the database. */
export const inTitleTurn = <Result>(titleId: string, work: () => Promise<Result>): Promise<Result> =>
  inTurn(`title ${titleId}`, work);
