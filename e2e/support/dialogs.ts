import type { Phone } from './phone';

/** Presses buttons of the app's dialog, one question after another. */
export async function answer(phone: Phone, ...names: string[]) {
  for (const name of names) await phone.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}
