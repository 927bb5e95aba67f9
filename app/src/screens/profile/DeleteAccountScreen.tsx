import { accountDeletionSchema } from '@mens-social/core/accounts/schemas';
import type { ReactElement } from 'react';
import { PasswordField } from '@/components/accounts/AccountFields';
import { Button } from '@/components/common/Button';
import { CheckRow } from '@/components/common/CheckRow';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useForm } from '@/hooks/useForm';
import { deleteAccount } from '@/store/accounts/profile';

export function DeleteAccountScreen(): ReactElement {
  const form = useForm({
    schema: accountDeletionSchema,
    initial: { password: '', eraseComments: false },
    submit: deleteAccount,
    fieldOfCode: { wrong_password: 'password' },
  });

  return (
    <Screen header={<BackHeader title="Delete account" />}>
      <Text>
        This erases your streak, notebook, habits, check-ins, photos and support messages. It cannot be undone.
      </Text>
      <Text color="secondary">
        Your groups pass to another member. Your comments stay, shown as “Deleted user”, unless you erase them too. Your
        place in a finished challenge stays under that name.
      </Text>
      <CheckRow
        label="Erase my comments too"
        checked={form.values.eraseComments}
        onChange={(checked) => form.set('eraseComments', checked)}
      />
      <PasswordField {...form.field('password')} />
      <FormError message={form.error} />
      <Button variant="danger" label="Delete my account" busy={form.busy} onPress={form.submit} />
    </Screen>
  );
}
