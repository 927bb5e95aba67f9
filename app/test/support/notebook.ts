import { randomUUID } from 'node:crypto';
import type { Member, TestServer } from '../../../server/test/support/server';
import { Phone } from './phone';

const loadStores = async () => ({
  ...(await import('@/store/notes/notebook')),
  ...(await import('@/store/notes/edits')),
  ...(await import('@/store/notes/drafts')),
  ...(await import('@/store/notes/set-aside')),
});

/** A phone with only the notebook on it. */
export class NotebookPhone extends Phone<Awaited<ReturnType<typeof loadStores>>> {
  static async signedIn(server: TestServer, member: Member, clockErrorMs = 0) {
    const phone = new NotebookPhone({ url: server.url, now: server.clock.now }, loadStores);
    phone.clockErrorMs = clockErrorMs;
    await phone.launch();
    await phone.signIn(member.email, member.password);
    return phone;
  }

  async entries() {
    await this.stores.loadNotebook();
    return this.stores.useNotebook.getState().entries;
  }

  async texts() {
    return (await this.entries()).map((entry) => entry.text);
  }

  /** Opens the editor, on an entry or a blank page, and changes these fields. */
  async type(change: { text?: string; tag?: string; reference?: string }, id: string = randomUUID()) {
    const entry = (await this.entries()).find((one) => one.id === id);
    const fields = entry ? this.stores.writingOf(entry) : { text: '', tag: '', verse: null };
    await this.stores.noteDrafts.change(id, change, { origin: { opened: fields, isNew: !entry }, fields });
    return id;
  }

  /** Types, and saves. */
  async write(change: { text?: string; tag?: string; reference?: string }, noteId?: string) {
    const id = await this.type(change, noteId);
    await this.stores.saveDraft(id, async () => 'over');
    return id;
  }
}
