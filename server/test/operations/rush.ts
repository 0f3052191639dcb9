import assert from 'node:assert/strict';
import type { Region } from '../../src/services/region';
import { outcome } from '../lending/support';
import { addLicensedTitle } from '../support/factories';
import { overHttp } from './overHttp';

export const RUSH = { members: 500, licences: 10 };

/**
 * Members, known by their headers, all borrow a new title at once through `servers`, and those refused place a hold.
 * It throws unless every licence is lent once and the rest stand in the order that they were told. Returns the title's id.
 */
export async function rush(region: Region, servers: string[], crowd: Record<string, string>[]): Promise<string> {
  const { id: titleId } = await addLicensedTitle(region, RUSH.licences);
  let calls = 0;
  const send = overHttp(() => servers[calls++ % servers.length]!);
  const answers = await Promise.all(
    crowd.map(async (headers) => {
      const loan = await send('POST', '/loans', headers, { titleId });
      if (loan.status === 201) return { loan };
      assert.equal(outcome(loan), '409 no_licence_free');
      const hold = await send('POST', '/reservations', headers, { titleId });
      assert.equal(outcome(hold), '201');
      return { hold };
    }),
  );

  const stored = (table: 'loans' | 'reservations') =>
    region.db.selectFrom(table).select('memberId').where('titleId', '=', titleId).orderBy('id').execute();
  const borrowers = answers.flatMap(({ loan }) => loan?.body.memberId ?? []);
  assert.equal(borrowers.length, RUSH.licences);
  assert.deepEqual((await stored('loans')).map(({ memberId }) => memberId).sort(), borrowers.sort());
  const told = answers.flatMap(({ hold }) => hold?.body ?? []).sort((one, other) => one.position - other.position);
  assert.deepEqual(
    told.map(({ memberId, position }) => ({ memberId, position })),
    (await stored('reservations')).map(({ memberId }, at) => ({ memberId, position: at + 1 })),
  );
  return titleId;
}
