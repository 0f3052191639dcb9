import { createHash } from 'node:crypto';
import { withResourceUrls } from '@library/domain/book';
import { describe, expect, test } from 'vitest';
import type { Files } from '../../src/demo/eresources/packEpub';
import { makeEpub, numberedChapter, zipOf } from '../support/makeEpub';
import { expectSoundBook, openPrepared, prepared, readBody } from '../support/preparedZip';

const OPF = 'book/package.opf';
const swap = (path: string, from: string | RegExp, to: string) => (files: Files) =>
  (files[path] = String(files[path]).replace(from, to));
const chapters = (...bodies: string[]) => bodies.map((body, at) => ({ title: `Chapter ${at + 1}`, body }));

async function open(...draft: Parameters<typeof makeEpub>) {
  const book = await prepared(await makeEpub(...draft));
  return { ...book, texts: expectSoundBook(book), first: book.text('part-1.xhtml') };
}

test('a book prepared by the first release still opens', async () => {
  const book = await openPrepared(new URL('../fixtures/prepared-book-v1.zip', import.meta.url).pathname);
  const texts = expectSoundBook(book);
  expect(book.manifest).toMatchObject({ kind: 'book', version: 1, title: 'Between the Tides', layout: 'reflowable' });
  expect(texts[book.manifest.contents[1]!.part]).toMatch(/^The Rule of Twelfths/);
  expect(book.manifest.pageList.map(({ label }) => label)).toEqual(['1', '2', '3', '4', '5']);
  expect(readBody(book.text(book.manifest.notes[0]!.file)).text).toMatch(/^A barnacle/);
});

