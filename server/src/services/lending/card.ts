import { randomInt } from 'node:crypto';
import { conflict, Refusal } from '@library/domain/errors';
import { CARD_TOKEN_SECONDS } from '@library/domain/limits';
import type { CardToken } from '@library/domain/schemas/card';
import { findCardMember, insertCardToken } from '../../repositories/lending/cardTokens';
import { findMemberByNumber, type MemberRow } from '../../repositories/members';
import { tokenDigest } from '../../system/secrets';
import type { Region } from '../region';

// Almost 60 random bits. Code 128 packs digits in pairs, so its thinnest bar is two points wide on a 360-point screen.
const TOKEN_DIGITS = 18;
const TOKEN_SHAPE = new RegExp(`^\\d{${TOKEN_DIGITS}}$`);

/** A new token. Earlier ones stay good for the rest of their own minute, so one being scanned is not cut short. */
export async function issueCardToken({ db, now }: Region, memberId: string): Promise<CardToken> {
  const cardToken = Array.from({ length: TOKEN_DIGITS }, () => randomInt(10)).join('');
  const expiresAt = new Date(now().getTime() + CARD_TOKEN_SECONDS * 1000);
  await insertCardToken(db, { tokenDigest: tokenDigest(cardToken), memberId, expiresAt });
  return { cardToken, cardTokenExpiresAt: expiresAt.toISOString() };
}

/** The member behind a scanned mobile card or a typed member number. */
export async function memberOfCode({ db, now }: Region, code: string): Promise<MemberRow> {
  // The card prints its token in groups, for typing when a scanner fails.
  const token = code.replaceAll(' ', '');
  const member = (await findCardMember(db, tokenDigest(token), now())) ?? (await findMemberByNumber(db, code));
  if (member) return member;
  if (!TOKEN_SHAPE.test(token)) throw new Refusal('not_found', 'unknown_member', `No member has the number ${code}.`);
  throw conflict(
    'card_expired',
    `This card code has expired: each lasts ${CARD_TOKEN_SECONDS} seconds, so a screenshot will not do. ` +
      'Ask the member to open the card in the app again.',
  );
}
