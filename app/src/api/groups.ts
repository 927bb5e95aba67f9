import type { Snapshot } from '@mens-social/core/groups/events';
import type {
  ChallengeDates,
  Group,
  GroupEdit,
  GroupHabit,
  GroupHabitEdit,
  GroupHabitInput,
  GroupInput,
  Invitation,
  InvitePreview,
  JoinResult,
  Member,
  MemberEdit,
  NewReading,
  ReadingChange,
  RematchInput,
  Suggestion,
  SuggestionAnswer,
} from '@mens-social/core/groups/schemas';
import type { CheckInDay, DaysQuery, HabitCount } from '@mens-social/core/groups/board';
import type { ReadingPreview } from '@mens-social/core/groups/readings';
import type { Recap } from '@mens-social/core/groups/recap';
import type { Page } from '@mens-social/core/wire';
import { http, remove } from './client';

export async function fetchGroups(): Promise<Group[]> {
  return (await http.get<Page<Group>>('/groups')).data.items;
}

export async function fetchSnapshot(groupId: string, revision?: number): Promise<Snapshot> {
  return (await http.get<Snapshot>(`/groups/${groupId}/snapshot`, { params: { revision } })).data;
}

export async function postGroup(input: GroupInput): Promise<Group> {
  return (await http.post<Group>('/groups', input)).data;
}

export async function patchGroup(groupId: string, edit: GroupEdit): Promise<Group> {
  return (await http.patch<Group>(`/groups/${groupId}`, edit)).data;
}

export async function deleteGroup(groupId: string): Promise<void> {
  await remove(`/groups/${groupId}`);
}

export async function postNewCode(groupId: string): Promise<Group> {
  return (await http.post<Group>(`/groups/${groupId}/code`)).data;
}

export async function postJoin(code: string): Promise<JoinResult> {
  return (await http.post<JoinResult>('/groups/join', { code })).data;
}

export async function postGroupHabit(groupId: string, input: GroupHabitInput): Promise<GroupHabit> {
  return (await http.post<GroupHabit>(`/groups/${groupId}/habits`, input)).data;
}

export async function patchGroupHabit(groupId: string, habitId: string, edit: GroupHabitEdit): Promise<GroupHabit> {
  return (await http.patch<GroupHabit>(`/groups/${groupId}/habits/${habitId}`, edit)).data;
}

export async function fetchMembers(groupId: string): Promise<Member[]> {
  return (await http.get<Page<Member>>(`/groups/${groupId}/members`)).data.items;
}

export async function patchMember(groupId: string, userId: string, edit: MemberEdit): Promise<Member> {
  return (await http.patch<Member>(`/groups/${groupId}/members/${userId}`, edit)).data;
}

/** The server refuses if another admin has approved him meanwhile. */
export async function deleteRequest(groupId: string, userId: string): Promise<void> {
  await remove(`/groups/${groupId}/members/${userId}?state=pending`);
}

export async function deleteMember(groupId: string, userId: string): Promise<void> {
  await remove(`/groups/${groupId}/members/${userId}`);
}

export async function fetchSuggestions(groupId: string): Promise<Suggestion[]> {
  return (await http.get<Page<Suggestion>>(`/groups/${groupId}/suggestions`)).data.items;
}

export async function postSuggestion(groupId: string, input: GroupHabitInput): Promise<Suggestion> {
  return (await http.post<Suggestion>(`/groups/${groupId}/suggestions`, input)).data;
}

export async function patchSuggestion(groupId: string, id: string, answer: SuggestionAnswer): Promise<Suggestion> {
  return (await http.patch<Suggestion>(`/groups/${groupId}/suggestions/${id}`, answer)).data;
}

export async function fetchInvitePreview(code: string): Promise<InvitePreview> {
  return (await http.get<InvitePreview>(`/invites/${code}`)).data;
}

export async function fetchDays(groupId: string, params: DaysQuery): Promise<CheckInDay[]> {
  return (await http.get<Page<CheckInDay>>(`/groups/${groupId}/days`, { params })).data.items;
}

export async function fetchHabitCounts(groupId: string, userId: string): Promise<HabitCount[]> {
  return (await http.get<Page<HabitCount>>(`/groups/${groupId}/members/${userId}/habits`)).data.items;
}

/** With a `groupId` it is a change to that group, which only an admin can preview. */
export type PreviewRequest = (NewReading & { groupId?: undefined }) | (ReadingChange & { groupId: string });

export async function fetchReadingPreview({ groupId, ...body }: PreviewRequest): Promise<ReadingPreview> {
  const path = groupId ? `/groups/${groupId}/readings/preview` : '/readings/preview';
  return (await http.post<ReadingPreview>(path, body)).data;
}

export async function postEncouragement(groupId: string, userId: string): Promise<void> {
  await http.post(`/groups/${groupId}/members/${userId}/encouragement`, {});
}

export async function fetchUncounted(groupId: string, params: ChallengeDates): Promise<number> {
  return (await http.get<{ checkIns: number }>(`/groups/${groupId}/uncounted`, { params })).data.checkIns;
}

export async function fetchRecap(groupId: string): Promise<Recap> {
  return (await http.get<Recap>(`/groups/${groupId}/recap`)).data;
}

export async function postRematch(groupId: string, input: RematchInput): Promise<Group> {
  return (await http.post<Group>(`/groups/${groupId}/rematch`, input)).data;
}

export async function fetchInvitations(): Promise<Invitation[]> {
  return (await http.get<Page<Invitation>>('/invitations')).data.items;
}

export async function postAcceptance(groupId: string): Promise<JoinResult> {
  return (await http.post<JoinResult>(`/invitations/${groupId}/accept`)).data;
}

export async function deleteInvitation(groupId: string): Promise<void> {
  await remove(`/invitations/${groupId}`);
}
