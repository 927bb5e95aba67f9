import { prayerAnswerSchema } from '@mens-social/core/checkins/prayer';
import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { LIMITS } from '@mens-social/core/limits';
import { inline } from '@mens-social/core/text';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Card } from '@/components/common/Card';
import { Field } from '@/components/common/Field';
import { FormScreen } from '@/components/common/FormScreen';
import { BackHeader } from '@/components/common/Header';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useClosingForm } from '@/components/common/useClosingForm';
import { useGroups } from '@/queries/group-reads';
import { groupsSeeingAnswer, setPrayer } from '@/queries/prayers';
import { useThread } from '@/queries/thread';
import type { ScreenProps } from '@/routes/types';
import { useToday } from '@/sync/clock';

const answerFormSchema = z.object({ answer: prayerAnswerSchema });

export function PrayerAnswerScreen({ route }: ScreenProps<'PrayerAnswer'>): ReactElement {
  const { query, post } = useThread(route.params.checkInId);
  // If the check-in is deleted under the form, the form stays, and with it what he typed.
  const [lastSeen, setLastSeen] = useState<CheckIn>();
  if (post?.stored && post.stored !== lastSeen) setLastSeen(post.stored);
  if (lastSeen) return <AnswerForm request={lastSeen} />;
  return (
    <Screen header={<BackHeader title="Answered" />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function AnswerForm({ request }: { request: CheckIn }): ReactElement {
  const groups = groupsSeeingAnswer(request, useGroups().data ?? [], useToday());
  const audience = groups?.map(({ name }) => inline(name)).join(' and ') || 'every group that you sent this request to';
  const isEdit = request.prayer?.state === 'answered';
  const form = useClosingForm(isEdit ? 'Answer saved' : 'Marked answered', {
    schema: answerFormSchema,
    initial: { answer: request.prayer?.answer ?? '' },
    submit: ({ answer }) => setPrayer(request.id, { state: 'answered', answer }),
  });

  return (
    <FormScreen title="Answered" action={isEdit ? 'Save' : 'Mark answered'} form={form}>
      {request.note ? (
        <Card>
          <Text variant="overline">You asked</Text>
          <Text>{request.note}</Text>
        </Card>
      ) : null}
      <Field label="What happened? (optional)" multiline limit={LIMITS.prayerAnswer} {...form.field('answer')} />
      <Text variant="small" color="secondary">
        Your answer will show in {audience}.{!isEdit && ' The men who prayed or commented are told.'}
      </Text>
    </FormScreen>
  );
}
