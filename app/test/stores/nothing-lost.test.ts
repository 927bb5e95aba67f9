import { listTicked, NO_DAYS } from '@mens-social/core/habits/ticked-days';
import { addDays, HOUR_MS } from '@mens-social/core/days';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { tellOfRestore } from '../../../server/src/backup/tell-of-restore';
import { ok, startServer, type TestServer } from '../../../server/test/support/server';
import { NotebookPhone } from '../support/notebook';

let server: TestServer;
beforeAll(async () => void (server = await startServer({ now: '2026-06-10T06:00:00Z' })));
afterAll(() => server.close());

const loadStores = async () => ({
  ...(await import('@/store/habits')),
  ...(await import('@/store/notes/drafts')),
  ...(await import('@/store/notes/notebook')),
  ...(await import('@/store/notes/edits')),
  ...(await import('@/store/reading/kept-verses')),
  ...(await import('@/store/reading/plan')),
  ...(await import('@/store/reading/reads')),
  ...(await import('@/store/notes/set-aside')),
  ...(await import('@/store/settings')),
});

/** What he was shown as saved, worked out from his actions alone. */
class Ledger {
  readonly saved = new Set<string>();
  /** Replaced, deleted or discarded on a phone that was showing it. */
  readonly released = new Set<string>();
  readonly drafts = new Map<NotebookPhone, Map<string, string>>();
  /** What confirming each phone's open question will do. */
  readonly questions = new Map<NotebookPhone, () => Promise<void>>();
  /** The day on which he began each entry. */
  readonly days = new Map<string, string>();
  readonly reads = new Set<string>();
  readonly habits = new Map<string, { name: string; days: Set<string>; deleted?: true }>();
  readonly kept = new Set<string>();
  readonly settings = {};
  backup?: [table: string, rows: object[]][];
}

const HIS_TABLES = ['records', 'recordCounts', 'habitDays', 'readingStreaks', 'sessions'];

