import type { ReactElement } from 'react';
import { CheckInSheet } from '../../components/check-in/CheckInSheet';
import { storedPost } from '../../queries/feed-posts';
import { useGroups } from '../../queries/group-reads';
import type { ScreenProps } from '../../routes/types';

export function CheckInScreen({ route, navigation }: ScreenProps<'CheckIn'>): ReactElement | null {
  const group = useGroups().data?.find(({ id }) => id === route.params?.groupId);
  if (!group) return null;
  const current = group.todayCheckIn ? storedPost(group.todayCheckIn) : undefined;
  return <CheckInSheet group={group} current={current} onClosed={navigation.goBack} />;
}
