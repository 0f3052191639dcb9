import { invalid, notFound } from '@library/domain/errors';
import { newPasswordSchema } from '@library/domain/schemas/member';
import { newStaffSchema } from '@library/domain/schemas/staff';
import { Command, Option } from 'commander';
import type { ZodType } from 'zod';
import { listHomeLibraries } from '../repositories/memberLists';
import { findStaffByName } from '../repositories/staff';
import { addStaffAccount, COMMAND_LINE, listStaffAccounts, setStaffPassword } from '../services/accounts/staffAccounts';
import { askPassword } from './askPassword';
import { withRegion } from './withRegion';

function checked<Value>(schema: ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw invalid(parsed.error.issues[0]!.message);
  return parsed.data;
}

async function add(username: string, { admin, library = [] }: { admin?: boolean; library?: string[] }): Promise<void> {
  const password = await askPassword();
  await withRegion(async (region) => {
    const role = admin || (await listStaffAccounts(region)).length === 0 ? 'admin' : 'librarian';
    const libraries = await listHomeLibraries(region.db);
    const libraryIds = library.map((wanted) => {
      const found = libraries.find(({ code }) => code?.toLowerCase() === wanted.toLowerCase());
      if (!found) throw notFound(`A library with the code ${wanted}`);
      return found.id;
    });
    await addStaffAccount(region, COMMAND_LINE, checked(newStaffSchema, { username, password, role, libraryIds }));
    console.log(`Added ${username} as ${role === 'admin' ? 'an administrator' : 'a librarian'}.`);
    if (role === 'librarian' && libraryIds.length === 0)
      console.log('Choose their libraries under Staff accounts in the console.');
  });
}

async function setPassword(username: string): Promise<void> {
  const password = checked(newPasswordSchema, await askPassword());
  await withRegion(async (region) => {
    const account = await findStaffByName(region.db, username);
    if (!account) throw notFound(`The staff account ${username}`);
    await setStaffPassword(region, COMMAND_LINE, account.id, password);
    console.log(`${account.username} has a new password and is signed out everywhere.`);
  });
}

export const staffCommand = new Command('staff').description('manage staff accounts');

staffCommand
  .command('add <name>')
  .description('add an account, with a password asked for or read from standard input; the first is an administrator')
  .addOption(new Option('--admin', 'make an administrator').conflicts('library'))
  .option('--library <codes...>', "a librarian's libraries, by branch code")
  .action(add);

staffCommand.command('password <name>').description("set an account's password").action(setPassword);
