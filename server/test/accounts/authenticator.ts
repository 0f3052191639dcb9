import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';
import { isoCBOR } from '@simplewebauthn/server/helpers';

const sha256 = (data: string | Uint8Array) => createHash('sha256').update(data).digest();
const encoded = (data: string | Uint8Array) => Buffer.from(data).toString('base64url');
const [PRESENT, VERIFIED, HAS_KEY] = [0x01, 0x04, 0x40];

/** A phone's authenticator in software, holding one Ed25519 passkey. Like a phone's, it does not count its uses. */
export function makeAuthenticator(site: string, origin: string) {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const id = randomBytes(16);
  const credential = { id: encoded(id), rawId: encoded(id), type: 'public-key' };
  const head = (flags: number) => Buffer.concat([sha256(site), Buffer.of(flags, 0, 0, 0, 0)]);
  return {
    create({ challenge }: { challenge: string }) {
      const x = Buffer.from(publicKey.export({ format: 'jwk' }).x!, 'base64url');
      const key = isoCBOR.encode(
        new Map<number, number | Uint8Array>([
          [1, 1],
          [3, -8],
          [-1, 6],
          [-2, new Uint8Array(x)],
        ]),
      );
      const authData = Buffer.concat([head(PRESENT | VERIFIED | HAS_KEY), Buffer.alloc(16), Buffer.of(0, 16), id, key]);
      const attestation = new Map<string, string | Uint8Array | Map<string, string>>([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', new Uint8Array(authData)],
      ]);
      const clientDataJSON = encoded(JSON.stringify({ type: 'webauthn.create', challenge, origin }));
      return { ...credential, response: { clientDataJSON, attestationObject: encoded(isoCBOR.encode(attestation)) } };
    },
    get({ challenge }: { challenge: string }, { from = origin, unlocked = true } = {}) {
      const clientData = JSON.stringify({ type: 'webauthn.get', challenge, origin: from });
      const data = head(unlocked ? PRESENT | VERIFIED : PRESENT);
      const signature = encoded(sign(null, Buffer.concat([data, sha256(clientData)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: encoded(clientData), authenticatorData: encoded(data), signature },
      };
    },
  };
}
