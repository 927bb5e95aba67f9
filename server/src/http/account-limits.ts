import { HOUR_MS } from '@mens-social/core/days';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { tooMany } from '../throttle';
import type { App } from './app-type';

/** The calls that cost storage or other men's attention, and that no other rule bounds. Those with one name share a count. */
const HOURLY: Record<string, [limit: number, name: string]> = {
  'POST /checkins/:id/comments': [600, 'comments'],
  'POST /media': [300, 'photos'],
  'PATCH /me': [120, 'changes to your profile'],
  'POST /groups': [120, 'new groups'],
  'POST /groups/:id/rematch': [120, 'new groups'],
  'POST /groups/join': [300, 'requests to join'],
  'POST /groups/:id/suggestions': [300, 'suggestions'],
  'PUT /groups/:id/notice': [120, 'notices'],
  'GET /me/export': [60, 'downloads'],
};

const SOCKETS_PER_ACCOUNT = 50;

/** Counted in memory, for each process, so that a refusal costs no write. A malformed request does not count. */
export function limitCalls(app: App, ctx: Context): void {
  const windows = new LRUCache<string, { openedAt: number; count: number }>({ max: 100_000 });
  app.addHook('onRoute', (route) => {
    const hourly = HOURLY[`${route.method} ${route.url}`];
    if (!hourly) return;
    const [limit, name] = hourly;
    route.preHandler = [
      async ({ user }) => {
        const [key, now] = [`${name} ${user.id}`, ctx.now()];
        let hour = windows.get(key);
        if (!hour || Math.abs(now - hour.openedAt) >= HOUR_MS) windows.set(key, (hour = { openedAt: now, count: 0 }));
        if (++hour.count > limit) throw tooMany(`${name} in one hour`, hour.openedAt + HOUR_MS - now);
      },
      ...[route.preHandler ?? []].flat(),
    ];
  });
}

/** Add it after the step that learns whose socket it is. */
export function limitSockets({ realtime }: Context): void {
  const open = new Map<string, Set<object>>();
  realtime.io.use(({ data: { user }, conn }, next) => {
    const his = open.get(user.id) ?? new Set();
    if (his.has(conn) || conn.readyState !== 'open') return next();
    if (his.size >= SOCKETS_PER_ACCOUNT) {
      const message = 'This account is open in too many places at once.';
      return next(Object.assign(new Error(message), { data: { code: 'too_many_requests', message } }));
    }
    open.set(user.id, his.add(conn));
    conn.once('close', () => his.delete(conn) && his.size === 0 && open.delete(user.id));
    next();
  });
}
