import { Refusal } from '@library/domain/errors';
import { DAY_MS, HOUR_MS } from '@library/domain/limits';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { borrow, returnEarly } from '../../src/services/lending/loans';
import { cancelReservation, reserve } from '../../src/services/lending/reservations';
import { catchUp } from '../../src/services/lending/settle';
import { addLicensedTitle, addMember } from '../support/factories';
import { openTestRegion } from '../support/region';

const opened = await openTestRegion();
afterAll(() => opened.close());

const STEPS = 2000;
const LICENCES = [1, 1, 1, 1, 1, 1, 1, 2, 2, 3, 4, 5];
const MEMBERS = 6;

/** The lending rules once more, as simply as they can be put, to hold the real ones against. */
class Model {
  now = Date.parse('2027-01-01T00:00:00Z');
  licences = new Map<string, number>();
  suspended = new Set<string>();
  loans = [];
  holds = [];

  unlent = (title) => this.licences.get(title) - this.loans.filter((loan) => loan.title === title).length;
  ready = (title) => this.holds.filter((hold) => hold.title === title && hold.until);
  free = (title) => this.unlent(title) - this.ready(title).length;

  settle() {
    this.loans = this.loans.filter(({ due }) => due > this.now);
    this.holds = this.holds.filter(({ until }) => !until || until > this.now);
    for (const hold of this.holds) {
      if (!hold.until && !this.suspended.has(hold.member) && this.free(hold.title) > 0)
        hold.until = this.now + 48 * HOUR_MS;
    }
  }

  refusal(action, member, title) {
    const [loans, holds] = [this.loans, this.holds].map((all) => all.filter((each) => each.member === member));
    const hold = holds.find((each) => each.title === title);
    if (this.suspended.has(member)) return 'suspended';
    if (loans.some((loan) => loan.title === title)) return 'already_borrowed';
    if (action === 'borrow') {
      if (loans.length === 5) return 'loan_limit';
      return hold?.until || this.free(title) > 0 ? undefined : 'no_licence_free';
    }
    if (hold) return 'already_reserved';
    if (this.free(title) > 0) return 'licence_free';
    return holds.length === 5 ? 'reservation_limit' : undefined;
  }
}

const weights = { borrow: 14, hold: 14, collect: 2, giveBack: 2, cancel: 1, wait: 1, suspend: 1 };
const step = fc.record({
  action: fc.oneof(...Object.entries(weights).map(([action, weight]) => ({ arbitrary: fc.constant(action), weight }))),
  who: fc.nat(MEMBERS - 1),
  pick: fc.nat(9999),
  hours: fc.constantFrom(1, 24, 47, 48, 49, 7 * 24, 14 * 24),
});

test(`${STEPS} borrows, holds, returns, cancellations and clock jumps agree with a model of the rules`, async () => {
  const model = new Model();
  const region = { ...opened, now: () => new Date(model.now) };
  const { db } = region;
  const members = await Promise.all(Array.from({ length: MEMBERS }, async () => (await addMember(region)).id));
  for (const count of LICENCES) model.licences.set((await addLicensedTitle(region, count)).id, count);
  const titles = [...model.licences.keys()];
  const seen = new Set();

  async function ask(action, member, title) {
    const expected = model.refusal(action, member, title);
    const call = action === 'borrow' ? borrow(region, member, title) : reserve(region, member, { titleId: title });
    const answer = await call.catch((error) => (error instanceof Refusal ? error : Promise.reject(error)));
    expect(answer.code).toBe(expected);
    seen.add(expected ?? action);
    if (expected) return;
    if (action === 'borrow') {
      model.holds = model.holds.filter((hold) => hold.member !== member || hold.title !== title);
      model.loans.push({ id: answer.id, member, title, due: model.now + 14 * DAY_MS });
    } else {
      model.holds.push({ id: answer.id, member, title });
      expect(answer.position).toBe(model.holds.filter((hold) => hold.title === title && !hold.until).length);
    }
  }

  async function take({ action, who, pick, hours }) {
    const oneOf = (all) => all[pick % all.length];
    const [loan, hold, ready] = [model.loans, model.holds, model.holds.filter(({ until }) => until)].map(oneOf);
    if (action === 'borrow' || action === 'hold') await ask(action, members[who], oneOf(titles));
    if (action === 'collect' && ready) await ask('borrow', ready.member, ready.title);
    if (action === 'giveBack' && loan) {
      await returnEarly(region, loan.member, loan.id);
      model.loans = model.loans.filter((other) => other !== loan);
    }
    if (action === 'cancel' && hold) {
      await cancelReservation(region, hold.member, hold.id);
      model.holds = model.holds.filter((other) => other !== hold);
    }
    if (action === 'wait') model.now += hours * HOUR_MS;
    if (action === 'suspend') {
      const member = members[who % 2];
      if (!model.suspended.delete(member)) model.suspended.add(member);
      const status = model.suspended.has(member) ? 'suspended' : 'active';
      await db.updateTable('members').set({ status }).where('id', '=', member).execute();
    }
    if (action === 'wait' || action === 'suspend') await catchUp(region);
    model.settle();
  }

  for (const next of fc.sample(fc.noBias(step), { seed: 1848, numRuns: STEPS })) {
    await take(next);
    const [loans, holds] = await Promise.all([
      db
        .selectFrom('loans')
        .selectAll()
        .where('returnedAt', 'is', null)
        .where('dueAt', '>', region.now())
        .orderBy('id')
        .execute(),
      db.selectFrom('reservations').selectAll().where('state', 'in', ['waiting', 'ready']).orderBy('id').execute(),
    ]);
    // The model promotes strictly in order, so agreeing with it means that no queue was jumped.
    expect(loans.map(({ id }) => id)).toEqual(model.loans.map(({ id }) => id));
    expect(holds.map(({ id, readyUntil }) => [id, readyUntil?.getTime()])).toEqual(
      model.holds.map(({ id, until }) => [id, until]),
    );

    const broken = [];
    for (const [title, licences] of model.licences) {
      const queue = holds.filter(({ titleId }) => titleId === title);
      const taken = [
        ...loans.filter(({ titleId }) => titleId === title),
        ...queue.filter(({ state }) => state === 'ready'),
      ];
      const waits = queue.some(({ state, memberId }) => state === 'waiting' && !model.suspended.has(memberId));
      if (taken.length > licences) broken.push('more loans than licences');
      if (taken.length < licences && waits) broken.push('a free licence beside a waiting member');
    }
    const most = (rows) => Math.max(...members.map((id) => rows.filter(({ memberId }) => memberId === id).length));
    if (most(loans) > 5 || most(holds) > 5) broken.push('a limit passed');
    expect(broken).toEqual([]);
  }

  const endings = await db.selectFrom('reservations').select('state').distinct().execute();
  expect(endings.map(({ state }) => state)).toEqual(expect.arrayContaining(['fulfilled', 'cancelled', 'lapsed']));
  expect([...seen].sort().join(' ')).toBe(
    'already_borrowed already_reserved borrow hold licence_free loan_limit no_licence_free reservation_limit suspended',
  );
}, 600_000);
