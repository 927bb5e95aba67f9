import { HOUR_MS, MINUTE_MS } from '@mens-social/core/days';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok, startServer, type TestServer } from '../../../server/test/support/server';
import { NotebookPhone } from '../support/notebook';

let server: TestServer;
beforeAll(async () => void (server = await startServer({ now: '2026-06-10T06:00:00Z' })));
afterAll(() => server.close());

const clockError = fc.constantFrom(0, -30, -2, 3, 50).map((hours) => hours * HOUR_MS);
const weights = { create: 2, text: 6, tag: 2, pin: 1, rename: 1, delete: 2, network: 4, sync: 3, restart: 1, clock: 1 };
const step = fc.record({
  action: fc.constantFrom(...Object.entries(weights).flatMap(([action, weight]) => Array(weight).fill(action))),
  who: fc.nat(2),
  pick: fc.nat(5),
  network: fc.constantFrom('down', 'down', 'loses-answers', 'up'),
  clockError,
});
const story = fc.record({
  clockErrors: fc.tuple(clockError, clockError, clockError),
  steps: fc.array(step, { minLength: 30, maxLength: 50 }),
});

/**
 * What each field may end as, worked out from the true order of edits alone: the last one made.
 * An edit made after a phone's clock was changed, and before it met the server, has no knowable time.
 * Until it has been delivered, it may win or lose.
 */
class Expectations {
  private readonly fields = new Map<string, { value: unknown; untimedOn?: NotebookPhone }[]>();
  readonly ids = new Set<string>();
  readonly clockChanged = new Set<NotebookPhone>();

  wrote(phone: NotebookPhone, id: string, values: object) {
    this.ids.add(id);
    const untimedOn = this.clockChanged.has(phone) ? phone : undefined;
    for (const [field, value] of Object.entries(values)) {
      const rivals = (this.fields.get(id + field) ?? []).filter((edit) => untimedOn || edit.untimedOn);
      this.fields.set(id + field, [...rivals, { value, untimedOn }]);
    }
  }

  /** A rename counts only where the tag that it found would have stood. */
  renamed(id: string, from: string, value: string) {
    const edits = this.fields.get(id + 'tag');
    edits.push(...edits.filter((edit) => edit.value === from).map((edit) => ({ ...edit, value })));
  }

  settled(phone: NotebookPhone) {
    this.clockChanged.delete(phone);
    for (const edit of [...this.fields.values()].flat()) if (edit.untimedOn === phone) delete edit.untimedOn;
  }

  allowed(id: string, field: string) {
    return this.fields.get(id + field).map((edit) => edit.value);
  }
}

async function settle(phone: NotebookPhone, expected: Expectations) {
  phone.network = 'up';
  await phone.settle();
  expected.settled(phone);
}

async function act(phone: NotebookPhone, expected: Expectations, { action, pick, ...chosen }, unique: string) {
  const entries = await phone.entries();
  const entry = entries[pick % entries.length];
  const wrote = (id: string, values: object) => expected.wrote(phone, id, values);

  if (action === 'network') {
    phone.network = chosen.network;
    phone.foreground();
  } else if (action === 'sync') await settle(phone, expected);
  else if (action === 'restart') await phone.launch();
  else if (action === 'clock') {
    phone.clockErrorMs = chosen.clockError;
    expected.clockChanged.add(phone);
  } else if (action === 'create' || !entry) {
    wrote(await phone.write({ text: unique, tag: 'prayer' }), { text: unique, tag: 'prayer', pinned: false });
  } else if (action === 'text' || action === 'tag') {
    wrote(await phone.write({ [action]: unique }, entry.id), { [action]: unique });
  } else if (action === 'pin') {
    await phone.stores.pinNote(entry.id, !entry.pinned);
    wrote(entry.id, { pinned: !entry.pinned });
  } else if (action === 'rename') {
    await phone.stores.changeTag(entry.tagKey, unique);
    for (const { id, tagKey } of entries) if (tagKey === entry.tagKey) expected.renamed(id, entry.tag, unique);
  } else {
    await phone.stores.deleteNote(entry);
    wrote(entry.id, { text: undefined });
  }
}

const essentials = (notes) => notes.map(({ id, text, tag, pinned }) => ({ id, text, tag, pinned }));

test('three phones with wrong clocks, bad networks and restarts converge, and no last write is lost', async () => {
  const converges = fc.asyncProperty(story, async ({ clockErrors, steps }) => {
    const sam = await server.signUp();
    const expected = new Expectations();
    for (const text of ['first', 'second']) {
      const { id } = await ok(sam.post('/notes', { text, tag: 'prayer' }));
      expected.wrote(undefined, id, { text, tag: 'prayer', pinned: false });
    }
    const phones: NotebookPhone[] = [];
    try {
      for (const error of clockErrors) phones.push(await NotebookPhone.signedIn(server, sam, error));
      for (const phone of phones) phone.network = 'down';
      for (const [number, { who, ...chosen }] of steps.entries()) {
        // Real time passes too, so a step's requests can still be under way during the next.
        server.clock.advance(10 * MINUTE_MS);
        await act(phones[who], expected, chosen, `step ${number}`);
      }
      for (const phone of [...phones, ...phones]) await settle(phone, expected);

      const stored = essentials((await ok(sam.get('/notes'))).items);
      for (const phone of phones) {
        expect(essentials(await phone.entries())).toEqual(stored);
        phone.network = 'down';
        await phone.launch();
        expect(essentials(await phone.entries())).toEqual(stored);
      }
      expect(stored.filter(({ id }) => !expected.ids.has(id))).toEqual([]);
      for (const id of expected.ids) {
        const note = stored.find((candidate) => candidate.id === id);
        for (const field of note ? ['text', 'tag', 'pinned'] : ['text'])
          expect(expected.allowed(id, field)).toContain(note?.[field]);
      }
    } finally {
      for (const phone of phones) await phone.kill();
    }
  });
  await fc.assert(converges, { seed: 20260610, numRuns: Number(process.env.PROPERTY_RUNS ?? 10), endOnFailure: true });
}, 600_000);
