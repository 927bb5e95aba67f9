import { useMutation } from '@tanstack/react-query';
import { dialog, type DialogOption } from './dialog';
import { toastError } from './toast';

/** A line of a menu, whose value is what choosing it does. */
export type MenuAction = DialogOption<() => unknown>;

interface Menu {
  title: string;
  options: MenuAction[];
}

async function chooseAndDo(menu: Menu): Promise<void> {
  const chosen = await dialog.choose(menu);
  await chosen?.();
}

export function useMenu(): (menu: Menu) => void {
  return useMutation({ mutationFn: chooseAndDo, onError: toastError }).mutate;
}
