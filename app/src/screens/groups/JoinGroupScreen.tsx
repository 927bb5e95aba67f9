import { joinInputSchema } from '@mens-social/core/groups';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { toast } from '../../components/toast';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../routes/types';
import { joinByCode } from '../../queries/group-actions';
import { fonts } from '../../theme';
import { codeInLink } from '../../utils/invite-code';
import { FormScreen } from '../../components/FormScreen';
import { OpenInApp } from '../../components/group/OpenInApp';

export function JoinGroupScreen(props: ScreenProps<'JoinGroup'>): ReactElement {
  return <JoinForm key={props.route.params?.code} {...props} />;
}

/** A link fills in the code but never joins for him, since joining shows his name and photo to the group. */
function JoinForm({ route, navigation }: ScreenProps<'JoinGroup'>): ReactElement {
  const linked = route.params?.code;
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

  return (
    <FormScreen title="Join a group" action="Join" form={form}>
      <Text color="secondary">
        {linked
          ? 'You have been invited. The group’s members will see your name, photo and check-ins.'
          : 'Enter the six characters that a friend sent you, or paste his link.'}
      </Text>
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
      <OpenInApp code={linked} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 22, letterSpacing: 4 },
});
