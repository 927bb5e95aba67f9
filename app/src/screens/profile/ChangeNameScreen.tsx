import { profileEditSchema } from '@mens-social/core/accounts';
import { LIMITS } from '@mens-social/core/limits';
import type { ReactElement } from 'react';
import { NameField } from '../../components/AccountFields';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useMe } from '../../store/account';
import { editProfile } from '../../store/profile';
import { useClosingForm } from '../../components/useClosingForm';

export function ChangeNameScreen(): ReactElement {
  const { displayName } = useMe();
  const form = useClosingForm('Name changed', {
    schema: profileEditSchema,
    initial: { displayName },
    submit: editProfile,
  });

  return (
    <Screen header={<BackHeader title="Change name" />}>
      <Text color="secondary">This is how the men in your groups see you.</Text>
      <NameField
        {...form.field('displayName')}
        limit={LIMITS.displayName}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <FormError message={form.error} />
      <Button label="Save" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
