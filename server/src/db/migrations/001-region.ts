export default /* sql */ `
create table region (
  only_row boolean primary key default true check (only_row),
  name text not null default 'Public Libraries',
  time_zone text
);
insert into region default values;
`;
