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
    stores.checkInStored.on((saved) => known.set(`${saved.groupId}/${saved.date}`, saved.deleted ? null : saved));
    return stores;
  });
  for (const [key, value] of Object.entries<string>(holding.storage)) phone.storage.set(key, value);
  await phone.launch();
  await phone.signIn(man.email, man.password);

  const writes = () => [...phone.stores.checkInWrites.waiting().values()];
  const today = () => phone.spine.today();
  function slot({ id: groupId, name: groupName }, date = today()) {
    const write = phone.stores.checkInWrites.waiting().get(`${groupId}/${date}`);
    return { userId: man.id, groupId, groupName, date, stored: known.get(`${groupId}/${date}`) ?? null, write };
  }
  const scope = (groups, date = today()) => ({
    date,
    groups: groups.map((group) => phone.stores.sheetGroup(group, slot(group, date))),
  });
  const sheet = (groups, date = today()) => phone.stores.readSheet(scope(groups, date));
  async function fill(groups, { photo, ...fields }, date = today()) {
    await phone.stores.changeSheet(scope(groups, date), { ...fields, ...(photo === null && { photo }) });
    if (!photo) return;
    await phone.stores.adoptPhoto(man.id, { uri: String(photo), width: photo, height: 8 }, (kept) =>
      phone.stores.changeSheet(scope(groups, date), { photo: kept }),
    );
  }

  return Object.assign(phone, {
    files,
    writes,
    slot,
    scope,
    fill,
    sheet,
    plan: (groups, date = today()) => phone.stores.planSheet(scope(groups, date).groups, sheet(groups, date).fields),
    look: async (group) => void known.set(`${group.id}/${today()}`, (await ok(man.get(group.path))).todayCheckIn),
    async send(groups, fields = {}, date = today()) {
      await fill(groups, fields, date);
      await phone.stores.sendSheet(scope(groups, date));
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
