/** Fields are written as `245 10 $aTitle$cAuthor`, or `001 123`. */
export type MarcLines = string[];

const pad = (number: number, width: number): string => String(number).padStart(width, '0');

/** A binary record. `type` is leader/05-07; with `encoding: 'latin1'` each character is one byte, as for MARC-8. */
export function makeMarc(
  lines: MarcLines,
  { type = 'nam', coding = 'a', encoding = 'utf8' as BufferEncoding } = {},
): Buffer {
  const fields = lines.map((line) => {
    const body = line.startsWith('00')
      ? line.slice(4)
      : line.slice(4, 6) + line.slice(7).replace(/(?<!\x1b)\$/g, '\x1f'); // eslint-disable-line no-control-regex -- an escape sequence may hold a dollar sign
    return Buffer.from(`${body}\x1e`, encoding);
  });
  let offset = 0;
  const entries = fields.map(
    ({ length }, place) => lines[place]!.slice(0, 3) + pad(length, 4) + pad((offset += length) - length, 5),
  );
  const base = 24 + entries.length * 12 + 1;
  const leader = `${pad(base + offset + 1, 5)}${type} ${coding}22${pad(base, 5)} a 4500`;
  return Buffer.concat([Buffer.from(`${leader}${entries.join('')}\x1e`), ...fields, Buffer.from('\x1d')]);
}

export function makeMarcXml(records: MarcLines[], prefix = ''): string {
  const escaped = (text: string): string => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  const element = (name: string, attributes: string, content: string): string =>
    `<${prefix}${name}${attributes}>${content}</${prefix}${name}>`;
  const field = (line: string): string => {
    const tag = ` tag="${line.slice(0, 3)}"`;
    if (line.startsWith('00')) return element('controlfield', tag, escaped(line.slice(4)));
    const subfields = line
      .slice(8)
      .split('$')
      .map((part) => element('subfield', ` code="${part[0]}"`, escaped(part.slice(1))));
    return element('datafield', `${tag} ind1="${line[4]}" ind2="${line[5]}"`, subfields.join(''));
  };
  const body = records.map((lines) =>
    element('record', '', element('leader', '', '00000nam a2200000 a 4500') + lines.map(field).join('\n')),
  );
  const namespace = ` xmlns${prefix && `:${prefix.slice(0, -1)}`}="http://www.loc.gov/MARC21/slim"`;
  return `<?xml version="1.0"?>\n${element('collection', namespace, body.join('\n'))}`;
}
