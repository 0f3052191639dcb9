export default /* sql */ `
create table eresources (
  title_id bigint primary key references titles,
  licences integer not null check (licences >= 0),
  file_key text not null,
  -- Whole numbers of bytes, which can pass what an integer holds.
  file_size double precision not null,
  unpacked_size double precision not null,
  file_md5 text not null,
  mime_type text not null,
  original_key text not null
);
`;
