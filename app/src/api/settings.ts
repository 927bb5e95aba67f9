import type { SettingsEdit, UserSettings } from '@mens-social/core/accounts';
import { http } from './client';

export const settingsApi = {
  edit: async (edit: SettingsEdit): Promise<UserSettings> =>
    (await http.patch<UserSettings>('/me/settings', edit)).data,
};
