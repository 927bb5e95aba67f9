import type { Member, TestServer } from '../../../server/test/support/server';
import { Phone } from './phone';

const loadStores = async () => ({
  ...(await import('../../src/store/notebook')),
  ...(await import('../../src/store/notebook-edits')),
  ...(await import('../../src/store/note-drafts')),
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

  /** Opens the editor, on an entry or a blank page, changes these fields and saves. */
  async write(change: { text?: string; tag?: string }, noteId?: string) {
    await this.stores.loadNotebook();
    const { id, writing, opened } = this.stores.beginDraft({ noteId });
    await this.stores.saveNote(id, { ...writing, ...change }, opened);
    return id;
  }
}
