const NOTE_CHANGES = [
  ['titles', 'note_changed_works'],
  ['copies', 'note_changed_titles'],
  ['eresources', 'note_changed_titles'],
  ['loans', 'note_changed_titles'],
  ['reservations', 'note_changed_titles'],
];

const noteFunction = (name: string, column: string): string => /* sql */ `
create function ${name}() returns trigger language plpgsql as $$
declare
  ids bigint[];
begin
  if tg_op = 'INSERT' then
    ids := array(select distinct ${column} from new_rows);
  elsif tg_op = 'DELETE' then
    ids := array(select distinct ${column} from old_rows);
  else
    ids := array(select ${column} from old_rows union select ${column} from new_rows);
  end if;
  if ids <> '{}' then
    insert into search_changes (${column}s) values (ids);
  end if;
  return null;
end $$;`;

const triggers = ([table, note]: string[]): string => /* sql */ `
create trigger search_insert after insert on ${table}
  referencing new table as new_rows for each statement execute function ${note}();
create trigger search_update after update on ${table}
  referencing old table as old_rows new table as new_rows for each statement execute function ${note}();
create trigger search_delete after delete on ${table}
  referencing old table as old_rows for each statement execute function ${note}();`;

export default /* sql */ `
-- One row for each statement that changed what a search shows.
create table search_changes (
  xid xid8 not null default pg_current_xact_id(),
  noted_at timestamptz not null default now(),
  -- A search waits for 'now' rows but not for 'later' ones, until a 'flush' row follows them.
  urgency text not null default coalesce(nullif(current_setting('library.search_urgency', true), ''), 'now'),
  work_ids bigint[] not null default '{}',
  title_ids bigint[] not null default '{}'
);
create index search_changes_xid on search_changes (xid);

-- The newest transaction whose changes were pruned. An index that had not read that far is built afresh.
create table search_horizon (xid xid8 not null);
insert into search_horizon values ('0');

${noteFunction('note_changed_works', 'work_id')}
${noteFunction('note_changed_titles', 'title_id')}
${NOTE_CHANGES.map(triggers).join('')}

-- A suspended member's place in a queue claims no licence.
create function note_member_status() returns trigger language plpgsql as $$
begin
  insert into search_changes (title_ids)
  select array_agg(title_id) from reservations where member_id = new.id and state = 'waiting' having count(*) > 0;
  return null;
end $$;
create trigger search_status after update of status on members
  for each row when (old.status <> new.status) execute function note_member_status();
`;