describe('as books really come', () => {
  const body = '<p>Café&#160;noir</p>';
  const recode = (label: string, encode: (text: string) => Buffer) => (files: Files) =>
    (files['book/c1.xhtml'] = encode(String(files['book/c1.xhtml']).replace('utf-8', label)));
  const move = (to: (name: string) => string) => (files: Files) =>
    Object.entries(files).forEach(([name, data]) => delete files[name] && (files[to(name)] = data));

  test.each<[string, (files: Files) => unknown]>([
    ['in Latin-1', recode('iso-8859-1', (text) => Buffer.from(text, 'latin1'))],
    ['in UTF-16', recode('utf-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le'))],
    ['with a byte order mark', recode('utf-8', (text) => Buffer.from(`\ufeff${text}`))],
    ['with a wrong meta charset', swap('book/c1.xhtml', '<head>', '<head><meta charset="iso-8859-1"/>')],
    ['with HTML entities and an unclosed tag', swap('book/c1.xhtml', body, '<P>Caf&eacute;&nbsp;noir')],
    ['with an empty title and script', swap('book/c1.xhtml', /<title>.*<\/title>/, '<title/><script src="a.js"/>')],
    ['with text after the body', swap('book/c1.xhtml', `${body}</body>`, `</body>${body}`)],
    [
      'with entities of its own',
      swap('book/c1.xhtml', /<html(.*)Café/s, '<!DOCTYPE html [<!ENTITY c "Café">]><html$1&c;'),
    ],
    ['with a name in another case', swap(OPF, 'c1.xhtml', 'C1.XHTML')],
    ['with prefixed package elements', swap(OPF, /<(\/?)(package|manifest|item|spine|itemref)\b/g, '<$1opf:$2')],
    ['zipped with its folder', move((name) => `My Book/${name}`)],
    ['with no mimetype or container', (files) => delete files.mimetype && delete files['META-INF/container.xml']],
  ])('%s', async (_name, edit) => {
    const { texts, manifest } = await open({ chapters: chapters(body) }, edit);
    expect(texts).toEqual(['Café\u00a0noir']);
    expect(manifest.contents).toEqual([{ label: 'Chapter 1', part: 0, offset: 0, children: [] }]);
  });

  test('a missing chapter is a warning, and the contents come from headings when there are none', async () => {
    const book = await open({}, (files) => delete files['book/c2.xhtml'] && delete files['book/nav.xhtml']);
    expect(book.warnings).toEqual(['"c2.xhtml" is missing or cannot be shown.']);
    expect(book.manifest.contents.map(({ label }) => label)).toEqual(['Chapter 1', 'Chapter 3']);
  });

  test('EPUB 2: details, cover, nested contents and pages', async () => {
    const point = (name: string, label: string, src: string, inner = '') =>
      `<${name}><navLabel><text>${label}</text></navLabel><content src="${src}"/>${inner}</${name}>`;
    const book = await prepared(
      await zipOf({
        'content.opf': `<package><metadata><dc:title>Tides</dc:title><dc:creator opf:role="ill">Bo Pen</dc:creator>
          <dc:creator opf:role="aut">Ada Marsh</dc:creator><dc:identifier>urn:isbn:0-7407-4847-5</dc:identifier>
          <dc:date opf:event="modification">2020</dc:date><dc:date>1999-04-01</dc:date><meta name="cover" content="pic"/>
          <dc:description>&lt;p>One &amp;amp; two.&lt;/p>&lt;p>Three.&lt;/p></dc:description></metadata>
          <manifest><item id="a" href="été%201.html" media-type="text/html"/><item id="ncx" href="toc.ncx"/>
          <item id="pic" href="p.jpeg" media-type="image/jpeg"/></manifest><spine toc="ncx"><itemref idref="a"/></spine></package>`,
        'toc.ncx': `<ncx><navMap>${point('navPoint', 'Part', 'gone.html', point('navPoint', 'Two', 'été 1.html#two'))}</navMap>
          <pageList>${point('pageTarget', 'iv', 'été%201.html#two')}</pageList></ncx>`,
        'été 1.html': '<html><body><p>One.<p><a name="two"></a>Two.</body></html>',
        'p.jpeg': 'picture',
      }),
    );
    expectSoundBook(book);
    const two = { part: 0, offset: 4, anchor: 'two' };
    expect(book.manifest.contents).toEqual([
      { ...two, label: 'Part', children: [{ ...two, label: 'Two', children: [] }] },
    ]);
    expect(book.manifest.pageList).toEqual([{ ...two, label: 'iv' }]);
    expect(book.text(book.manifest.cover!)).toBe('picture');
    expect(book.details).toMatchObject({
      author: 'Ada Marsh',
      contributors: ['Bo Pen'],
      isbn: '9780740748479',
      year: 1999,
      description: 'One & two.\n\nThree.',
    });
  });
});

test('a page list of CFIs lands on its characters', async () => {
  const pages = ['/4/2/1:4[One%20,two]', '/4/2/3:1', '/4/4[b]'].map(
    (steps, at) => `<li><a href="package.opf#epubcfi(/6/2[c]!${steps})">${at + 1}</a></li>`,
  );
  const { manifest, texts } = await open(
    { chapters: chapters('<p>One two <i>three</i> four</p><p id="b">five</p>') },
    swap('book/nav.xhtml', '</nav>', `</nav><nav epub:type="page-list"><ol>${pages.join('')}</ol></nav>`),
  );
  expect(manifest.pageList.map(({ offset }) => texts[0]!.slice(offset, offset + 3))).toEqual(['two', 'fou', 'fiv']);
});

test('an aside moves to its note, and an endnote is copied', async () => {
  const { manifest, texts, text, first } = await open({
    chapters: chapters(
      `<p>A<a epub:type="noteref" href="#f">1</a>B<sup><a id="r" href="c2.xhtml#e">2</a></sup><a href="c2.xhtml#e">see</a></p><aside epub:type="footnote" id="f">Foot</aside>`,
      '<p><a id="e" href="c1.xhtml#r">[2]</a> End</p>',
    ),
  });
  expect(texts).toEqual(['A1B2see', '[2] End']);
  expect(readBody(first).links).toEqual(['note-1.xhtml', 'note-2.xhtml', 'part-2.xhtml#e']);
  expect(manifest.notes.map(({ file, target }) => [readBody(text(file)).text, target?.part])).toEqual([
    ['Foot', undefined],
    ['[2] End', 1],
  ]);
});

