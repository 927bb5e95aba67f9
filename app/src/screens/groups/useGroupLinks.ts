import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { toast } from '../../components/toast';
import { navigationRef, whenSignedIn } from '../../routes/ref';
import { groupLost } from '../../queries/groups';
import { clearInvite, useInviteCode } from '../../store/invite';

function closeScreensOf(groupId: string): void {
  const routes = (navigationRef.isReady() && navigationRef.getRootState()?.routes) || [];
  if (!routes.some(({ params }) => params && 'groupId' in params && params.groupId === groupId)) return;
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Groups' }));
  toast('You are no longer in that group.', { tone: 'info' });
}

/** Follows an invite link as soon as someone is signed in, and closes the screens of a group that he has lost. */
export function useGroupLinks(): void {
  const code = useInviteCode();
  useEffect(() => {
    if (!code) return;
    whenSignedIn(() => {
      clearInvite();
      navigationRef.navigate('JoinGroup', { code });
    });
  }, [code]);
  useEffect(() => groupLost.on(closeScreensOf), []);
}
