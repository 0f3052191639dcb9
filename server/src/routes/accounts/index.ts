import { credentialsSchema, memberSchema, sessionSchema } from '@library/domain/schemas/member';
import { bearerToken } from '../../http/access';
import type { Routes } from '../../http/types';
import { endMemberSession } from '../../services/accounts/sessions';
import { signInMember, toMember } from '../../services/accounts/signIn';
import { staffSessionRoutes } from './staffSession';

const tags = ['Accounts'];

export const accountRoutes: Routes = async (app, { region }) => {
  await app.register(staffSessionRoutes, { region });

  app.post(
    '/auth/login',
    {
      config: { access: 'public' },
      schema: { tags, summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    },
    (request) => signInMember(region, request.body),
  );

  app.post(
    '/auth/logout',
    { config: { access: 'member' }, schema: { tags, summary: 'End this session' } },
    async (request, reply) => {
      await endMemberSession(region, bearerToken(request)!);
      return reply.code(204).send();
    },
  );

  app.get(
    '/me',
    {
      config: { access: 'member' },
      schema: { tags, summary: 'The signed-in member', response: { 200: memberSchema } },
    },
    async (request) => toMember(request.member),
  );
};
