import { createHash } from 'node:crypto';
import { badFile } from '../zip/refusals';
import type { EpubPackage } from './packageDocument';
import { elementsNamed, firstNamed, type EpubSource } from './source';

/** A font is obfuscated by XOR of its first `length` bytes with `key`. */
export interface Obfuscation {
  key: Buffer;
  length: number;
}

const UUID = /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}/i;

function obfuscationOf(algorithm: string | undefined, identifiers: string[]): Obfuscation {
  if (algorithm === 'http://www.idpf.org/2008/embedding') {
    const identifier = (identifiers[0] ?? '').replaceAll(' ', '');
    return { key: createHash('sha1').update(identifier).digest(), length: 1040 };
  }
  if (algorithm === 'http://ns.adobe.com/pdf/enc#RC') {
    return { key: Buffer.from(UUID.exec(identifiers.join(' '))?.[0].replaceAll('-', '') ?? '00', 'hex'), length: 1024 };
  }
  throw badFile(
    'drm',
    'This EPUB is encrypted with DRM, so it cannot be read here. Ask the supplier for a DRM-free copy.',
  );
}

/** The obfuscated fonts by path. Any other encryption is DRM, and is refused. */
export function readObfuscations(source: EpubSource, book: EpubPackage): Map<string, Obfuscation> {
  const path = source.zip.find(`${book.root}META-INF/encryption.xml`);
  const fonts = new Map<string, Obfuscation>();
  for (const data of path ? elementsNamed('encrypteddata', source.xml(path)) : []) {
    const obfuscation = obfuscationOf(firstNamed('encryptionmethod', data)?.attribs.Algorithm, book.identifiers);
    const font = source.resolve(firstNamed('cipherreference', data)?.attribs.URI ?? '', `${book.root}.`);
    if (font) fonts.set(font.path, obfuscation);
  }
  return fonts;
}

export function deobfuscate(font: Buffer, { key, length }: Obfuscation): Buffer {
  for (let at = 0; at < Math.min(length, font.length); at++) font[at]! ^= key[at % key.length]!;
  return font;
}
