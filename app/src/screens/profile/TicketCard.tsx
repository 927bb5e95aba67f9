import type { Ticket } from '@mens-social/core/support/schemas';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Text } from '@/components/common/Text';
import { colors, space } from '@/theme';

export const TICKET_TYPES = [
  { value: 'problem', label: 'Problem' },
  { value: 'suggestion', label: 'Suggestion' },
] as const;

export function TicketCard({ ticket }: { ticket: Ticket }): ReactElement {
  const type = TICKET_TYPES.find(({ value }) => value === ticket.type)?.label;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="caption" color="secondary" style={styles.when}>
          {type} · {format(ticket.createdAt, 'd MMM yyyy')}
          {ticket.hasLog ? ' · with error log' : ''}
        </Text>
        <Chip label={ticket.status} tone={ticket.status === 'answered' ? 'gold' : undefined} />
      </View>
      <Text selectable>{ticket.text}</Text>
      {ticket.answer ? (
        <View style={styles.answer}>
          <Text variant="overline">Our answer</Text>
          <Text selectable color="secondary">
            {ticket.answer}
          </Text>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  when: { flex: 1 },
  answer: { gap: space.xs, marginTop: space.xs, paddingLeft: 12, borderLeftWidth: 2, borderColor: colors.gold },
});
