import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { ok } from './client';
import type { Client, Member } from './client';

/** An open group with Run (10 points) and Read (5), which `members` join in order. */
export async function createGroup(admin: Member, members: Member[] = [], settings: Record<string, unknown> = {}) {
  const group = await ok(
    admin.post('/groups', {
      name: 'Dawn Runners',
      description: 'Up before the sun',
      startDate: '2026-06-01',
      policy: 'open',
      habits: [
        { name: 'Run', points: 10 },
        { name: 'Read', points: 5 },
      ],
      ...settings,
    }),
  );
  const path = `/groups/${group.id}`;
  const join = (member: Client) => member.post('/groups/join', { code: group.inviteCode });
  for (const member of members) await ok(join(member));
  const [run, read] = group.habits.map(({ id }: { id: string }) => id);
  return {
    ...group,
    path,
    run,
    read,
    join,
    /** Run alone, unless `body` says otherwise. */
    checkIn: (member: Client, body = {}) => member.post(`${path}/checkins`, { habitIds: [run], ...body }),
    feed: async (member: Client) => (await ok(member.get(`${path}/checkins`))).items,
    /** `[userId, points, days]`, in the order of the ranking. */
    scores: async (member: Client = admin) =>
      (await ok(member.get(`${path}/ranking`))).items.map((row: Record<string, unknown>) => [
        row.userId,
        row.points,
        row.days,
      ]),
    remove: (member: Member, by: Client = admin) => by.delete(`${path}/members/${member.id}`),
    leave: (member: Member) => member.delete(`${path}/members/${member.id}`),
    editMember: (member: Member, edit: object, by: Client = admin) => by.patch(`${path}/members/${member.id}`, edit),
  };
}

export const picture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: '#47633f' } });

export function sendFile(member: Client, bytes: Buffer, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg');
  return member.post('/media', form);
}

export async function uploadPhoto(member: Client): Promise<string> {
  return (await ok(sendFile(member, await picture().jpeg().toBuffer()))).photoKey;
}

/** The keys of the photos that have a file on disk. */
export async function keysOnDisk(dataDir: string) {
  const names = await readdir(join(dataDir, 'photos'), { recursive: true }).catch(() => []);
  return [...new Set(names.flatMap((name) => /(\w+)-\w+\.jpg$/.exec(name)?.[1] ?? []))];
}

export async function inboxKinds(member: Client) {
  return (await ok(member.get('/notifications'))).items.map(({ kind }: { kind: string }) => kind);
}

/** A socket that has asked to join a group's room, and records the events whose names match `about`. */
export async function watchGroup(member: Client, groupId: string, about = /^(checkin|sharpen|comment):|^group:gone/) {
  const socket = await member.connect();
  const events: [string, Record<string, unknown>][] = [];
  socket.onAny((name, payload) => about.test(name) && events.push([name, payload]));
  const { ok: admitted } = await socket.emitWithAck('group:join', groupId);
  return {
    admitted,
    /**
     * Waits for `count` events, and takes all that have come. To show that nothing came, first wait on a socket that
     * does hear the event: the acknowledgement here then travels behind it.
     */
    async heard(count = 0) {
      while (events.length < count) await new Promise((resolve) => socket.onAny(resolve));
      await socket.emitWithAck('group:join', null);
      return events.splice(0);
    },
    /** Sorted, for on PostgreSQL events can overtake one another. */
    async names(count = 0) {
      return (await this.heard(count)).map(([name]) => name).sort();
    },
  };
}
