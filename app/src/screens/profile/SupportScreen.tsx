import { LIMITS } from '@mens-social/core/limits';
import { newTicketSchema, type TicketType } from '@mens-social/core/support/schemas';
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
import { useDiscardGuard } from '@/components/common/useDiscardGuard';
import { useForm } from '@/hooks/useForm';
import { readErrorLog } from '@/platform/log';
import { useSendTicket, useTickets } from '@/queries/tickets';
import { ErrorLogChoice } from './ErrorLogChoice';
import { TICKET_TYPES, TicketCard } from './TicketCard';

export function SupportScreen(): ReactElement {
  const tickets = useTickets();
  const send = useSendTicket();
  const log = useQuery({ queryKey: ['error-log'], queryFn: readErrorLog, gcTime: 0, meta: { persist: false } }).data;
  const [attached, setAttached] = useState(false);
  const form = useForm({
    schema: newTicketSchema,
    initial: { type: 'problem' as TicketType, text: '' },
    submit: async (message) => {
      await send({ ...message, log: attached && message.type === 'problem' ? log : undefined });
      setAttached(false);
      toast('Sent. Thank you.');
    },
    clearOnSuccess: true,
  });
  useDiscardGuard(form.values.text.trim() !== '');

  return (
    <Screen header={<BackHeader title="Support" />}>
      <OfflineBanner />
      <Segmented
        label="Type"
        options={TICKET_TYPES}
        value={form.values.type}
        onChange={(type) => form.set('type', type)}
      />
      <Field
        label="Message"
        hint={form.values.type === 'problem' ? 'What happened, and what did you expect?' : 'What would make it better?'}
        multiline
        editable={!form.busy}
        limit={LIMITS.ticketMax}
        {...form.field('text')}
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
