import { z } from 'zod';

const encoded = z
  .string()
  .max(32_768)
  .regex(/^[\w-]+={0,2}$/);
const credential = z.object({ id: encoded, rawId: encoded, type: z.literal('public-key') });

/** What the device answers when it has made a passkey. */
export const passkeyRegistrationSchema = credential.extend({
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

/** What the device answers when it has signed a challenge. */
export const passkeyProofSchema = credential.extend({
  response: z.object({ clientDataJSON: encoded, authenticatorData: encoded, signature: encoded }),
});
export type PasskeyProof = z.infer<typeof passkeyProofSchema>;

export const passkeyOptionsSchema = z
  .looseObject({ challenge: z.string() })
  .describe('WebAuthn options, in their JSON form');

export const passkeyCountSchema = z.object({ count: z.number() });
export type PasskeyCount = z.infer<typeof passkeyCountSchema>;
