import { push } from '@/platform/push';
import type { PushPermission } from '@/platform/push-channel';
import { askPermission, usePushPermission } from '@/store/accounts/push-permission';

export interface NotificationPermissionControls {
  permission: PushPermission | undefined;
  ask(): Promise<void>;
  /** Absent in the browser, which lets no page open its settings. */
  openSettings?(): Promise<void>;
}

export function useNotificationPermission(): NotificationPermissionControls {
  const permission = usePushPermission((state) => state.permission);
  return { permission, ask: askPermission, openSettings: push.openSettings };
}
