export default /* sql */ `
create table region (
  only_row boolean primary key default true check (only_row),
  name text not null default 'Public Libraries',
  time_zone text
);
insert into region default values;

create table consent_notices (
  version integer primary key,
  text text not null,
  published_at timestamptz
);
insert into consent_notices (version, text) values (1, 'To run the e-library and its app, the libraries of this region keep your member ID, your name and your home library, and a record of your loans, reservations and purchase requests.

We use them only to give you these services. Library staff can see them, and each time they look at your loans is recorded. Your location, your place in a book and your bookmarks stay on your own device.

You may refuse, or withdraw your consent here at any time. You can then no longer sign in to the app, and your library card goes on working at the desk. Your home library can give you a copy of your data or erase it.');
`;
