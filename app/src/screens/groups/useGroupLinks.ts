import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { dialog } from '@/components/common/dialog';
import { toast } from '@/components/common/toast';
import { withoutAsking } from '@/components/common/useDiscardGuard';
import { navigationRef, whenSignedIn } from '@/routes/ref';
import { groupLost } from '@/queries/groups';
import { takeInvite, useInviteCode } from '@/store/groups/invite';

function closeScreensOf(groupId: string): void {
  const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || [];
  if (!routes.some(({ params }) => params && 'groupId' in params && params.groupId === groupId)) return;
  dialog.dismissAll();
  withoutAsking(() => navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' })));
  toast('You are no longer in that group.', { tone: 'info' });
}

/** Follows an invite link as soon as someone is signed in, and closes the screens of a group that he has lost. */
export function useGroupLinks(): void {
  const code = useInviteCode();
  useEffect(() => {
    if (!code) return;
    whenSignedIn(() => {
      const invite = takeInvite();
      if (invite) navigationRef.navigate('JoinGroup', invite);
    });
  }, [code]);
  useEffect(() => groupLost.on(closeScreensOf), []);
}
