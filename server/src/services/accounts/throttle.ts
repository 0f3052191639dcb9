import { Refusal } from '@library/domain/errors';
import { MINUTE_MS } from '@library/domain/limits';
import { countAttempts, deleteAttempts, insertAttempt, type Attempt } from '../../repositories/attempts';
import { takeWritingTurn } from '../../repositories/importLock';
import { passwordMatches, tokenDigest } from '../../system/secrets';
import { inTurn } from '../../system/turns';
import { inTransaction, type Region } from '../region';

/**
 * Wrong passwords allowed within `minutes`. An address is never blocked as a whole, since a library's visitors share
 * one: once it is noisy, each account merely gets fewer tries from there.
 */
export const THROTTLE = {
  minutes: 15,
  onAccount: 50,
  onAccountFromAddress: 10,
  noisyAddress: 100,
  fromNoisyAddress: 3,
};

export interface Claim {
  kind: 'member' | 'staff';
  /** The member ID or user name as it was typed. */
  name: string;
  /** Whose it is, if anyone's. An unknown name is throttled just the same. */
  holder: { id: string; passwordHash: string } | undefined;
  password: string;
  address: string;
}

const accountKey = (kind: Claim['kind'], id: string): string => tokenDigest(`${kind} ${id}`);

function recordOrRefuse(outer: Region, attempt: Attempt): Promise<void> {
  return inTransaction(outer, async ({ db, now }) => {
    await takeWritingTurn(db, `attempts on ${attempt.account}`);
    const { onAccount, fromAddress, both } = await countAttempts(db, attempt, now());
    const allowed = fromAddress >= THROTTLE.noisyAddress ? THROTTLE.fromNoisyAddress : THROTTLE.onAccountFromAddress;
    if (both >= allowed || onAccount >= THROTTLE.onAccount) {
      throw new Refusal(
        'throttled',
        'too_many_attempts',
        `Too many wrong passwords. Try again in ${THROTTLE.minutes} minutes.`,
      );
    }
    await insertAttempt(db, attempt);
  });
}

/** Whether the password is right. Call it outside any transaction, whose rollback would forget the attempt. */
export function checkPassword(region: Region, { kind, name, holder, password, address }: Claim): Promise<boolean> {
  const account = accountKey(kind, holder?.id ?? `named ${name.toLowerCase()}`);
  // An attempt counts as failed until it is checked, so a burst of right passwords must not be checked all at once.
  return inTurn(account, async () => {
    const expiresAt = new Date(region.now().getTime() + THROTTLE.minutes * MINUTE_MS);
    const attempt = { account, address: tokenDigest(address), expiresAt };
    await recordOrRefuse(region, attempt);
    const right = await passwordMatches(holder?.passwordHash, password);
    if (right) await deleteAttempts(region.db, account, attempt.address);
    return right;
  });
}

/** A new password starts with a clean slate. */
export function forgetAttempts({ db }: Region, kind: Claim['kind'], id: string): Promise<void> {
  return deleteAttempts(db, accountKey(kind, id));
}
