import type {
  Group,
  GroupEdit,
  GroupHabit,
  GroupHabitEdit,
  GroupHabitInput,
  GroupInput,
  JoinResult,
  Member,
  MemberEdit,
  Suggestion,
  SuggestionAnswer,
} from '@mens-social/core/groups/schemas';
import { ExplainedError } from '@/api/errors';
import * as api from '@/api/groups';
import { newId } from '@/platform/ids';
import { forgetGroup, groupKeys, refreshGroup, storeGroup, updateGroup } from './groups';
import { queryClient } from './client';

/** Waits for a change, and refetches whatever its outcome: a refusal often means that the screen was out of date. */
async function change<Answer>(
  groupId: string,
  request: Promise<Answer>,
  show: (answer: Answer) => void,
): Promise<void> {
  try {
    show(await request);
  } finally {
    void refreshGroup(groupId);
  }
}

const withItem = <Item extends { id: string }>(items: Item[], item: Item): Item[] =>
  items.some(({ id }) => id === item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item];

const contentOf = (group: GroupInput | Group): string =>
  JSON.stringify([
    [group.name, group.description ?? '', group.startDate, group.endDate ?? null, group.policy],
    group.habits.map(({ name, points, weekdays, perWeek, reading }) => [name, points, weekdays, perWeek, reading]),
  ]);

/** Returns a form's submit function. However often it is called, one group results, as he last described it. */
export function groupCreation(): (input: GroupInput) => Promise<Group> {
  let id = newId();
  let attempted = false;
  return async (input) => {
    const isRetry = attempted;
    attempted = true;
    let group = await api.postGroup({ ...input, id });
    if (isRetry && contentOf(group) !== contentOf(input)) {
      // An attempt whose answer was lost did arrive, and he has changed the form since.
      const outdated = id;
      await api.deleteGroup(outdated);
      id = newId();
      group = await api.postGroup({ ...input, id });
    }
    storeGroup(group);
    void queryClient.invalidateQueries({ queryKey: groupKeys.list });
    return group;
  };
}

export async function joinByCode(code: string): Promise<JoinResult> {
  const joined = await api.postJoin(code);
  await refreshGroup(joined.groupId);
  return joined;
}

/** A recap says whether its group is going again, and whether he has joined the new one. */
export const refreshRecaps = (): void =>
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.at(-1) === 'recap' });

export async function goAgain(groupId: string, input: GroupInput): Promise<Group> {
  const group = await api.postRematch(groupId, input).finally(refreshRecaps);
  storeGroup(group);
  // An earlier attempt arrived although its answer was lost. Men may have joined since, so that group stays.
  if (contentOf(group) !== contentOf(input))
    throw new ExplainedError(
      'The new group had already started, without your last changes. Make them in its settings.',
    );
  return group;
}

/** Also withdraws a request to join. */
export async function leaveGroup(groupId: string, userId: string): Promise<void> {
  await api.deleteMember(groupId, userId);
  forgetGroup(groupId);
}

export async function deleteGroup(groupId: string): Promise<void> {
  await api.deleteGroup(groupId);
  forgetGroup(groupId);
}

export const editGroup = (groupId: string, edit: GroupEdit): Promise<void> =>
  change(groupId, api.patchGroup(groupId, edit), storeGroup);

export const renewCode = (groupId: string): Promise<void> => change(groupId, api.postNewCode(groupId), storeGroup);

const showHabit = (habit: GroupHabit): void =>
  updateGroup(habit.groupId, (group) => ({ ...group, habits: withItem(group.habits, habit) }));

export const addGroupHabit = (groupId: string, input: GroupHabitInput): Promise<void> =>
  change(groupId, api.postGroupHabit(groupId, input), showHabit);

export const editGroupHabit = ({ groupId, id }: GroupHabit, edit: GroupHabitEdit): Promise<void> =>
  change(groupId, api.patchGroupHabit(groupId, id, edit), showHabit);

function showMembers(groupId: string, update: (members: Member[]) => Member[]): void {
  queryClient.setQueryData<Member[]>(groupKeys.members(groupId), (members) => members && update(members));
}

export const editMember = (groupId: string, userId: string, edit: MemberEdit): Promise<void> =>
  change(groupId, api.patchMember(groupId, userId, edit), (edited) =>
    showMembers(groupId, (members) => members.map((member) => (member.userId === userId ? edited : member))),
  );

const hideMember = (groupId: string, userId: string): void =>
  showMembers(groupId, (members) => members.filter((member) => member.userId !== userId));

export const removeMember = (groupId: string, userId: string): Promise<void> =>
  change(groupId, api.deleteMember(groupId, userId), () => hideMember(groupId, userId));

export const rejectRequest = (groupId: string, userId: string): Promise<void> =>
  change(groupId, api.deleteRequest(groupId, userId), () => hideMember(groupId, userId));

function showSuggestion(suggestion: Suggestion): void {
  const key = groupKeys.suggestions(suggestion.groupId);
  queryClient.setQueryData<Suggestion[]>(key, (suggestions) => suggestions && withItem(suggestions, suggestion));
}

export const suggestHabit = (groupId: string, input: GroupHabitInput): Promise<void> =>
  change(groupId, api.postSuggestion(groupId, input), showSuggestion);

export const answerSuggestion = ({ groupId, id }: Suggestion, answer: SuggestionAnswer): Promise<void> =>
  change(groupId, api.patchSuggestion(groupId, id, answer), showSuggestion);
