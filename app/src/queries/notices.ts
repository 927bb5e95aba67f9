import { putNotice } from '@/api/notices';
import { refreshUnlessHeard, updateGroup } from './groups';

/** Pins a notice in place of the last, or with `null` takes it down. */
export async function setNotice(groupId: string, text: string | null): Promise<void> {
  const { notice, revision } = await putNotice(groupId, text);
  // A group that has reached this revision has had the event, and perhaps a later notice.
  updateGroup(groupId, (group) => (group.revision < revision ? { ...group, notice } : group));
  refreshUnlessHeard(groupId);
}
