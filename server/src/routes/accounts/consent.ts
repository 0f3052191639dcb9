import { listOf } from '@library/domain/schemas/common';
import {
  consentChoiceSchema,
  consentNoticeSchema,
  consentStandingSchema,
  noticeTextSchema,
} from '@library/domain/schemas/consent';
import { credentialsSchema, newPasswordSchema } from '@library/domain/schemas/member';
import type { Routes } from '../../http/types';
import { consentNotices, consentStanding, decideConsent, publishNotice } from '../../services/accounts/consent';
import { asMember, replaceMemberPassword } from '../../services/accounts/signIn';
import { hashPassword } from '../../system/secrets';
import { doneResponse, sendDone } from './noContent';

const tags = ['Consent'];

/** The website keeps no session, since it is used on shared computers: each call carries the member's password. */
export const consentRoutes: Routes = async (app, { region }) => {
  app.post(
    '/consent/standing',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "The notice, and the member's decisions so far",
        body: credentialsSchema,
        response: { 200: consentStandingSchema },
      },
    },
    ({ body, ip }) => asMember(region, body, ip, consentStanding),
  );

  app.post(
    '/consent/decision',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Agree, or withdraw consent',
        body: consentChoiceSchema,
        response: { 200: consentStandingSchema },
      },
    },
    ({ body, ip }) => asMember(region, body, ip, (within, member) => decideConsent(within, member, body)),
  );

  app.post(
    '/consent/password',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: "Change the member's password, ending their sessions and passkeys",
        body: credentialsSchema.extend({ newPassword: newPasswordSchema }),
        response: doneResponse,
      },
    },
    async ({ body, ip }, reply) => {
      await asMember(region, body, ip, async (within, { id }) =>
        replaceMemberPassword(within, id, await hashPassword(body.newPassword)),
      );
      return sendDone(reply);
    },
  );

  app.get(
    '/staff/consent-notices',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'Every version of the notice, newest first',
        response: { 200: listOf(consentNoticeSchema) },
      },
    },
    async () => ({ items: await consentNotices(region) }),
  );

  app.post(
    '/staff/consent-notices',
    {
      config: { access: 'admin' },
      schema: {
        tags,
        summary: 'Publish a new version of the notice',
        body: noticeTextSchema,
        response: { 200: consentNoticeSchema },
      },
    },
    ({ staff, body }) => publishNotice(region, staff, body.text),
  );
};
