import { REPORT_REASON_LENGTH, reportInputSchema } from '@mens-social/core/moderation/schemas';
import { countOf } from '@mens-social/core/text';
import type { ReactElement } from 'react';
import { postReport } from '@/api/moderation';
import { Field } from '@/components/common/Field';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import type { ScreenProps } from '@/routes/types';
import { FormScreen } from '@/components/common/FormScreen';
import { TARGET_NAMES } from '@/components/moderation/safety-actions';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactElement {
  const { type, id, authorName } = route.params;
  const form = useForm({
    schema: reportInputSchema,
    initial: { targetType: type, targetId: id, reason: '' },
    async submit(report) {
      const { answerWithinHours } = await postReport(report);
      toast('Report sent. Thank you.', {
        detail: answerWithinHours
          ? `It will be looked at within ${countOf(answerWithinHours, 'hour')}.`
          : 'This server alerts nobody, so tell a leader too.',
      });
      release();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const release = useDiscardGuard(form.dirty);
  const subject = type === 'member' ? authorName : `this ${TARGET_NAMES[type]} by ${authorName}`;

  return (
    <FormScreen title={`Report ${TARGET_NAMES[type]}`} action="Send report" form={form}>
      <Text color="secondary">
        Your report on {subject} goes to whoever runs this server. He is not told who sent it.
      </Text>
      <Field label="What is wrong? (optional)" multiline limit={REPORT_REASON_LENGTH} {...form.field('reason')} />
    </FormScreen>
  );
}