const ACTIONS = {
  async create({ phone, ledger, words }) {
    ledger.days.set(await phone.write({ text: words, tag: 'prayer' }), phone.spine.today());
    ledger.saved.add(words);
  },
  /** An editor that stays open and a draft that is left are one thing. */
  async type({ phone, ledger, words, entry }) {
    const id = await phone.type({ text: words }, entry?.id);
    ledger.drafts.get(phone).set(id, words);
    if (!entry) ledger.days.set(id, phone.spine.today());
  },
  async save({ phone, stores, ledger, choose, pick }, id = choose([...ledger.drafts.get(phone).keys()])) {
    if (!id) return;
    const words = ledger.drafts.get(phone).get(id);
    let shown = stores.noteDrafts.all().get(id)?.origin.opened.text;
    const saved = await stores.saveDraft(id, async (now) => {
      shown = pick % 2 ? now?.text : undefined;
      return pick % 2 ? 'over' : 'beside';
    });
    if (!saved) return;
    ledger.released.add(shown);
    ledger.saved.add(words);
    ledger.drafts.get(phone).delete(id);
  },
  async edit(step) {
    await ACTIONS.type(step);
    await ACTIONS.save(step, step.entry?.id);
  },
  async answer({ stores, ledger, words, entry }) {
    if (!entry) return;
    await stores.writeNote(entry.id, { answer: { date: '2026-06-09', text: words } });
    ledger.released.add(entry.answer?.text);
    ledger.saved.add(words);
  },
  async delete({ stores, ledger, entry }) {
    if (!entry) return;
    await stores.deleteNote(entry);
    ledger.released.add(entry.text).add(entry.answer?.text);
  },
  rename: ({ stores, entry, pick }) => entry?.tagKey && stores.changeTag(entry.tagKey, `tag ${pick}`),
  async decide({ stores, ledger, choose, entries, pick }) {
    const aside = choose(stores.useNotebook.getState().setAside);
    if (!aside) return;
    const entry = entries.find(({ id }) => id === aside.noteId);
    if (pick % 3 === 0) {
      await stores.discardSetAside(aside);
      ledger.released.add(aside.text);
    } else if (pick % 3 === 1) {
      await stores.adoptSetAside(aside, entry);
      ledger.released.add(aside.field === 'text' ? entry?.text : entry?.answer?.text);
    } else await stores.keepSetAside(aside);
  },
  /** Opens a question, which stays open while the other phones write. */
  ask({ phone, stores, ledger, entry, pick }) {
    if (!entry) return;
    const aside = stores.useNotebook.getState().setAside.find(({ noteId }) => noteId === entry.id);
    const [act, ...shown] = aside
      ? [() => stores.adoptSetAside(aside, entry), aside.field === 'text' ? entry.text : entry.answer?.text]
      : entry.answer && pick % 2
        ? [() => stores.removeAnswer(entry), entry.answer.text]
        : [() => stores.deleteNote(entry), entry.text, entry.answer?.text];
    ledger.questions.set(phone, async () => {
      // A restart has closed the question.
      if (stores !== phone.stores) return;
      await act();
      shown.forEach((words) => ledger.released.add(words));
    });
  },
  /** Another phone rewrites the entry behind an open question, and that arrives before he confirms. */
  async overtake(step) {
    const { phone, sam, ledger, entry, words } = step;
    const other = [...ledger.drafts.keys()].find((one) => one !== phone);
    ACTIONS.ask(step);
    for (const one of [phone, other]) await settle(one, sam);
    const theirs = (await other.entries()).find(({ id }) => id === entry?.id);
    if (theirs) {
      const edit = { text: words, answer: { date: '2026-06-09', text: `${words}, answered` } };
      await other.stores.writeNote(theirs.id, edit);
      ledger.released.add(theirs.text).add(theirs.answer?.text);
      ledger.saved.add(edit.text).add(edit.answer.text);
    }
    for (const one of [other, phone]) await ACTIONS.sync({ phone: one, sam });
    await ACTIONS.confirm(step);
  },
  async confirm({ phone, ledger }) {
    await phone.entries();
    await ledger.questions.get(phone)?.();
    ledger.questions.delete(phone);
  },
  /** The phones sleep, and no event tells them that time has passed. */
  leap: ({ pick }) => server.clock.advance((9 + 3 * pick) * HOUR_MS),
  async read({ phone, stores, ledger }) {
    await stores.recordRead(stores.plannedVerse(phone.spine.today()));
    ledger.reads.add(phone.spine.today());
  },
  async keep({ stores, ledger, pick }) {
    const reference = `Psalm 23:${1 + (pick % 3)}`;
    await stores.setKept({ reference, text: 'Words.', translation: 'WEB' }, pick > 2);
    ledger.kept[pick > 2 ? 'add' : 'delete'](reference);
  },
  async setting({ stores, ledger, pick }) {
    const patch = pick % 2 ? { nudgesOn: pick > 3 } : { verseReminderTime: `0${pick}:30` };
    await stores.changeSettings(patch);
    Object.assign(ledger.settings, patch);
  },
  async habit({ stores, ledger, words, choose, pick }) {
    const id = choose(stores.useHabits.getState().habits)?.id;
    if (!id || pick === 0)
      ledger.habits.set(await stores.addHabit({ name: words, weekdays: [1] }), { name: words, days: new Set() });
    else if (pick === 1) {
      await stores.editHabit(id, { name: words });
      ledger.habits.get(id).name = words;
    } else if (pick === 2) {
      await stores.deleteHabit(id);
      ledger.habits.get(id).deleted = true;
    } else {
      const [day, done] = [addDays('2026-06-01', pick % 2), pick < 6];
      await stores.tickHabit(id, day, done);
      ledger.habits.get(id).days[done ? 'add' : 'delete'](day);
    }
  },
  network({ phone, choose }) {
    phone.network = choose(['down', 'down', 'loses-answers', 'up']);
    phone.foreground();
  },
  async sync({ phone, sam }) {
    await settle(phone, sam);
    phone.network = 'down';
  },
  restart: ({ phone }) => phone.launch(),
  async revoke({ phone, sam }) {
    // A revoked phone gives up its copies, so it first hears of any restore, as the only holder of a text must.
    phone.network = (line) => (line.startsWith('POST /sync') ? 'down' : 'up');
    await reconnect(phone, sam);
    await ok(server.as(phone.secrets.get('token')).post('/auth/logout'));
    await reconnect(phone, sam);
    phone.network = 'down';
  },
  async backUp({ ledger, sam }) {
    ledger.backup = await server.ctx.write((trx) =>
      Promise.all(
        HIS_TABLES.map(async (table) => [
          table,
          await trx.selectFrom(table).selectAll().where('userId', '=', sam.id).execute(),
        ]),
      ),
    );
  },
  async restore({ ledger, sam }) {
    for (const phone of ledger.drafts.keys()) {
      phone.network = 'down';
      await phone.spine.syncNow();
    }
    await server.ctx.write(async (trx) => {
      for (const [table, rows] of ledger.backup) {
        await trx.deleteFrom(table).where('userId', '=', sam.id).execute();
        if (rows.length > 0) await trx.insertInto(table).values(rows).execute();
      }
    });
    await tellOfRestore(server.ctx);
  },
};

/** Pulls, and signs in again if the token has ended. */
async function reconnect(phone, sam) {
  const { status } = await server.as(phone.secrets.get('token')).get('/me');
  await phone.spine.syncNow();
  if (status !== 401) return;
  await vi.waitUntil(() => phone.spine.useAccount.getState().status === 'signedOut', { timeout: 20_000, interval: 5 });
  await phone.signIn(sam.email, sam.password);
}

