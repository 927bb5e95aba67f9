import { randomUUID } from 'node:crypto';
import { AxiosError, getAdapter } from 'axios';
import { onTestFinished, vi } from 'vitest';

type Network = 'up' | 'down' | 'loses-answers';

/**
 * A phone with no screen: the app's real stores, outbox and client over its own storage, clock and network.
 * `load` imports the stores under test, afresh at each launch, and its exports named `…Part` make up the app.
 * Launch phones one at a time.
 */
export class Phone<Stores = unknown> {
  readonly storage = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  /** Every request that left the phone, as "METHOD /path", with the token it carried. */
  readonly requests: { line: string; token?: string }[] = [];
  network: Network | ((line: string) => Network | Promise<Network>) = 'up';
  storageFull = false;
  /** Writes to storage wait for this, in order. */
  storageDelay?: Promise<unknown>;
  clockErrorMs = 0;
  timezone = 'UTC';
  stores: Stores;
  spine: Awaited<ReturnType<typeof loadSpine>>;
  private life?: { alive: boolean; foreground: Set<() => void> };

  constructor(
    private readonly server: { url: string; now(): number },
    private readonly load: () => Promise<Stores>,
  ) {
    onTestFinished(() => this.kill());
  }

  async launch() {
    await this.kill();
    const life = (this.life = { alive: true, foreground: new Set<() => void>() });
    vi.resetModules();
    this.replacePlatform(life);
    this.spine = await loadSpine();
    this.spine.http.defaults.adapter = (request) => this.carry(request, life);
    this.stores = await this.load();
    await this.spine.launch(
      Object.entries(this.stores).flatMap(([name, part]) => (name.endsWith('Part') ? [part] : [])),
    );
    return this;
  }

  /** Ends the app at once: nothing that it had under way reaches storage or the network. */
  async kill() {
    if (!this.life?.alive) return;
    this.life.alive = false;
    await this.spine.closeAccount('loading');
  }

  async signIn(email: string, password: string) {
    await this.spine.enterAccount((await this.spine.http.post('/auth/login', { email, password })).data);
    await this.spine.syncNow();
  }

  /** Brings the app to the front, which starts a round of sending and a pull. */
  foreground() {
    this.life.foreground.forEach((listener) => listener());
  }

  /** With the network up: waits until the outbox is empty, then pulls. */
  async settle() {
    this.foreground();
    await vi.waitUntil(() => this.spine.unsentCount() === 0, { timeout: 20_000, interval: 5 });
    await this.spine.syncNow();
  }

  private async carry(request, life) {
    const line = `${request.method.toUpperCase()} ${request.url}`;
    const network = typeof this.network === 'function' ? await this.network(line) : this.network;
    const lost = () => new AxiosError('Network Error', 'ERR_NETWORK', request);
    if (!life.alive || network === 'down') throw lost();
    this.requests.push({ line, token: request.headers.Authorization?.slice('Bearer '.length) });
    const answer = getAdapter('http')(Object.assign(request, { proxy: false }));
    if (network === 'up') return answer;
    await Promise.allSettled([answer]);
    throw lost();
  }

  private replacePlatform(life) {
    const write = async (change: () => void) => {
      if (this.storageDelay) await this.storageDelay;
      if (life.alive) change();
    };
    vi.doMock('@/platform/storage', () => ({
      storage: {
        keys: async () => [...this.storage.keys()],
        getMany: async (keys) => keys.map((key) => this.storage.get(key)),
        setMany: (entries) =>
          write(() => {
            if (this.storageFull) throw new Error('database or disk is full');
            entries.forEach(([key, value]) => this.storage.set(key, value));
          }),
        removeMany: (keys) => write(() => keys.forEach((key) => this.storage.delete(key))),
      },
    }));
    vi.doMock('@/platform/secrets', () => ({
      readSecret: async (name) => this.secrets.get(name) ?? null,
      writeSecret: (name, value) => write(() => (value ? this.secrets.set(name, value) : this.secrets.delete(name))),
    }));
    vi.doMock('@/platform/ids', () => ({ newId: randomUUID }));
    vi.doMock('@/platform/address', () => ({ serverAddress: () => this.server.url }));
    vi.doMock('@/platform/device', () => ({
      deviceNow: () => this.server.now() + this.clockErrorMs,
      deviceTimezone: () => this.timezone,
      appVersion: () => '1.0.0',
      onForeground: (listener) => (life.foreground.add(listener), () => life.foreground.delete(listener)),
      onNetworkChange: () => () => {},
    }));
  }
}

async function loadSpine() {
  return {
    ...(await import('@/api/client')),
    ...(await import('@/store/accounts/account')),
    ...(await import('@/sync/clock')),
    ...(await import('@/sync/outbox')),
    ...(await import('@/launch')),
    ...(await import('@/sync/pull')),
  };
}
