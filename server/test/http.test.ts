import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, describe, expect, test } from 'vitest';
import { clientFor } from './support/client';
import { ok, startServer } from './support/server';

const script = 'index-0123456789abcdef0123456789abcdef.js';
const webRoot = await mkdtemp(join(tmpdir(), 'mens-social-web-'));
await writeFile(join(webRoot, 'index.html'), '<title>The app</title>');
await writeFile(join(webRoot, script), 'run()');
await writeFile(join(webRoot, `${script}.br`), brotliCompressSync('run()'));

const server = await startServer({
  webRoot,
  now: '2026-06-10T08:00:00Z',
  env: { OPERATOR_CONTACT: 'Office <office@example.org>', MINIMUM_AGE: '18', REPORT_RESPONSE_HOURS: '24' },
});
afterAll(() => server.close().then(() => rm(webRoot, { recursive: true })));

describe('the API', () => {
  test.each([
    ['/nowhere', 'application/json', '{}', 404, 'not_found'],
    ['/auth/login', 'application/json', '{"email":', 400, 'invalid'],
    ['/auth/login', 'application/json', '{"__proto__":{}}', 400, 'invalid'],
    ['/auth/login', 'application/json', '[]', 400, 'invalid'],
    ['/auth/login', 'application/x-www-form-urlencoded', 'email=a', 400, 'invalid'],
    ['/auth/login', 'text/xml', '<email/>', 415, 'unsupported_type'],
    ['/auth/login', 'application/json', ' '.repeat(1024 * 1024 + 1), 413, 'too_large'],
    ['/notes/%zz', 'application/json', '{}', 400, 'invalid'],
  ])('refuses in the one shape (%#)', async (url, type, payload, status, code) => {
    const answer = await server.app.inject({ method: 'POST', url, headers: { 'content-type': type }, payload });
    expect([answer.statusCode, answer.json()]).toEqual([
      status,
      { code, message: expect.stringMatching(/^[A-Z].+\.$/) },
    ]);
    expect(answer.headers['x-server-time']).toBeDefined();
  });

  test("tells the server's time, and takes a call with a content type but no body", async () => {
    const { token } = await server.signUp();
    const { status, headers } = await clientFor(server.url, token, { 'content-type': 'application/json' }).post(
      '/auth/logout',
    );
    expect(status).toBe(200);
    expect(new Date(Number(headers.get('x-server-time'))).toISOString()).toMatch(/^2026-06-10T08/);
  });

  test('every call needs a token, except those that lead to one', async () => {
    const { paths } = await ok(server.stranger.get('/openapi.json'));
    const open: string[] = [];
    for (const [path, methods] of Object.entries<object>(paths))
      for (const method of Object.keys(methods)) {
        const { status } = await server.as('not-a-token').send(method.toUpperCase(), path.replace(/{\w+}/g, 'x'));
        if (status !== 401) open.push(path);
        expect(methods[method].security).toEqual(status === 401 ? [{ token: [] }] : []);
      }
    expect(open.sort()).toEqual([
      '/about',
      '/auth/forgot',
      '/auth/login',
      '/auth/reset',
      '/auth/signup',
      '/health',
      '/invites/{code}',
    ]);
  });

  test('logs are JSON, and hold no secret, address or writing', async () => {
    const man = await server.signUp({ displayName: 'Zerubbabel' });
    await server.stranger.post('/auth/login', { email: man.email, password: 'mistyped secret' });
    await man.post('/support', { type: 'neither', text: 'Private words here' });
    await man.get('/nowhere?q=Private');
    expect(server.logs.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ route: '/auth/login', status: 401 }),
    );
    expect(server.logs.join()).not.toMatch(new RegExp(`Zerubbabel|mistyped|Private|${man.email}|${man.token}`));
  });
});

describe('the pages', () => {
  test.each(['/', '/join/ABC234'])(
    '%s opens the app, under a policy that allows no other host and works on plain http',
    async (path) => {
      const { body, headers } = await server.stranger.get(path);
      expect(body).toContain('The app');
      expect(headers.get('cache-control')).toBe(path === '/' ? 'no-cache' : 'no-store');
      expect(headers.get('content-security-policy')).toContain("default-src 'none';script-src 'self';");
      expect(headers.get('content-security-policy')).not.toMatch(/http|\*|upgrade|eval/);
      expect(headers.has('strict-transport-security')).toBe(false);
    },
  );

  test('a file named by its hash is sent precompressed, to be kept for good', async () => {
    const { body, headers } = await clientFor(server.url, undefined, { 'accept-encoding': 'br' }).get(`/${script}`);
    expect([String(body), headers.get('content-encoding')]).toEqual(['run()', 'br']);
    expect(headers.get('cache-control')).toContain('immutable');
  });

  test.each(['/missing.js', '/..%2f..%2fetc%2fpasswd', '/a%00b', `/${'long'.repeat(100)}`])(
    'nothing else is served (%#)',
    async (path) => {
      expect((await server.stranger.get(path)).body.code).toMatch(/not_found|invalid/);
    },
  );

  test.each(['/nowhere', '/groups', '/join', '/app/%zz'])(
    '%s is a page for a browser, and JSON for others',
    async (path) => {
      const page = await fetch(server.url + path, { headers: { accept: 'text/html,*/*;q=0.8' } });
      expect([page.status, await page.text()]).toEqual([404, expect.stringContaining('<h1>Page not found</h1>')]);
      expect((await server.stranger.get(path)).body.code).toEqual(expect.any(String));
    },
  );

  test.each(['/privacy', '/terms', '/child-safety'])("%s states the operator's age and response time", async (path) => {
    expect(await ok(server.stranger.get(path))).toMatch(/18 or older.*within 24 hours/s);
  });

  test('the app is told what the operator has set', async () => {
    expect(await ok(server.stranger.get('/about'))).toEqual({
      contact: 'Office <office@example.org>',
      minimumAge: 18,
      reportResponseHours: 24,
      offersEmail: false,
    });
  });

  test("Privacy and Terms is public, and shows the operator's contact as text", async () => {
    const page = await ok(server.stranger.get('/privacy'));
    expect(page).toContain('Office &#60;office@example.org&#62;');
    expect(page).toContain('Delete account');
  });
});
