import { z } from 'zod';
import { create } from 'zustand';
import { tolerate } from '@/api/errors';
import { deviceDisk } from '@/sync/disk';
import type { AccountPart } from '@/sync/account-parts';

const KEY = 'install-offered';

/** The offer stands until it is answered, once in each browser, whoever is signed in. */
export const useInstallOffer = create(() => ({ due: false }));

export const installOfferPart: AccountPart = {
  open: async () => useInstallOffer.setState({ due: !(await deviceDisk.get(KEY, z.boolean())) }),
};

export function closeInstallOffer(): void {
  useInstallOffer.setState({ due: false });
  void tolerate('noting the offer to install', deviceDisk.setMany([[KEY, true]]));
}
