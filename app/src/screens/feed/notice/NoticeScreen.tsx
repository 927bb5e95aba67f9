import { groupStatus } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { useMenu } from '@/components/common/menu';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { safetyActions } from '@/components/moderation/safety-actions';
import { markActivityRead, useUnreadNotice } from '@/queries/activity';
import type { ScreenProps } from '@/routes/types';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { WithGroup } from '@/components/groups/WithGroup';
import { NoticeCard } from './NoticeCard';
import { TakeDown } from './TakeDown';

export function NoticeScreen({ route }: ScreenProps<'Notice'>): ReactElement {
  return (
    <WithGroup groupId={route.params.groupId} title="Notice">
      {(group) => <GroupNotice group={group} />}
    </WithGroup>
  );
}

function GroupNotice({ group }: { group: Group }): ReactElement {
  const { id: groupId, notice } = group;
  const navigation = useNavigation();
  const showMenu = useMenu();
  const mine = notice?.author.id === useMe().id;
  const finished = groupStatus(group, useToday()) === 'finished';

  // The item of Activity can arrive after the notice itself.
  const unreadId = useUnreadNotice(groupId);
  const inView = useIsFocused() && notice !== null;
  useEffect(() => {
    if (inView && unreadId) void markActivityRead(({ id }) => id === unreadId);
  }, [inView, unreadId]);

  const options = notice && !mine && (
    <IconButton
      icon={Ellipsis}
      label="Notice options"
      onPress={() =>
        showMenu({ title: 'Notice', options: safetyActions({ type: 'notice', id: notice.id }, notice.author) })
      }
    />
  );
  return (
    <Screen header={<BackHeader title="Notice" subtitle={group.name} action={options} />}>
      <OfflineBanner />
      {notice ? (
        <NoticeCard notice={notice} />
      ) : (
        <EmptyState icon={Megaphone} title="No notice" message="Nothing is pinned for this group now." />
      )}
      {notice && group.role === 'admin' && (
        <>
          {!finished && (
            <Button
              compact
              variant="outlined"
              icon={PenLine}
              label="Edit notice"
              onPress={() => navigation.navigate('NoticeForm', { groupId })}
            />
          )}
          <TakeDown groupId={groupId} notice={notice} />
        </>
      )}
    </Screen>
  );
}
