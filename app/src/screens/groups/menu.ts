import { dialog, type DialogOption } from '../../components/dialog';

/** A line of a menu, whose value is what choosing it does. */
export type MenuAction = DialogOption<() => unknown>;

export async function openMenu(title: string, options: MenuAction[]): Promise<void> {
  const chosen = await dialog.choose({ title, options });
  await chosen?.();
}
