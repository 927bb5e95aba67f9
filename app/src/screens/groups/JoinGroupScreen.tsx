import { joinInputSchema } from '@mens-social/core/groups/schemas';
import { codeInLink, findCode } from '@mens-social/core/groups/codes';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/common/Field';
import { FormScreen } from '@/components/common/FormScreen';
import { Invitation, WhatTheySee } from '@/components/groups/Invitation';
import { OpenInApp } from '@/components/groups/OpenInApp';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useForm } from '@/hooks/useForm';
import { joinByCode } from '@/queries/group-actions';
import { useInvitePreview } from '@/queries/invites';
import type { ScreenProps } from '@/routes/types';
import { fonts } from '@/theme';

export function JoinGroupScreen(props: ScreenProps<'JoinGroup'>): ReactElement {
  return <JoinForm key={props.route.params?.code} {...props} />;
}

/** Joining shows his name and photo to the group, so a link joins for him only if he has `accepted` it. */
function JoinForm({ route, navigation }: ScreenProps<'JoinGroup'>): ReactElement {
  const { code: linked, accepted } = route.params ?? {};
  const form = useForm({
    schema: joinInputSchema,
    initial: { code: linked ?? '' },
    fieldOfCode: { code_not_found: 'code' },
    async submit({ code }) {
      const { groupId, name, state } = await joinByCode(code);
      if (state === 'pending') toast(`Request sent to ${name}`);
      if (!navigation.isFocused()) return;
      if (state === 'pending') navigation.popTo('Tabs', { screen: 'Groups' });
      else navigation.replace('GroupFeed', { groupId });
    },
  });
  const join = useEffectEvent(form.submit);
  useEffect(() => {
    if (accepted) join();
  }, [accepted]);
  const code = findCode(form.values.code);
  const invited = code !== null && code === linked;

  return (
    <FormScreen title="Join a group" action="Join" form={form}>
      {invited ? (
        <Invitation code={code} />
      ) : (
        <Text color="secondary">Enter the six characters that a friend sent you, or paste his message.</Text>
      )}
      <Field
        label="Invite code"
        {...form.field('code')}
        onChangeText={(text) => form.set('code', codeInLink(text) ?? text)}
        autoFocus={!linked}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="join"
        onSubmitEditing={form.submit}
        style={styles.code}
      />
      {code !== null && !invited && <Found code={code} />}
      <WhatTheySee />
      <OpenInApp code={invited ? code : null} />
    </FormScreen>
  );
}

/** A code that he is still typing is shown only once it leads somewhere. */
function Found({ code }: { code: string }): ReactElement | null {
  return useInvitePreview(code).data ? <Invitation code={code} /> : null;
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 4 },
});