test('font sizes become relative, except on a fixed page', async () => {
  const css = 'p{font-size:12pt;line-height:24px;margin:8px}h1{font:bold 32px/1.2 serif}small{font-size:x-small}';
  const fixed = {
    properties: 'rendition:layout-pre-paginated page-spread-left',
    head: '<meta name="viewport" content="width=600,height=800"/>',
  };
  const { manifest, text, first } = await open({
    css,
    chapters: [
      { title: 'A', body: '<p style="font-size:20px">a</p>' },
      { title: 'B', body: '<p>b</p>', ...fixed },
    ],
  });
  const [reflowing, kept] = manifest.parts.map(({ resources }) => text(resources[0]!));
  expect(reflowing).toBe(
    'p{font-size:1rem;line-height:1.5rem;margin:8px;}h1{font:bold 2rem/1.2 serif;}small{font-size:0.75rem;}',
  );
  expect(first).toContain('style="font-size:1.25rem;"');
  expect(kept).toContain('font-size:12pt');
  expect(manifest).toMatchObject({
    layout: 'mixed',
    parts: [{}, { fixed: { width: 600, height: 800, spread: 'left' } }],
  });
});

test('vertical and right-to-left text are recognised', async () => {
  const vertical = await open(
    {
      css: 'html{-epub-writing-mode:horizontal-tb}.v{-epub-writing-mode:vertical-rl}',
      language: 'ja',
      chapters: chapters('縦書き', '横'),
    },
    swap('book/c1.xhtml', '<html', '<html class="v"'),
  );
  expect(vertical.manifest).toMatchObject({ direction: 'rtl', writingMode: 'vertical-rl' });
  expect(vertical.manifest.parts.map(({ writingMode }) => writingMode)).toEqual(['vertical-rl', 'horizontal-tb']);
  expect((await open({ language: 'he' })).manifest).toMatchObject({
    direction: 'rtl',
    parts: [{ direction: 'rtl' }, {}, {}],
  });
});

test.each([
  [
    'http://www.idpf.org/2008/embedding',
    createHash('sha1')
      .update(`urn:uuid:${'ab'.repeat(16)}`)
      .digest(),
    1040,
  ],
  ['http://ns.adobe.com/pdf/enc#RC', Buffer.alloc(16, 0xab), 1024],
])('a font obfuscated by %s is restored, and can be given a URL', async (algorithm, key, length) => {
  const font = Buffer.from(Array.from({ length: 2000 }, (_, at) => at % 251));
  const css = '@font-face{font-family:F;src:url(https://example.org/f.woff),url("my font.otf") format("opentype")}';
  const files = {
    'my font.otf': Buffer.from(font.map((byte, at) => (at < length ? byte ^ key[at % key.length]! : byte))),
  };
  const book = await open({ css, files }, (all) => {
    swap(OPF, /urn:x-book:[^<]*/, ` urn:uuid:${'ab'.repeat(16)}\n`)(all);
    all['META-INF/encryption.xml'] = `<encryption><EncryptedData><EncryptionMethod Algorithm="${algorithm}"/>
      <CipherData><CipherReference URI="book/my%20font.otf"/></CipherData></EncryptedData></encryption>`;
  });
  const [fontFile, sheet] = book.manifest.parts[0]!.resources;
  expect(book.files.get(fontFile!)).toEqual(font);
  expect(withResourceUrls(book.text(sheet!), () => 'blob:f')).toContain('src:url(blob:f) format("opentype");');
});

