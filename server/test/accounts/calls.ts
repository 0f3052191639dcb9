import { PASSWORD } from '../support/factories';

/** Short ways to call `app`, each giving the status and the parsed body. */
export function callsTo(app) {
  async function call(route: string, headers = {}, body?: object, remoteAddress?: string) {
    const [method, url] = route.split(' ');
    const answer = await app.inject({ method, url, headers, body, remoteAddress });
    const isJson = answer.headers['content-type']?.includes('json');
    return { status: answer.statusCode, body: isJson ? answer.json() : answer.body, headers: answer.headers };
  }
  const signIn = (memberNo: string, password = PASSWORD, address?: string) =>
    call('POST /auth/login', {}, { memberNo, password }, address);
  return { call, signIn };
}
