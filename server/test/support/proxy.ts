import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';

/** A loopback proxy to a server of the test's own. `url` is `target` with the proxy's port. */
export async function startProxy(target: string) {
  const url = new URL(target);
  const port = Number(url.port);
  const sockets: Socket[] = [];
  // Half open, so that a silent connection does not answer a goodbye either.
  const proxy = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(port, '127.0.0.1');
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.port = String((proxy.address() as AddressInfo).port);
  return {
    url: url.href,
    /** The connections that are open now stay open and carry nothing more. New ones work. */
    silence() {
      for (const socket of sockets) socket.unpipe().pause();
    },
    close() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}
