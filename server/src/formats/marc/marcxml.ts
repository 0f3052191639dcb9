import { isUtf8 } from 'node:buffer';
import { invalid } from '@library/domain/errors';
import { SaxesParser } from 'saxes';
import type { Bytes } from '../text';
import { MAX_RECORD_BYTES, type MarcRecord, type MarcResult } from './record';

/** A record's start or end tag under any prefix; or a comment or CDATA section, in which tags mean nothing. */
const BOUNDARY = /<(\/?)(?:[\w.-]{1,40}:)?record(?:\s[^<>]*)?>|<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)/g;
const HOLDS_MARC = /<(?:[\w.-]{1,40}:)?(?:leader|controlfield|datafield)\b/;
/** XML forbids these, but exports of records that were once MARC-8 have them. */
const CONTROL_CHARACTERS = /[^\t\n\r -\uffff]|&#(?:x0*1[0-9a-f]|2\d|3[01]);/gi;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Each record is parsed alone, so that one that is not well formed costs no other. */
function parseRecord(bytes: Buffer, at: number): MarcResult {
  if (!isUtf8(bytes)) return { at, fault: "The record is not UTF-8. Name the file's encoding with --encoding." };
  const record: MarcRecord = { leader: '', controls: [], fields: [] };
  const parser = new SaxesParser({ position: false, xmlns: false });
  let text = '';
  parser.on('opentag', ({ name, attributes: { tag = '', ind1 = ' ', ind2 = ' ' } }) => {
    text = '';
    if (localName(name) === 'datafield') record.fields.push({ tag, indicators: ind1 + ind2, subfields: [] });
  });
  for (const event of ['text', 'cdata'] as const) parser.on(event, (more) => (text += more));
  parser.on('closetag', ({ name, attributes: { tag = '', code = '' } }) => {
    const element = localName(name);
    if (element === 'subfield') record.fields.at(-1)?.subfields.push([code, text]);
    else if (element === 'controlfield') record.controls.push([tag, text]);
    else if (element === 'leader') record.leader = text;
  });
  try {
    parser.write(bytes.toString().replace(CONTROL_CHARACTERS, '')).close();
  } catch (error) {
    return { at, fault: `The record is not well-formed XML: ${(error as Error).message.slice(0, 200)}` };
  }
  return { at, record };
}

/** Reads MARCXML in UTF-8, with or without a namespace prefix, also inside an envelope such as OAI-PMH. */
export async function* readMarcXml(bytes: Bytes): AsyncGenerator<MarcResult> {
  let at = 0;
  // One character for each byte, from the start of the unfinished record.
  let pending = '';
  const parse = (xml: string): MarcResult[] =>
    HOLDS_MARC.test(xml) ? [parseRecord(Buffer.from(xml, 'latin1'), ++at)] : [];
  const withoutComments = (xml: string): string => xml.replace(BOUNDARY, (match) => (match[1] === '!' ? '' : match));
  for await (const chunk of bytes) {
    pending += chunk.toString('latin1');
    let start = 0;
    for (const { 0: tag, 1: slash, index } of pending.matchAll(BOUNDARY)) {
      if (slash === undefined) continue;
      const end = slash ? index + tag.length : index;
      const xml = pending.slice(start, end);
      yield* parse(slash ? xml : withoutComments(xml));
      start = end;
    }
    pending = pending.slice(start);
    if (pending.length > MAX_RECORD_BYTES)
      throw invalid(`Record ${at + 1} is larger than 8 MB, or this is not MARCXML.`);
  }
  yield* parse(withoutComments(pending));
  if (!at) throw invalid('The file is XML, but holds no MARCXML records.');
}
