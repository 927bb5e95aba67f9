import { expect, type Member, ok, type Phone, test as base } from './fixtures';
import { entry, ENTRY_FIELD } from './notebook';

export const EMPTY = 'Write what God told you today';

export const test = base.extend<{ sam: Member; openNotebook(): Promise<Phone> }>({
  sam: async ({ server }, provide) => provide(await server.signUp()),
  openNotebook: ({ sam, openPhone }, provide) =>
    provide(async () => {
      const phone = await openPhone(sam);
      await phone.openTab('Notebook');
      return phone;
    }),
});

export const serverTexts = async (member: Member) => (await ok(member.get('/notes'))).items.map((note) => note.text);
export const confirm = (phone: Phone, name: string) =>
  phone.page.getByRole('alertdialog').or(phone.page.getByRole('dialog')).getByRole('button', { name }).tap();
export const unsent = (phone: Phone) => phone.page.getByRole('img', { name: 'Not sent yet' });

export async function save(phone: Phone, text: string) {
  await phone.field(ENTRY_FIELD).fill(text);
  await phone.button('Save').tap();
  await expect(phone.field(ENTRY_FIELD)).toHaveCount(0);
}

export async function swipeOpen(phone: Phone, text: string) {
  await phone.swipe(entry(phone, text), { x: -150 });
  // Chromium takes a tap straight after a swipe as stopping a fling.
  await phone.page.waitForTimeout(400);
}

export async function relaunch(phone: Phone) {
  await phone.launch();
  await phone.openTab('Notebook');
}
