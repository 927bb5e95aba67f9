import { signInSchema, signUpSchema, type SignIn, type SignUp } from '@mens-social/core/accounts/schemas';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { openPolicy } from '@/components/accounts/policies';
import { EmailField, NameField, PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormError } from '@/components/common/FormError';
import { NotebookRescue } from '@/components/notes/NotebookRescue';
import { Screen } from '@/components/common/Screen';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { useAccount } from '@/store/accounts/account';
import { useAwaitedCode } from '@/store/accounts/awaited-codes';
import { useInviteCode } from '@/store/groups/invite';
import { signIn, signUp } from '@/store/accounts/sign-in';
import { space } from '@/theme';
import { Consent } from './Consent';
import { Masthead } from './Masthead';
import { SignedOutNotice } from './SignedOutNotice';

const MODES = [
  { value: 'in', label: 'Sign in' },
  { value: 'up', label: 'Sign up' },
] as const;

export function WelcomeScreen({ route, navigation }: ScreenProps<'Welcome'>): ReactElement {
  const [mode, setMode] = useState(route.params?.mode ?? 'in');
  const joining = mode === 'up';
  const inviteCode = useInviteCode();
  const ending = useAccount((account) => account.ending);
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);

  // One form serves both modes, so that switching keeps what was typed.
  const form = useForm<SignUp, SignUp | SignIn>({
    schema: joining ? signUpSchema : signInSchema,
    initial: { displayName: '', email: '', password: '' },
    submit: (details) => ('displayName' in details ? signUp(details) : signIn(details)),
    fieldOfCode: { email_taken: 'email' },
  });

  // The app was closed or reloaded while he fetched a reset code.
  const [reset] = useState(useAwaitedCode('reset'));
  useEffect(() => {
    if (reset) navigation.navigate('ResetPassword', { email: reset.email, notice: reset.notice });
  }, [reset, navigation]);

  const switchMode = (next: typeof mode): void => {
    setMode(next);
    form.reset(form.values);
  };

  return (
    <Screen>
      <Masthead />
      {ending && !joining && <SignedOutNotice ending={ending} />}
      <NotebookRescue />
      <Card style={styles.card}>
        <Segmented role="tab" label="Account" options={MODES} value={mode} onChange={switchMode} />
        {inviteCode !== null && (
          <Text variant="small" color="secondary" align="center">
            The group that invited you comes next.
          </Text>
        )}
        {joining && <NameField {...form.field('displayName')} next={email} />}
        <EmailField ref={email} {...form.field('email')} next={password} />
        <PasswordField
          ref={password}
          fresh={joining}
          {...form.field('password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        {!joining && (
          <Button
            variant="text"
            label="Forgot password"
            style={styles.forgot}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          />
        )}
        {joining && <Consent />}
        <FormError message={form.error} />
        <Button label={joining ? 'Create account' : 'Sign in'} busy={form.busy} onPress={form.submit} />
      </Card>
      <Button
        variant="text"
        role="link"
        label="Privacy and Terms"
        style={styles.terms}
        onPress={() => openPolicy('privacy')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.gutter },
  forgot: { alignSelf: 'flex-end', marginVertical: -space.sm, marginRight: -space.sm },
  terms: { alignSelf: 'center' },
});
