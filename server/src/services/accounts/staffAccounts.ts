import { conflict, invalid, notFound, Refusal } from '@library/domain/errors';
import type { PasswordChange } from '@library/domain/schemas/member';
import type { NewStaff, StaffAccount, StaffCredentials, StaffDuties } from '@library/domain/schemas/staff';
import { takeWritingTurn } from '../../repositories/importLock';
import { deleteSessionsOfStaff } from '../../repositories/sessions';
import * as accounts from '../../repositories/staff';
import { hashPassword } from '../../system/secrets';
import { audit } from '../audit';
import { inTransaction, type Region } from '../region';
import { requireKnownLibraries } from './homeLibraries';
import { startStaffSession } from './sessions';
import { checkPassword, forgetAttempts } from './throttle';

type Actor = Pick<StaffAccount, 'username'>;

/** Who the audit log names for a change made with a command. */
export const COMMAND_LINE: Actor = { username: '(command line)' };

export const listStaffAccounts = ({ db }: Region): Promise<StaffAccount[]> => accounts.listStaff(db);

/** Changes to accounts take turns, so that two administrators cannot each remove the other. */
function changeAccounts<Result>(outer: Region, work: (region: Region) => Promise<Result>): Promise<Result> {
  return inTransaction(outer, async (region) => {
    await takeWritingTurn(region.db, 'staff');
    const result = await work(region);
    if (!(await listStaffAccounts(region)).some(({ role }) => role === 'admin')) {
      throw conflict('last_admin', 'The region needs an administrator. Make someone else one first.');
    }
    return result;
  });
}

async function requireAccount({ db }: Region, id: string): Promise<accounts.StaffRow> {
  const account = await accounts.holdStaff(db, id);
  if (!account) throw notFound('That staff account');
  return account;
}

async function assignDuties(
  region: Region,
  actor: Actor,
  action: string,
  { id, username }: accounts.StaffRow,
  duties: StaffDuties,
): Promise<StaffAccount> {
  const { role } = duties;
  const libraryIds = role === 'admin' ? [] : [...new Set(duties.libraryIds)];
  const names = await requireKnownLibraries(region, 'libraryIds', libraryIds);
  await accounts.updateStaff(region.db, id, { role });
  await accounts.replaceStaffLibraries(region.db, id, libraryIds);
  const post = role === 'admin' ? 'administrator' : `librarian at ${names.join(', ') || 'no library'}`;
  await audit(region, actor, action, `${username}: ${post}`);
  return { id, username, role, libraryIds };
}

export async function addStaffAccount(
  outer: Region,
  actor: Actor,
  { username, password, ...duties }: NewStaff,
): Promise<StaffAccount> {
  const passwordHash = await hashPassword(password);
  return changeAccounts(outer, async (region) => {
    if (await accounts.findStaffByName(region.db, username)) {
      const message = `There is already a staff account named ${username}.`;
      throw conflict('username_taken', message, { fields: { username: message } });
    }
    const account = await accounts.insertStaff(region.db, { username, passwordHash, role: duties.role });
    return assignDuties(region, actor, 'Added a staff account', account, duties);
  });
}

export function editStaffAccount(outer: Region, actor: Actor, id: string, duties: StaffDuties): Promise<StaffAccount> {
  return changeAccounts(outer, async (region) =>
    assignDuties(region, actor, 'Edited a staff account', await requireAccount(region, id), duties),
  );
}

export function removeStaffAccount(outer: Region, actor: Actor, id: string): Promise<void> {
  return changeAccounts(outer, async (region) => {
    const { username } = await requireAccount(region, id);
    await accounts.deleteStaff(region.db, id);
    await audit(region, actor, 'Removed a staff account', username);
  });
}

/** Ends every session of the account. */
export async function setStaffPassword(outer: Region, actor: Actor, id: string, password: string): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inTransaction(outer, async (region) => {
    const { username } = await requireAccount(region, id);
    await accounts.updateStaff(region.db, id, { passwordHash });
    await deleteSessionsOfStaff(region.db, id);
    await forgetAttempts(region, 'staff', id);
    await audit(region, actor, 'Set a staff password', username);
  });
}

/** A new session's token. */
export async function signInStaff(
  outer: Region,
  { username, password }: StaffCredentials,
  address: string,
): Promise<string> {
  const noMatch = new Refusal('unauthenticated', 'wrong_credentials', 'That user name and password do not match.');
  const holder = await accounts.findStaffByName(outer.db, username);
  if (!(await checkPassword(outer, { kind: 'staff', name: username, holder, password, address })) || !holder)
    throw noMatch;
  return inTransaction(outer, async (region) => {
    if ((await accounts.holdStaff(region.db, holder.id))?.passwordHash !== holder.passwordHash) throw noMatch;
    await audit(region, holder, 'Signed in', '');
    return startStaffSession(region, holder.id);
  });
}

/** The token of the one session that the account has afterwards. */
export async function changeOwnPassword(
  region: Region,
  staff: StaffAccount,
  { password, newPassword }: PasswordChange,
  address: string,
): Promise<string> {
  const holder = await requireAccount(region, staff.id);
  if (!(await checkPassword(region, { kind: 'staff', name: staff.username, holder, password, address }))) {
    const message = 'That is not your current password.';
    throw invalid(message, { fields: { password: message } });
  }
  await setStaffPassword(region, staff, staff.id, newPassword);
  return startStaffSession(region, staff.id);
}
