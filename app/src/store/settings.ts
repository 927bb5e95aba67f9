import { DEFAULT_USER_SETTINGS, type UserSettings } from '@mens-social/core/accounts/schemas';
import { settingKind, withSettings, type Setting } from '@mens-social/core/records/setting';
import { create } from 'zustand';
import { editTime } from '@/sync/clock';
import { createRecords, type Records } from '@/sync/records';

/** His settings, sent or not. */
export const useSettings = create<UserSettings>(() => DEFAULT_USER_SETTINGS);

export const settingsPart: Records<Setting> = createRecords(settingKind, {
  hidesRefused: true,
  onChange: () => useSettings.setState(withSettings(DEFAULT_USER_SETTINGS, settingsPart.all())),
});

/** Takes effect at once, with or without a network. It rejects, and takes the change back, only if storage is full. */
export const changeSettings = (patch: Partial<UserSettings>): Promise<void> =>
  settingsPart.save(
    Object.entries(patch).map(([id, value]) => ({ value, at: editTime(settingsPart.get(id)?.at), id })),
  );
