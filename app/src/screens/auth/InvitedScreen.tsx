import { INVITATION_WORDS, signUpLabel } from '@mens-social/core/groups/wording';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Invitation, useOffer, WhatTheySee } from '@/components/groups/Invitation';
import { OpenInApp } from '@/components/groups/OpenInApp';
import { Screen } from '@/components/common/Screen';
import { takeEarlyTap } from '@/platform/served-invitation';
import type { ScreenProps } from '@/routes/types';
import { acceptInvite, clearInvite, useInviteCode } from '@/store/groups/invite';
import { space } from '@/theme';
import { WelcomeScreen } from './WelcomeScreen';

/** A man who came by an invite link sees the group before he is asked who he is. */
export function WelcomeOrInvited(props: ScreenProps<'Welcome'>): ReactElement {
  const code = useInviteCode();
  return code && !props.route.params?.mode ? <Invited code={code} {...props} /> : <WelcomeScreen {...props} />;
}

function Invited({ code, navigation }: ScreenProps<'Welcome'> & { code: string }): ReactElement {
  const { obstacle, needsApproval } = useOffer(code);
  const accept = (mode: 'in' | 'up'): void => {
    acceptInvite(mode === 'up');
    navigation.push('Welcome', { mode });
  };
  useEffect(() => {
    const mode = takeEarlyTap();
    if (mode) accept(mode);
  });
  return (
    <Screen>
      <View style={styles.middle}>
        <Invitation code={code} />
      </View>
      {obstacle ? (
        <Button label="Continue" onPress={clearInvite} />
      ) : (
        <View style={styles.ways}>
          <Button label={signUpLabel(needsApproval)} onPress={() => accept('up')} />
          <Button variant="outlined" label={INVITATION_WORDS.signIn} onPress={() => accept('in')} />
          <WhatTheySee />
          <View style={styles.others}>
            <OpenInApp code={code} />
            <Button variant="text" label="Not now" onPress={clearInvite} />
          </View>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  ways: { gap: 12 },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.md },
});
