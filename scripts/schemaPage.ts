import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { sql } from 'kysely';
import { connect } from '../server/src/db/connect';
import { migrate } from '../server/src/db/migrate';

interface Column {
  table: string;
  isView: boolean;
  name: string;
  type: string;
  required: boolean;
  refersTo: string | null;
}

const COLUMNS = sql<Column>`
  select c.relname::text as table, c.relkind = 'v' as is_view, a.attname::text as name,
    format_type(a.atttypid, a.atttypmod) as type, a.attnotnull as required,
    (select min(confrelid::regclass::text) from pg_constraint where conrelid = c.oid and conkey = array[a.attnum] and contype = 'f') as refers_to
  from pg_class c join pg_attribute a on a.attrelid = c.oid and a.attnum > 0 and not a.attisdropped
  where c.relkind in ('r', 'v') and c.relnamespace = current_schema()::regnamespace and c.relname not like 'kysely%'
  order by c.relname, a.attnum`;

function describeTable(columns: Column[]): string {
  const { table, isView } = columns[0]!;
  const rows = columns.map(
    ({ name, type, required, refersTo }) => `| ${name} | ${type} | ${required ? 'yes' : ''} | ${refersTo ?? ''} |`,
  );
  return [
    `## ${table}${isView ? ' (view)' : ''}\n`,
    '| Column | Type | Required | Refers to |',
    '|---|---|---|---|',
    ...rows,
  ].join('\n');
}

/** The text of `docs/schema.md`, read from a freshly migrated database. */
export async function schemaPage(): Promise<string> {
  const db = await connect({ dataDir: '' }, true);
  await migrate(db);
  const { rows } = await COLUMNS.execute(db).finally(() => db.destroy());
  const links = new Set(
    rows
      .filter(({ refersTo }) => refersTo)
      .map(({ table, name, refersTo }) => `  ${refersTo} ||--o{ ${table} : ${name}`),
  );
  const tables = [...new Set(rows.map(({ table }) => table))].map((name) =>
    describeTable(rows.filter(({ table }) => table === name)),
  );
  const opening =
    '# Database schema\n\n`npm run docs:schema` writes this page from the migrations. The files in `server/src/db/tables/` explain the columns.';
  return `${[opening, ['```mermaid', 'erDiagram', ...links, '```'].join('\n'), ...tables].join('\n\n')}\n`;
}

if (import.meta.url === pathToFileURL(process.argv[1]!).href) await writeFile('docs/schema.md', await schemaPage());
