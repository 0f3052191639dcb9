import { sessionSchema } from '@library/domain/schemas/member';
import {
  passkeyCountSchema,
  passkeyOptionsSchema,
  passkeyProofSchema,
  passkeyRegistrationSchema,
} from '@library/domain/schemas/passkey';
import type { Routes } from '../../http/types';
import * as passkeys from '../../services/accounts/passkeys';

const tags = ['Accounts'];

export const passkeyRoutes: Routes = async (app, { region }) => {
  app.post(
    '/auth/passkey/options',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'A challenge for a passkey to sign', response: { 200: passkeyOptionsSchema } },
    },
    () => passkeys.beginPasskeySignIn(region),
  );

  app.post(
    '/auth/passkey',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'Sign in with a passkey', body: passkeyProofSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => passkeys.signInWithPasskey(region, body),
  );

  app.get(
    '/me/passkeys',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'How many passkeys the member has', response: { 200: passkeyCountSchema } },
    },
    ({ member }) => passkeys.countPasskeys(region, member.id),
  );

  app.post(
    '/me/passkeys/options',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'What a device needs to make a passkey', response: { 200: passkeyOptionsSchema } },
    },
    ({ member }) => passkeys.beginRegistration(region, member),
  );

  app.post(
    '/me/passkeys',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Add a passkey',
        body: passkeyRegistrationSchema,
        response: { 201: passkeyCountSchema },
      },
    },
    async ({ member, body }, reply) => reply.code(201).send(await passkeys.registerPasskey(region, member, body)),
  );

  app.delete(
    '/me/passkeys',
    {
      config: { access: 'member' },
      schema: { tags, summary: "Remove all the member's passkeys", response: { 200: passkeyCountSchema } },
    },
    ({ member }) => passkeys.removePasskeys(region, member.id),
  );
};
