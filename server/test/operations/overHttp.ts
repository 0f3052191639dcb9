import type { Answer } from '../lending/support';

/** A sender for `actors` that calls real processes, at whichever address `server` gives for each call. */
export const overHttp =
  (server: () => string) =>
  async (method: string, path: string, headers: Record<string, string> = {}, body?: object): Promise<Answer> => {
    const json = body && !(body instanceof FormData);
    const answer = await fetch(server() + path, {
      method,
      headers: { ...headers, ...(json && { 'content-type': 'application/json' }) },
      body: json ? JSON.stringify(body) : (body as FormData | undefined),
    });
    return { status: answer.status, body: answer.status === 204 ? {} : await answer.json() };
  };

export function formWith(name: string, content: string | Buffer): FormData {
  const form = new FormData();
  form.set('file', new Blob([Buffer.from(content)]), name);
  return form;
}
