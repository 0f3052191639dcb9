import { sql } from 'kysely';
import type { Db } from '../db/tables';

const ROWS_AT_A_TIME = 2000;

/** What the search index derives its changes from. Transaction numbers mean nothing in another database. */
const DERIVED_TABLES = 'search\\_%';

export interface DumpedTable {
  name: string;
  /** The columns that are stored rather than computed. */
  columns: string[];
}

export async function listTables(db: Db): Promise<DumpedTable[]> {
  const { rows } = await sql<DumpedTable>`
    select relname::text as name, array(
      select attname::text from pg_attribute
      where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum
    ) as columns
    from pg_class c
    where relkind = 'r' and relnamespace = current_schema()::regnamespace
      and relname not like 'kysely\\_%' and relname not like ${DERIVED_TABLES}
    order by relname`.execute(db);
  return rows;
}

export async function appliedMigration(db: Db): Promise<string> {
  return (await sql<{ name: string }>`select max(name) as name from kysely_migration`.execute(db)).rows[0]!.name;
}

export async function readSequences(db: Db): Promise<Record<string, string>> {
  const { rows } = await sql<{ name: string; last: string }>`
    select sequencename::text as name, last_value as last from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return Object.fromEntries(rows.map(({ name, last }) => [name, last]));
}

export async function setSequence(db: Db, name: string, last: string): Promise<void> {
  await sql`select setval(quote_ident(${name})::regclass, ${last}::bigint)`.execute(db);
}

/** A table's rows as lines of JSON, some thousands at a time. `db` must be a transaction. */
export async function* readRows(db: Db, table: string): AsyncGenerator<string[]> {
  await sql`declare dump no scroll cursor for select row_to_json(whole_row)::text as line from ${sql.id(table)} whole_row`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql<{ line: string }>`fetch ${sql.lit(ROWS_AT_A_TIME)} from dump`.execute(db);
    if (rows.length === 0) break;
    // A `json` column keeps the line breaks it was given, which are only ever white space.
    yield rows.map(({ line }) => line.replace(/[\r\n]/g, ' '));
  }
  await sql`close dump`.execute(db);
}

export async function insertRows(db: Db, { name, columns }: DumpedTable, lines: string[]): Promise<void> {
  const names = sql.join(columns.map((column) => sql.id(column)));
  await sql`insert into ${sql.id(name)} (${names}) overriding system value
    select ${names} from json_populate_recordset(null::${sql.id(name)}, ${`[${lines.join(',')}]`}::text::json)`.execute(
    db,
  );
}

export async function holdsRecords(db: Db): Promise<boolean> {
  const { rows } = await sql<{ any: boolean }>`select exists (select from libraries) or exists (select from titles)
    or exists (select from members) or exists (select from staff) as any`.execute(db);
  return rows[0]!.any;
}

/** Empties the tables and runs `load` without their foreign keys, which are then checked once. `db` must be a transaction. */
export async function reloadTables(db: Db, tables: DumpedTable[], load: () => Promise<void>): Promise<void> {
  const { rows: keys } = await sql<{ table: string; name: string; definition: string }>`
    select conrelid::regclass::text as table, conname::text as name, pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  for (const key of keys) await sql`alter table ${sql.raw(key.table)} drop constraint ${sql.id(key.name)}`.execute(db);
  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} disable trigger user; truncate ${sql.id(name)}`.execute(db);
  await load();
  for (const { name } of tables)
    await sql`alter table ${sql.id(name)} enable trigger user; analyze ${sql.id(name)}`.execute(db);
  for (const key of keys) {
    await sql`alter table ${sql.raw(key.table)} add constraint ${sql.id(key.name)} ${sql.raw(key.definition)}`.execute(
      db,
    );
  }
}