test('mfenced is spelled out, and a formula loses its indentation', async () => {
  const { texts } = await open({
    chapters: chapters('<m:math>\n\t\t<m:mfenced open="["><m:mi>a</m:mi><m:mi>b</m:mi></m:mfenced></m:math>'),
  });
  expect(texts).toEqual([' [a,b)']);
});

test('a long chapter is cut at headings, and links follow their targets', async () => {
  const sections = Array.from(
    { length: 12 },
    (_, at) => `<section id="s${at}">${numberedChapter(at, 60).body}</section>`,
  );
  const { texts, first, manifest, text } = await open({
    chapters: chapters(`<a href="#s11">last</a><div>${sections.join('')}</div>`),
  });
  expect(texts.length).toBeGreaterThan(3);
  for (const part of texts.slice(1)) expect(part).toMatch(/^Chapter \d+\n/);
  expect(readBody(first).links).toEqual([`${manifest.parts.at(-1)!.file}#s11`]);
  expect(text('part-2.xhtml')).toContain('<div data-continued="">');
});

test('nothing that runs or loads from outside survives', async () => {
  const away = 'https://elsewhere.example/x';
  const styles = `@import url(${away}); @import "more.css"; @namespace epub url(${away});
    a{background:url(${away});color:red;width:expression(alert(1));behavior:url(a.htc);-moz-binding:url(a.xml)}
    b{background:\\75rl(${away});background-image:image-set("${away}" 1x);--x:url(//elsewhere.example);cursor:url(${away})}
    i{background:url(../../../../etc/passwd)} @supports (background:url(${away})){u{color:red}} [epub|type~="z"]{color:blue}`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"><script>alert(1)</script><style>${styles}</style>
    <image xlink:href="${away}"/><use href="${away}#a"/><rect fill="url(${away})" stroke="u\\72l(${away})" clip-path="url(#c)"/>
    <a xlink:href="javascript:alert(1)"><set attributeName="href" to="javascript:alert(1)"/></a><filter><feImage href="${away}"/></filter>
    <foreignObject><iframe src="${away}"></iframe></foreignObject></svg>`;
  const body = `<p onclick="alert(1)" style="background:url(${away})">kept</p><script>alert(1)</script><img src="${away}" onerror="alert(1)"/>
    <img src="d.svg" srcset="${away} 2x"/><img src="data:image/svg+xml,${encodeURIComponent(drawing)}"/><img src="file:///etc/passwd"/>
    <a href=" jav&#9;ascript:alert(1)" ping="${away}">a</a><a href="data:text/html,alert(1)">b</a><a href="https://example.org/a b">out</a>
    <iframe src="${away}"></iframe><object data="${away}"></object><embed src="${away}"/><form action="${away}"><input src="${away}"/></form>
    <video poster="${away}" src="${away}">fallback</video><table background="${away}"></table>${drawing}
    <math href="${away}"><annotation-xml encoding="text/html"><img src="${away}"/></annotation-xml></math>`;
  const head = `<base href="${away}"/><meta http-equiv="refresh" content="0;url=${away}"/><link rel="stylesheet" href="${away}"/>`;
  const book = await open({
    css: styles,
    files: { 'd.svg': drawing, 'more.css': '@import "book.css"; em{color:green}', 'a.js': 'alert(1)' },
    chapters: [{ title: 'A', body, head }],
  });
  const everything = [...book.files.values()].join('\n');
  expect(everything).not.toMatch(
    /elsewhere|alert|script|passwd|behavior|binding|@import|<(iframe|object|embed|form|base)/i,
  );
  expect(readBody(book.first).links).toEqual(['https://example.org/a%20b']);
  expect(book.texts[0]).toMatch(/kept.*fallback/s);
  for (const kept of ['em{color:green;}', 'a{color:red;}', '[data-epub-type~="z"]', 'clip-path="url(#c)"']) {
    expect(everything).toContain(kept);
  }
});
