import type { Kysely } from 'kysely';
import type { AccountTables } from './accounts';
import type { CatalogueTables } from './catalogue';
import type { EResourceTables } from './eresources';
import type { LendingTables } from './lending';
import type { LibraryTables } from './libraries';
import type { RegionTables } from './region';

export type Tables = RegionTables & LibraryTables & CatalogueTables & EResourceTables & AccountTables & LendingTables;

/** The database or a transaction on it. */
export type Db = Kysely<Tables>;
