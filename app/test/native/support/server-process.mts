// The real server in a process of its own, since Jest's React Native environment cannot load it.
import { startServer } from '../../../../server/test/support/server';

const server = await startServer({ now: Number(process.argv[2]) });

process.on('message', async (message: { now?: number; restart?: boolean }) => {
  if (message.now) server.clock.set(message.now);
  if (message.restart) await server.restart();
  process.send('done');
});
process.on('disconnect', () => server.close());
process.send(server.url);
