import { DEFAULT_USER_SETTINGS, userSettingsSchema, type UserSettings } from '@mens-social/core/accounts';
import { toInstant } from '@mens-social/core/wire';
import { z } from 'zod';
import { create } from 'zustand';
import { settingsApi } from '../api/settings';
import { editTime } from '../sync/clock';
import { createWrites } from '../sync/outbox';
import { createAccountStore } from '../sync/account-store';
import { joinParts } from '../sync/session';

type SettingName = keyof UserSettings;

interface SettingWrite {
  name: SettingName;
  value: UserSettings[SettingName];
  updatedAt: string;
}

export const useConfirmedSettings = createAccountStore('settings', userSettingsSchema, DEFAULT_USER_SETTINGS);

/** One write for each setting, since each keeps its own edit time. */
const settingWrites = createWrites<SettingWrite>({
  kind: 'setting',
  schema: z.custom<SettingWrite>(),
  record: (write) => write.name,
  async send(writes) {
    for (const { name, value, updatedAt } of writes) {
      const settings = await settingsApi.edit({ [name]: value, updatedAt });
      await useConfirmedSettings.save({ [name]: settings[name] });
    }
  },
});

/** His settings, sent or not. */
export const useSettings = create<UserSettings>(() => DEFAULT_USER_SETTINGS);

function layWaitingOverConfirmed(): void {
  const waiting = [...settingWrites.waiting().values()].map(({ payload }) => [payload.name, payload.value]);
  useSettings.setState({ ...useConfirmedSettings.getState(), ...Object.fromEntries(waiting) });
}

export const settingsPart = joinParts(useConfirmedSettings, settingWrites, {
  run() {
    layWaitingOverConfirmed();
    return [useConfirmedSettings.subscribe(layWaitingOverConfirmed), settingWrites.subscribe(layWaitingOverConfirmed)];
  },
  close: layWaitingOverConfirmed,
});

/** Takes effect at once, with or without a network. It rejects, and takes the change back, only if storage is full. */
export function changeSettings(patch: Partial<UserSettings>): Promise<void> {
  const updatedAt = toInstant(editTime());
  return settingWrites.add(
    Object.entries(patch).map(([name, value]) => ({ name: name as SettingName, value, updatedAt })),
  );
}
