import { Refusal } from '@library/domain/errors';
import { staffAccountSchema, staffCredentialsSchema } from '@library/domain/schemas/staff';
import { STAFF_COOKIE } from '../../http/access';
import type { Routes } from '../../http/types';
import { staffOfSession, startStaffSession } from '../../services/accounts/sessions';
import { passwordMatches } from '../../system/secrets';

const tags = ['Staff accounts'];

export const staffSessionRoutes: Routes = async (app, { region }) => {
  app.post(
    '/staff/login',
    {
      config: { access: 'public' },
      schema: {
        tags,
        summary: 'Sign in to the console',
        body: staffCredentialsSchema,
        response: { 200: staffAccountSchema },
      },
    },
    async ({ body }, reply) => {
      const staff = await region.db
        .selectFrom('staff')
        .selectAll()
        .where('username', '=', body.username)
        .executeTakeFirst();
      if (!(await passwordMatches(staff?.passwordHash, body.password)) || !staff) {
        throw new Refusal('unauthenticated', 'wrong_credentials', 'That user name and password do not match.');
      }
      const token = await startStaffSession(region, staff.id);
      reply.header(
        'set-cookie',
        app.serializeCookie(STAFF_COOKIE, token, { httpOnly: true, sameSite: 'strict', path: '/' }),
      );
      return staffOfSession(region, token);
    },
  );

  app.get(
    '/staff/me',
    {
      config: { access: 'staff' },
      schema: { tags, summary: 'Who is signed in', response: { 200: staffAccountSchema } },
    },
    async (request) => request.staff,
  );
};
