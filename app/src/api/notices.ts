import type { Group } from '@mens-social/core/groups/schemas';
import { http } from './client';

export async function putNotice(groupId: string, text: string | null): Promise<Group> {
  return (await http.put<Group>(`/groups/${groupId}/notice`, { text })).data;
}
