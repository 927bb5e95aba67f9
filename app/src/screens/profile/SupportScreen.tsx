import { LIMITS } from '@mens-social/core/limits';
import { newTicketSchema } from '@mens-social/core/support/schemas';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { FormError } from '@/components/common/FormError';
import { BackHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SectionHeading } from '@/components/common/SectionHeading';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { toast } from '@/components/common/toast';
import { useForm } from '@/hooks/useForm';
import { readErrorLog } from '@/platform/log';
import { sendTicket, useTickets } from '@/queries/tickets';
import {
  BLANK_MESSAGE,
  dropSupportDraft,
  keepSupportDraft,
  useSupportDraft,
  type SupportMessage,
} from '@/store/accounts/support-draft';
import { ErrorLogChoice } from './ErrorLogChoice';
import { TICKET_TYPES, TicketCard } from './TicketCard';

export function SupportScreen(): ReactElement {
  const tickets = useTickets();
  const draft = useSupportDraft();
  const log = useQuery({ queryKey: ['error-log'], queryFn: readErrorLog, gcTime: 0, meta: { persist: false } }).data;
  const [attached, setAttached] = useState(false);
  const form = useForm({
    schema: newTicketSchema,
    initial: { ...BLANK_MESSAGE, ...draft },
    submit: async (message): Promise<void> => {
      await sendTicket({ ...message, log: attached && message.type === 'problem' ? log : undefined });
      await dropSupportDraft();
      form.reset(BLANK_MESSAGE);
      setAttached(false);
      toast('Sent. Thank you.');
    },
  });

  function change(patch: Partial<SupportMessage>): void {
    const { id, type, text } = keepSupportDraft({ ...form.values, ...patch });
    form.set('id', id);
    form.set('type', type);
    form.set('text', text);
  }

  return (
    <Screen header={<BackHeader title="Support" />}>
      <OfflineBanner />
      <Segmented label="Type" options={TICKET_TYPES} value={form.values.type} onChange={(type) => change({ type })} />
      <Field
        label="Message"
        hint={form.values.type === 'problem' ? 'What happened, and what did you expect?' : 'What would make it better?'}
        multiline
        editable={!form.busy}
        limit={LIMITS.ticketMax}
        {...form.field('text')}
        onChangeText={(text) => change({ text })}
      />
      {form.values.type === 'problem' && <ErrorLogChoice log={log ?? ''} attached={attached} onChange={setAttached} />}
      <FormError message={form.error} />
      <Button label="Send" busy={form.busy} onPress={form.submit} />

      <SectionHeading title="Your messages" />
      <QueryView
        query={tickets}
        isEmpty={(list) => list.length === 0}
        empty={
          <Text variant="small" color="secondary">
            What you send is listed here, with our answer.
          </Text>
        }
      >
        {(list) => list.map((ticket) => <TicketCard key={ticket.id} ticket={ticket} />)}
      </QueryView>
      {tickets.hasNextPage && (
        <Button
          variant="text"
          label="Show older"
          busy={tickets.isFetchingNextPage}
          onPress={() => void tickets.fetchNextPage()}
        />
      )}
    </Screen>
  );
}
