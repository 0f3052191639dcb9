export default /* sql */ `
create table search_changes (
  work_id bigint not null,
  xid xid8 not null default pg_current_xact_id()
);
`;
