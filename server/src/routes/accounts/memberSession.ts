import { credentialsSchema, memberSchema, sessionSchema } from '@library/domain/schemas/member';
import { bearerToken } from '../../http/access';
import type { Routes } from '../../http/types';
import { endMemberSession } from '../../services/accounts/sessions';
import { admit, asMember, toMember } from '../../services/accounts/signIn';
import { doneResponse, sendDone } from './noContent';

const tags = ['Accounts'];

export const memberSessionRoutes: Routes = async (app, { region }) => {
  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    },
    ({ body, ip }) => asMember(region, body, ip, admit),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'member' }, schema: { tags, summary: 'End this session', response: doneResponse } },
    async (request, reply) => {
      await endMemberSession(region, bearerToken(request)!);
      return sendDone(reply);
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The signed-in member', response: { 200: memberSchema } },
    },
    ({ member }) => toMember(region, member),
  );
};
