import { passwordChangeSchema } from '@library/domain/schemas/member';
import { staffAccountSchema, staffCredentialsSchema } from '@library/domain/schemas/staff';
import { refuseCrossSite, STAFF_COOKIE, staffToken } from '../../http/access';
import type { Routes } from '../../http/types';
import { endStaffSession, staffOfSession } from '../../services/accounts/sessions';
import { changeOwnPassword, signInStaff } from '../../services/accounts/staffAccounts';
import { doneResponse, sendDone } from './noContent';

const tags = ['Staff accounts'];

export const staffSessionRoutes: Routes = async (app, { region }) => {
  const secure = region.settings.publicUrl.startsWith('https:');
  const cookie = (token: string, maxAge?: number): string =>
    app.serializeCookie(STAFF_COOKIE, token, { httpOnly: true, sameSite: 'strict', path: '/', secure, maxAge });

  app.post(
    '/staff/login',
    {
      config: { access: 'public' },
      onRequest: async (request) => refuseCrossSite(request, region),
      schema: {
        tags,
        summary: 'Sign in to the console',
        body: staffCredentialsSchema,
        response: { 200: staffAccountSchema },
      },
    },
    async ({ body, ip }, reply) => {
      const token = await signInStaff(region, body, ip);
      reply.header('set-cookie', cookie(token));
      return staffOfSession(region, token);
    },
  );

  app.post(
    '/staff/logout',
    { config: { access: 'staff' }, schema: { tags, summary: 'End this session', response: doneResponse } },
    async (request, reply) => {
      await endStaffSession(region, staffToken(request)!);
      return sendDone(reply.header('set-cookie', cookie('', 0)));
    },
  );

  app.get(
    '/staff/me',
    {
      config: { access: 'staff' },
      schema: { tags, summary: 'Who is signed in', response: { 200: staffAccountSchema } },
    },
    async ({ staff }) => staff,
  );

  app.put(
    '/staff/me/password',
    {
      config: { access: 'staff' },
      schema: {
        tags,
        summary: "Change one's own password, ending one's other sessions",
        body: passwordChangeSchema,
        response: doneResponse,
      },
    },
    async ({ staff, body, ip }, reply) => {
      const token = await changeOwnPassword(region, staff, body, ip);
      return sendDone(reply.header('set-cookie', cookie(token)));
    },
  );
};
