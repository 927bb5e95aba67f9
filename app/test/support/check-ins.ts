import { vi } from 'vitest';
import { picture } from '../../../server/test/support/groups';
import { ok } from '../../../server/test/support/server';
import { Phone } from './phone';

/** Stands in for the phone's photo folder. A photo's "uri" is its width, by which tests also know it on the server. */
function mockPhotoFiles(files: Map<string, string>) {
  vi.doMock('@/platform/photo-files', () => ({
    keepPhoto: async (_, name, uri) => void files.set(name, uri),
    keptPhotoUri: async (_, name) => files.get(name) ?? null,
    keptPhotoNames: async () => [...files.keys()],
    forgetPhoto: async (_, name) => void files.delete(name),
    photoFormPart: async (uri) => new Blob([await picture(Number(uri), 8).jpeg().toBuffer()], { type: 'image/jpeg' }),
  }));
}

/** A signed-in phone that fills in the check-in sheet, knowing of each group only what it last saw. */
export async function checkInPhone(server, man, holding = { storage: {}, files: {} }) {
  const files = new Map<string, string>(Object.entries(holding.files));
  const known = new Map();
  const phone = new Phone({ url: server.url, now: server.clock.now }, async () => {
    mockPhotoFiles(files);
    const stores = {
      ...(await import('@/store/checkins/drafts')),
      ...(await import('@/store/checkins/edits')),
      ...(await import('@/store/checkins/plan')),
      ...(await import('@/store/checkins/restore')),
      ...(await import('@/store/checkins/sheet')),
      ...(await import('@/store/checkins/writes')),
      ...(await import('@/store/checkins/kept-photos')),
    };
    stores.checkInStored.on((saved) => known.set(saved.groupId, saved.deleted ? null : saved));
    return stores;
  });
  for (const [key, value] of Object.entries<string>(holding.storage)) phone.storage.set(key, value);
  await phone.launch();
  await phone.signIn(man.email, man.password);

  const writes = () => [...phone.stores.checkInWrites.waiting().values()];
  function slot({ id: groupId, name: groupName }) {
    const date = phone.spine.today();
    const write = phone.stores.checkInWrites.waiting().get(`${groupId}/${date}`);
    const stored = known.get(groupId)?.date === date ? known.get(groupId) : null;
    return { userId: man.id, groupId, groupName, date, stored, write };
  }
  const scope = (groups) => ({
    date: phone.spine.today(),
    groups: groups.map((group) => phone.stores.sheetGroup(slot(group), group.habits)),
  });
  async function fill(groups, { photo, ...fields }) {
    await phone.stores.changeSheet(scope(groups), { ...fields, ...(photo === null && { photo }) });
    if (!photo) return;
    await phone.stores.adoptPhoto(man.id, { uri: String(photo), width: photo, height: 8 }, (kept) =>
      phone.stores.changeSheet(scope(groups), { photo: kept }),
    );
  }

  return Object.assign(phone, {
    files,
    writes,
    slot,
    scope,
    fill,
    sheet: (groups) => phone.stores.readSheet(scope(groups)),
    look: async (group) => void known.set(group.id, (await ok(man.get(group.path))).todayCheckIn),
    async send(groups, fields = {}) {
      await fill(groups, fields);
      await phone.stores.sendSheet(scope(groups));
    },
    /** Connects, and waits for the server's verdict on every write. */
    async deliver() {
      phone.network = 'up';
      phone.foreground();
      await phone.spine.syncNow();
      const judged = () => phone.spine.unsentCount() === writes().filter(({ state }) => state === 'refused').length;
      await vi.waitUntil(judged, { timeout: 20_000, interval: 5 });
    },
  });
}

export const ticking = (...groups) => Object.fromEntries(groups.map((group) => [group.id, [group.run]]));
