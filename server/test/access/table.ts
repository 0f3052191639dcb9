/** `in` is any answer but 401, 403, 404 and a server error: the caller got as far as validation or beyond. */
export type Outcome = 'in' | 401 | 403 | 404;

/** `member` owns the records that the routes name; `librarian` works at another library than theirs. */
export const CALLERS = ['guest', 'otherMember', 'librarian', 'member', 'admin'] as const;

export interface Rule {
  /** In the order of `CALLERS`. */
  expected: Outcome[];
  /** `{name}` stands for the id of a record that the test makes; `{none}` for one that does not exist. */
  routes: (string | [route: string, body: object])[];
}

const under = (path: string, ...routes: string[]): string[] => routes.map((route) => route.replace(/ |$/, ` ${path}`));

export const ACCESS: Record<string, Rule> = {
  anyone: {
    expected: ['in', 'in', 'in', 'in', 'in'],
    routes: [
      ...under(
        '/',
        'GET health',
        'GET region',
        'GET search',
        'GET suggestions',
        'GET categories',
        'GET new-arrivals',
        'GET most-borrowed',
      ),
      ...under('/auth', 'POST /login', 'POST /passkey', 'POST /passkey/options'),
      ...under('/.well-known', 'GET /apple-app-site-association', 'GET /assetlinks.json'),
      ...under('/consent', 'POST /standing', 'POST /decision', 'POST /password'),
      ...under('/libraries', 'GET', 'GET /outline', 'GET /{library}', 'GET /{library}/schedule'),
      'GET /titles/{title}',
      'GET /isbn/{isbn}',
      'POST /staff/login',
    ],
  },
  'any member': {
    expected: [401, 'in', 401, 'in', 401],
    routes: [
      ...under(
        '/me',
        'GET',
        'GET /loans',
        'GET /loans/history',
        'GET /reservations',
        'GET /requests',
        'GET /card-token',
      ),
      ...under('/me/passkeys', 'GET', 'POST', 'DELETE', 'POST /options'),
      ...under('/', 'POST auth/logout', 'POST loans', 'POST reservations', 'POST requests'),
    ],
  },
  'the member whose record it is': {
    expected: [401, 404, 401, 'in', 401],
    routes: ['POST /loans/{loan}/return', 'DELETE /reservations/{reservation}'],
  },
  'the member who has borrowed it': { expected: [401, 403, 401, 'in', 401], routes: ['GET /eresources/{ebook}/file'] },
  'any staff': {
    expected: [401, 401, 'in', 401, 'in'],
    routes: [
      ...under(
        '/staff',
        'GET /me',
        'PUT /me/password',
        'POST /logout',
        'GET /waiting-work',
        'GET /requests',
        'GET /holidays',
      ),
      ...under('/staff', 'GET /members', 'GET /members.csv', 'GET /titles', 'POST /titles', 'GET /titles/export'),
      ...under('/staff/libraries', 'GET /{library}', 'GET /export', 'POST /preview', 'POST /schedule', 'POST /photos'),
      ...under('/staff/titles/{title}', 'GET', 'PUT', 'PUT /cover', 'DELETE /cover', 'POST /split', 'POST /join'),
      ...under(
        '/staff/eresources',
        'GET',
        'POST',
        'POST /uploads',
        'DELETE /uploads/{none}',
        'GET /{ebook}',
        'PUT /{ebook}',
        'PUT /{ebook}/file',
      ),
    ],
  },
  "that library's staff": {
    expected: [401, 401, 403, 401, 'in'],
    routes: [
      ...under('/staff/members/{member}', 'GET', 'PUT', 'PUT /status', 'PUT /password', 'GET /data'),
      ...under(
        '/staff/desk/{library}',
        'GET',
        'POST /borrower',
        'POST /loans',
        'POST /check-ins',
        'GET /to-fetch',
        'GET /ready',
        'GET /to-clear',
        'GET /overdue',
      ),
      [
        'POST /staff/members',
        { memberNo: 'new {member}', name: 'New', password: 'long enough', homeLibraryId: '{library}' },
      ],
      ['PUT /staff/libraries/{library}', { name: 'Renamed', version: 1 }],
      [
        'POST /staff/libraries/announcements',
        { libraryIds: ['{library}'], notice: { title: 'Lift', text: 'Out of order.', until: '2040-01-02' } },
      ],
      ['POST /staff/titles/{title}/copies', { libraryId: '{library}' }],
      ['PUT /staff/copies/{copy}', { callNumber: '823' }],
      ['PUT /staff/requests/{request}', { state: 'reviewing' }],
      ...under('/staff/titles/{title}', 'POST /withdraw', 'POST /restore'),
    ],
  },
  administrators: {
    expected: [401, 401, 403, 401, 'in'],
    routes: [
      ...under('/staff', 'PUT /region', 'GET /consent-notices', 'POST /consent-notices', 'GET /audit', 'PUT /holidays'),
      ...under('/staff', 'DELETE /members/{member}', 'GET /imports', 'POST /imports'),
      ...under('/staff/accounts', 'GET', 'POST', 'PUT /{account}', 'DELETE /{account}', 'PUT /{account}/password'),
      ...under('/staff/libraries', 'POST', 'DELETE /{library}', 'PUT /outline', 'DELETE /outline'),
    ],
  },
  'administrators, who learn that there is no such record': {
    expected: [401, 401, 403, 401, 404],
    routes: under(
      '/staff/imports/{none}',
      'GET',
      'DELETE',
      'POST /preview',
      'POST /run',
      'POST /stop',
      'GET /rejected',
    ),
  },
};