async function settle(phone, sam) {
  phone.network = 'up';
  await reconnect(phone, sam);
  await phone.settle();
}

async function holdings(phone) {
  const { stores } = phone;
  const entries = await phone.entries();
  await stores.tickRecords.load();
  const { habits, doneDays } = stores.useHabits.getState();
  return {
    notes: entries.map(({ id, text, tag, answer, day }) => ({ id, text, tag, answer, day })),
    setAside: stores.useNotebook
      .getState()
      .setAside.map(({ text }) => text)
      .sort(),
    habits: habits.map(({ id, name }) => ({ id, name: name.value, doneDays: listTicked(doneDays.get(id) ?? NO_DAYS) })),
    reads: Object.keys(stores.useReading.getState().reads).sort(),
    kept: stores.useKeptVerses
      .getState()
      .map(({ reference }) => reference)
      .sort(),
    settings: stores.useSettings.getState(),
  };
}

async function onServer(sam) {
  const { notes, setAside, habits, verseReads, keptVerses, settings } = await ok(sam.get('/me/export'));
  return {
    notes: notes.map(({ id, text, tag, answer, day }) => ({ id, text, tag, answer, day })),
    setAside: setAside.map(({ text }) => text).sort(),
    habits: habits.map(({ id, name, doneDays }) => ({ id, name, doneDays })),
    reads: verseReads.map(({ date }) => date),
    kept: keptVerses.map(({ reference }) => reference),
    settings,
  };
}

const WEIGHTS = { edit: 5, type: 2, save: 2, answer: 3, decide: 3, ask: 2, confirm: 2, habit: 4, network: 2, sync: 6 };
const step = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS).flatMap((action) => Array(WEIGHTS[action] ?? 1).fill(action))),
  who: fc.nat(2),
  pick: fc.nat(7),
});

test('three phones lose nothing of any kind, through drafts, open questions, leaps of the clock, bad networks, restarts, ended tokens and restores', async () => {
  let everSetAside = 0;
  const losesNothing = fc.asyncProperty(fc.noBias(fc.array(step, { minLength: 50, maxLength: 70 })), async (steps) => {
    const sam = await server.signUp();
    const ledger = new Ledger();
    for (const text of ['first', 'second'])
      ledger.saved.add((await ok(sam.post('/notes', { text, tag: 'prayer' }))).text);
    const phones = [0, 1, 2].map(() => new NotebookPhone({ url: server.url, now: server.clock.now }, loadStores));
    try {
      for (const phone of phones) {
        await (await phone.launch()).signIn(sam.email, sam.password);
        ledger.drafts.set(phone, new Map());
        phone.network = 'down';
      }
      await ACTIONS.backUp({ ledger, sam });
      for (const [number, { action, who, pick }] of steps.entries()) {
        server.clock.advance(2 * HOUR_MS);
        const phone = phones[who];
        if (phone.network === 'up' || !phone.secrets.has('token')) await settle(phone, sam);
        const choose = (list) => list[pick % list.length];
        const entries = await phone.entries();
        await ACTIONS[action]({
          phone,
          stores: phone.stores,
          sam,
          ledger,
          pick,
          choose,
          entries,
          entry: choose(entries),
          words: `step ${number}`,
        });
        if (action === 'network' && phone.network === 'up') await reconnect(phone, sam);
      }
      for (const phone of [...phones, ...phones]) await settle(phone, sam);

      const stored = await onServer(sam);
      for (const { id, day } of stored.notes) if (ledger.days.has(id)) expect(day).toBe(ledger.days.get(id));
      for (const phone of phones) {
        expect(await holdings(phone)).toEqual(stored);
        phone.network = 'down';
        expect(await holdings(await phone.launch())).toEqual(stored);
        const drafts = [...phone.stores.noteDrafts.all()].map(([id, { changes }]) => [id, changes.text]);
        expect(new Map(drafts)).toEqual(ledger.drafts.get(phone));
        expect(phone.storage.get('device:error-log')).toBeUndefined();
      }
      const kept = [...stored.notes.flatMap(({ text, answer }) => [text, answer?.text]), ...stored.setAside];
      expect([...ledger.saved].filter((text) => !kept.includes(text) && !ledger.released.has(text))).toEqual([]);
      expect(stored.reads).toEqual([...ledger.reads].sort());
      expect(stored.kept).toEqual([...ledger.kept].sort());
      expect(stored.settings).toMatchObject(ledger.settings);
      for (const [id, { name, days, deleted }] of ledger.habits)
        if (!deleted) expect(stored.habits).toContainEqual({ id, name, doneDays: [...days].sort() });
      everSetAside += stored.setAside.length;
    } finally {
      for (const phone of phones) await phone.kill();
    }
  });
  await fc.assert(losesNothing, {
    seed: 20270106,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 8),
    endOnFailure: true,
  });
  expect(everSetAside).toBeGreaterThan(0);
}, 600_000);
