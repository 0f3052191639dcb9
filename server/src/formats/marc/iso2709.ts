import { isAscii, isUtf8 } from 'node:buffer';
import { invalid } from '@library/domain/errors';
import type { Bytes } from '../text';
import { decodeMarc8, ESCAPE } from './marc8';
import { MAX_RECORD_BYTES, type MarcRecord, type MarcResult, type Subfield } from './record';

const RECORD_END = 0x1d;
const FIELD_END = 0x1e;
const SUBFIELD_MARK = '\x1f';
const LEADER_LENGTH = 24;
const ENTRY_LENGTH = 12;
/** A leader and the start of its directory. */
export const LEADER = /\d{5}[a-z ][a-z ].{3}22\d{5}.{3}45..\d{12}/;

const numberAt = (text: string, from: number, length: number): number => Number(text.slice(from, from + length));

/** The records between two terminators: one, unless a damaged record has lost its own. */
function recordsIn(piece: Buffer): Buffer[] {
  let start = 0;
  while (start < piece.length && (piece[start]! < 0x20 || piece[start]! > 0x7e)) start++;
  const bytes = piece.subarray(start);
  if (Number(bytes.toString('latin1', 0, 5)) === bytes.length + 1) return [bytes];
  const text = bytes.toString('latin1');
  const leaders = [...text.matchAll(new RegExp(LEADER, 'g'))].map(({ index }) => index);
  return [...new Set([0, ...leaders])]
    .map((from, place, starts) => bytes.subarray(from, starts[place + 1]))
    .filter((record) => record.toString('latin1').trim());
}

/** Each field's bytes by the directory, or undefined when its numbers do not fit the record. */
function fieldsByDirectory(data: Buffer, entries: string[]): Buffer[] | undefined {
  const fields: Buffer[] = [];
  for (const entry of entries) {
    const start = numberAt(entry, 7, 5);
    const end = start + numberAt(entry, 3, 4) - 1;
    if (!(start >= 0) || data.indexOf(FIELD_END, start) !== end || (start && data[start - 1] !== FIELD_END)) return;
    fields.push(data.subarray(start, end));
  }
  return fields;
}

function fieldsByTerminators(data: Buffer): Buffer[] {
  const fields: Buffer[] = [];
  for (let start = 0, end; (end = data.indexOf(FIELD_END, start)) >= 0; start = end + 1) {
    fields.push(data.subarray(start, end));
  }
  return fields;
}

function fromMarc8(field: Buffer): string {
  if (isAscii(field) && !field.includes(ESCAPE) && !field.includes('&#')) return field.toString('latin1');
  // Each subfield starts in the default character sets.
  const parts = field.toString('latin1').split(SUBFIELD_MARK);
  return parts.map((part) => decodeMarc8(Buffer.from(part, 'latin1'))).join(SUBFIELD_MARK);
}

/** Leaders often name the wrong character set, so the bytes decide: MARC-8's accents are almost never valid UTF-8. */
function isUnicode(bytes: Buffer, leader: string): boolean {
  const declared = leader[9] === 'a';
  if (isAscii(bytes)) return declared && !bytes.includes(ESCAPE);
  return isUtf8(bytes) || (declared && /[\u00a0-\ufffc]/.test(bytes.toString()));
}

function parseRecord(bytes: Buffer, at: number): MarcResult {
  const directoryEnd = bytes.indexOf(FIELD_END);
  if (directoryEnd <= LEADER_LENGTH || (directoryEnd - LEADER_LENGTH) % ENTRY_LENGTH) {
    return { at, fault: 'The record is damaged: its leader or directory cannot be read.' };
  }
  const leader = bytes.toString('latin1', 0, LEADER_LENGTH);
  const entries = bytes.toString('latin1', LEADER_LENGTH, directoryEnd).match(/.{12}/gs)!;
  const data = bytes.subarray(directoryEnd + 1);
  const listed = fieldsByDirectory(data, entries);
  const fields = listed ?? fieldsByTerminators(data);
  if (fields.length !== entries.length) {
    return {
      at,
      fault: `The record is damaged or cut short: it lists ${entries.length} fields and has ${fields.length}.`,
    };
  }

  const unicode = isUnicode(data, leader);
  const record: MarcRecord = { leader, controls: [], fields: [] };
  let repair = listed ? undefined : "The record's directory is wrong, so its fields were read in order.";
  fields.forEach((field, place) => {
    const tag = entries[place]!.slice(0, 3);
    const text = unicode ? field.toString() : fromMarc8(field);
    if (text.includes('\ufffd')) repair ??= `Field ${tag} has characters that cannot be read.`;
    if (tag.startsWith('00')) return void record.controls.push([tag, text]);
    const [indicators = '', ...parts] = text.split(SUBFIELD_MARK);
    record.fields.push({
      tag,
      indicators,
      subfields: parts.map((part): Subfield => [part.slice(0, 1), part.slice(1)]),
    });
  });
  return { at, record, repair };
}

/** Reads binary MARC 21, in UTF-8 or MARC-8. A damaged record never costs the ones around it. */
export async function* readIso2709(bytes: Bytes): AsyncGenerator<MarcResult> {
  let at = 0;
  let pending: Buffer = Buffer.alloc(0);
  for await (const chunk of bytes) {
    let from = pending.length;
    pending = Buffer.concat([pending, chunk]);
    for (let end; (end = pending.indexOf(RECORD_END, from)) >= 0; from = 0) {
      for (const record of recordsIn(pending.subarray(0, end))) yield parseRecord(record, ++at);
      pending = pending.subarray(end + 1);
    }
    if (pending.length > MAX_RECORD_BYTES) throw invalid(`Record ${at + 1} is larger than 8 MB.`);
  }
  for (const record of recordsIn(pending)) yield parseRecord(record, ++at);
}
