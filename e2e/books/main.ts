import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { buildParts } from '../../scripts/build/parts';

const text = { type: 'string' } as const;
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { host: text, only: text, sample: text, 'font-size': text },
});

// What follows imports the built engine.
await buildParts(['viewer']);
const { hasWebKit } = await import('./browsers');
const { Checker, HOSTS } = await import('./check');
const { epubsIn } = await import('./unpack');

const [folder] = positionals;
const hosts = (Object.keys(HOSTS) as (keyof typeof HOSTS)[]).filter((name) => name.includes(values.host ?? ''));
const books = folder ? (await epubsIn(folder).catch(() => [])).filter((name) => name.includes(values.only ?? '')) : [];
if (!books.length || !hosts.length) {
  console.error(
    `Usage: npm run check:books -- FOLDER [--host ${Object.keys(HOSTS).join('|')}] [--only NAME] [--sample N] ` +
      '[--font-size PX]\nFOLDER must hold at least one .epub file.',
  );
  process.exit(2);
}
const options = {
  most: Number(values.sample ?? Infinity),
  look: values['font-size'] ? { fontSize: Number(values['font-size']) } : undefined,
};

function fail(...lines: string[]): void {
  for (const line of lines) console.log(`    ${line}`);
  if (lines.length) process.exitCode = 1;
}

for (const host of hosts) {
  console.log(host);
  if (host.startsWith('webkit') && !hasWebKit()) {
    fail('Not checked: install webkit2gtk-driver and xvfb, or pass --host chromium.');
    continue;
  }
  let checker = await Checker.start(host);
  for (const name of books) {
    try {
      const book = await checker.unpack(join(folder!, name));
      const { faults, pages, characters, entries, places } = await checker.check(book, options);
      const counts = `${pages} pages, ${characters} characters, ${entries} contents entries, ${places} places`;
      console.log(`  ${faults.length ? 'FAIL' : 'ok  '} ${name}: ${counts}`);
      fail(...faults);
    } catch (error) {
      console.log(`  FAIL ${name}`);
      fail(String(error));
      // The browser may have gone down with the book.
      await checker.close().catch(() => {});
      checker = await Checker.start(host);
    }
  }
  await checker.close();
}
