import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { startServer, type Member, type TestServer } from '../../server/test/support/server';
import { Phone, type PhoneOptions } from './phone';

export { expect };
export { ok } from '../../server/test/support/server';
export type { Member, Phone, TestServer };

interface Fixtures {
  /** Where the clocks of the server and of every phone start. Change it with `test.use({ now })`. */
  now: string;
  /** The server's settings, as environment variables. */
  serverEnv: Record<string, string>;
  /** The folder from which the server gives out the browser build. */
  webRoot: string;
  server: TestServer;
  phones: Phone[];
  /** Launches the app on a new phone, and signs the member in if one is given. Motion is reduced by default. */
  openPhone(member?: Member, options?: PhoneOptions & { path?: string }): Promise<Phone>;
  /** Moves every clock forward. Timers that fall due on the way fire once. */
  travelTo(moment: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  now: ['2027-01-06T07:00:00Z', { option: true }],
  serverEnv: [{}, { option: true }],
  webRoot: fileURLToPath(new URL('../../dist/web', import.meta.url)),
  server: async ({ now, serverEnv, webRoot }, provide) => {
    const server = await startServer({ now, env: serverEnv, webRoot });
    await provide(server);
    await server.close();
  },
  phones: async ({ server: _outlivesThePhones }, provide, info) => {
    const phones: Phone[] = [];
    await provide(phones);
    for (const [index, { page, context }] of phones.entries()) {
      if (info.status !== 'passed' && !page.isClosed())
        await page.screenshot({ path: info.outputPath(`phone-${index}.png`) });
      await context.close();
    }
    expect(phones.flatMap((phone) => phone.faults)).toEqual([]);
  },
  openPhone: ({ browser, server, phones }, provide) =>
    provide(async (member, { path, ...options } = {}) => {
      const phone = await Phone.create(browser, server.url, server.clock.now(), {
        timezone: member?.timezone,
        reducedMotion: 'reduce',
        ...options,
      });
      phones.push(phone);
      await phone.launch(path);
      if (member) await phone.signIn(member);
      return phone;
    }),
  travelTo: ({ server, phones }, provide) =>
    provide(async (moment) => {
      let ahead = Date.parse(moment) - server.clock.now();
      server.clock.set(moment);
      // The browser's clock takes at most 24 days in one jump.
      for (; ahead > 0; ahead -= 2e9) {
        await Promise.all(phones.map((phone) => phone.context.clock.fastForward(Math.min(ahead, 2e9))));
      }
    }),
});
