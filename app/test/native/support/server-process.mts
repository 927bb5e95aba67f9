// The real server in a process of its own, since Jest's React Native environment cannot load it.
// One process serves a whole test file, and each test asks it for a fresh server.
import { startServer, type TestServer } from '../../../../server/test/support/server';

let server: TestServer | undefined;

process.on('message', async ({ fresh, now, restart }: { fresh?: boolean; now?: number; restart?: boolean }) => {
  if (fresh) {
    await server?.close();
    server = await startServer({ now });
  }
  if (now) server.clock.set(now);
  if (restart) await server.restart();
  process.send(server.url);
});
process.on('disconnect', () => server?.close());
