import { Refusal } from '@library/domain/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { memberOfSession, staffOfSession } from '../services/accounts/sessions';
import type { Region } from '../services/region';
import type { Access } from './types';

export const STAFF_COOKIE = 'staff_session';

export function bearerToken(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

export function staffToken(request: FastifyRequest): string | undefined {
  return request.server.parseCookie(request.headers.cookie ?? '')[STAFF_COOKIE];
}

/** Refuses what a browser sends on behalf of another site's page. A script, which sends neither header, passes. */
export function refuseCrossSite({ headers, host }: FastifyRequest, { settings }: Region): void {
  const { origin, 'sec-fetch-site': site } = headers;
  const ours = site
    ? site === 'same-origin' || site === 'none'
    : origin === undefined || [settings.publicUrl, `http://${host}`, `https://${host}`].includes(origin);
  if (!ours) throw new Refusal('forbidden', 'cross_site', 'This request came from another website, so it was refused.');
}

function guardFor(access: Exclude<Access, 'public'>, region: Region): (request: FastifyRequest) => Promise<void> {
  if (access === 'member') {
    return async (request) => {
      request.member = await memberOfSession(region, bearerToken(request));
    };
  }
  return async (request) => {
    request.staff = await staffOfSession(region, staffToken(request));
    refuseCrossSite(request, region);
    if (access === 'admin' && request.staff.role !== 'admin') {
      throw new Refusal('forbidden', 'admin_only', 'Only an administrator can do this.');
    }
  };
}

/** Makes every route of `api` declare `config.access`, and checks it before the request is read or validated. */
export function enforceAccess(api: FastifyInstance, region: Region): void {
  api.decorateRequest('member');
  api.decorateRequest('staff');
  api.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new Error(`${route.method} ${route.url} declares no access`);
    if (access === 'public') return;
    route.onRequest = [guardFor(access, region), ...[route.onRequest ?? []].flat()];
    route.schema = { ...route.schema, security: [{ [access === 'member' ? 'member' : 'staff']: [] }] };
  });
}
