import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../src/settings';
import { createGroup } from './support/groups';
import { ok, startServer } from './support/server';

test.each([
  [{ OPERATOR_EMAIL: 'elder@example.org' }, null],
  [{ SMTP_URL: 'smtp://127.0.0.1', OPERATOR_CONTACT: 'The church office' }, null],
  [{ SMTP_URL: 'smtp://127.0.0.1', OPERATOR_CONTACT: 'elder@example.org' }, 24],
  [{ REPORT_RESPONSE_HOURS: '48' }, 48],
])('with %o, the hours promised for a report are %s', (env, hours) => {
  expect(readSettings(env).reportResponseHours).toBe(hours);
});

test('a server with no contact and no mail promises no answer and no email', async () => {
  const server = await startServer();
  onTestFinished(server.close);
  for (const path of ['/terms', '/privacy', '/child-safety']) {
    const page = await ok(server.stranger.get(path));
    expect(page).toContain('alerts nobody');
    expect(page).not.toMatch(/within \w+ hour/);
  }
  expect(await ok(server.stranger.get('/about'))).toMatchObject({ contact: null, reportResponseHours: null });

  const [man, other] = [await server.signUp(), await server.signUp()];
  await createGroup(man, [other]);
  const receipt = await ok(man.post('/reports', { targetType: 'member', targetId: other.id }));
  expect(receipt.answerWithinHours).toBeNull();
  const { message } = await ok(server.stranger.post('/auth/forgot', { email: man.email }));
  expect(message).toMatch(/does not send email.*Ask the person who gave you this app/);
});
