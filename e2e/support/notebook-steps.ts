import { readFile } from 'node:fs/promises';
import { expect, type Member, ok, type Phone, test as base } from './fixtures';
import { entry, ENTRY_FIELD } from './notebook';

export const EMPTY = 'Write what God told you today';
export const ANSWER_FIELD = 'What happened? (optional)';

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

export async function fromMenu(phone: Phone, choice: string) {
  await phone.button('Notebook options').tap();
  await confirm(phone, choice);
}

export async function downloaded(phone: Phone, start: () => Promise<unknown>) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), start()]);
  return readFile(await download.path(), 'utf8');
}

export async function tapPin(phone: Phone, pin: string) {
  for (const digit of pin) await phone.button(digit).tap();
}

/** From the Notebook tab, and back to it. */
export async function setPin(phone: Phone, pin: string) {
  await fromMenu(phone, 'Notebook lock');
  await phone.button('Set a PIN').tap();
  await tapPin(phone, pin + pin);
  await expect(phone.text('The lock is on')).toBeVisible();
  await phone.button('Back').tap();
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
