import { profileEditSchema } from '@mens-social/core/accounts/schemas';
import { LIMITS } from '@mens-social/core/limits';
import type { ReactElement } from 'react';
import { NameField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { editProfile } from '@/store/accounts/profile';
import { useClosingForm } from '@/components/common/useClosingForm';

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
