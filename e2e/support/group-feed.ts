import { sendFile } from '../../server/test/support/groups';
import { expect, ok, test as base, type Member, type Phone, type TestServer } from './fixtures';
import type { PhoneOptions } from './phone';
import { photoFile } from './photo';

export { expect, ok };

/** Dan's group "Dawn Runners", on its sixth day of thirty, with Sam as a member. */
export class Runners {
  dan: Member;
  sam: Member;
  group;

  constructor(private readonly server: TestServer) {}

  async create(fields = {}) {
    this.dan = await this.server.signUp({ displayName: 'Dan Keller' });
    const habits = [
      { name: 'Run', points: 10 },
      { name: 'Read', points: 5 },
      { name: 'Lights out by 22:30', points: 5 },
    ];
    const challenge = { name: 'Dawn Runners', startDate: '2027-01-01', endDate: '2027-01-30', policy: 'open', habits };
    this.group = await ok(this.dan.post('/groups', { ...challenge, ...fields }));
    this.sam = await this.join('Sam Carter');
    return this;
  }

  async join(displayName: string) {
    const member = await this.server.signUp({ displayName });
    await ok(member.post('/groups/join', { code: this.group.inviteCode }));
    return member;
  }

  checkIn(member: Member, habits = ['Run'], fields = {}) {
    const habitIds = this.group.habits.filter(({ name }) => habits.includes(name)).map(({ id }) => id);
    return ok(member.post(`/groups/${this.group.id}/checkins`, { habitIds, ...fields }));
  }

  async upload(member: Member, size = { width: 1200, height: 900 }) {
    return (await ok(sendFile(member, (await photoFile(size)).buffer))).photoKey;
  }

  /** The feed as the server has it. */
  async stored() {
    return (await ok(this.dan.get(`/groups/${this.group.id}/checkins`))).items;
  }
}

export const test = base.extend<{ runners: Runners; atFeed(member: Member, options?: PhoneOptions): Promise<Phone> }>({
  runners: async ({ server }, provide) => provide(await new Runners(server).create()),
  atFeed: ({ openPhone }, provide) =>
    provide(async (member, options) => {
      const phone = await openPhone(member, options);
      await openFeed(phone);
      return phone;
    }),
});

export async function openFeed(phone: Phone) {
  await phone.openTab('Groups');
  await phone.button(/^Dawn Runners/).tap();
  await expect(phone.button('Group info')).toBeVisible();
}

/** `owner` is "Your" or, say, "Dan Keller’s". */
export const card = (phone: Phone, owner = 'Your') => phone.page.getByRole('article', { name: `${owner} check-in` });

export const habit = (phone: Phone, name: string) => phone.page.getByRole('checkbox', { name });

export const sheet = (phone: Phone) => phone.page.getByRole('dialog', { name: 'Today’s check-in' });

export async function openSheet(phone: Phone, ...habits: string[]) {
  await phone.button(/^(Check in|Edit check-in)$/).tap();
  await phone.button('Library').tap({ trial: true });
  for (const name of habits) await habit(phone, name).tap();
}

export async function chooseFile(phone: Phone, file, button = 'Library') {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.button(button).tap()]);
  await chooser.setFiles(file);
}

export async function addPhoto(phone: Phone, file?) {
  await chooseFile(phone, file ?? (await photoFile({ width: 1200, height: 900 })));
  await expect(phone.button('Remove photo')).toBeVisible();
}

export async function submit(phone: Phone) {
  await phone.button(/^(Check in|Save) · /).tap();
  await expect(sheet(phone)).toBeHidden();
}

/** Passes once the real photo is drawn, and not its tiny placeholder. */
export async function expectPhoto(within) {
  const widths = () => within.locator('img').evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(async () => Math.max(...(await widths()))).toBeGreaterThan(300);
}
