import type { Invitation } from '@mens-social/core/groups/schemas';
import { lengthOf } from '@mens-social/core/groups/wording';
import { inline } from '@mens-social/core/text';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { onSocket } from '@/api/socket';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dialog } from '@/components/common/dialog';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { acceptInvitation, declineInvitation, invitationsQuery, refreshInvitations } from '@/queries/invitations';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';
import { OfferedHabits } from './OfferedHabits';

/** His invitations to go again. They are fetched only while the screen is in front. */
export function useInvitations(): Invitation[] {
  // An invitation has no event of its own. Its item in Activity comes and goes with it, which sends `sync`.
  useEffect(() => onSocket('sync', refreshInvitations), []);
  return useQuery({ ...invitationsQuery, enabled: useIsFocused() }).data ?? [];
}

async function askToDecline({ groupId, name }: Invitation): Promise<void> {
  const agreed = await dialog.confirm({
    title: `Decline ${inline(name)}?`,
    message: 'Nobody is told. To join later, you will need the group’s code.',
    action: 'Decline',
  });
  if (agreed) await declineInvitation(groupId);
}

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const navigation = useNavigation();
  const { groupId, name, description, habits } = invitation;
  const joining = useMutation({
    mutationFn: () => acceptInvitation(groupId),
    onSuccess: () => navigation.isFocused() && navigation.navigate('GroupFeed', { groupId }),
    onError: toastError,
  });
  const declining = useMutation({ mutationFn: askToDecline, onError: toastError });
  return (
    <Card feature style={styles.card}>
      <View>
        <Text variant="overline">Going again</Text>
        <Text variant="heading" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text variant="small" color="secondary">
          {lengthOf(invitation, useToday())}
        </Text>
      </View>
      {description ? <Text color="secondary">{description}</Text> : null}
      <OfferedHabits habits={habits} />
      <View style={styles.answers}>
        <Button
          compact
          variant="text"
          label="Decline"
          aria-label={`Decline ${name}`}
          busy={declining.isPending}
          style={styles.answer}
          onPress={() => declining.mutate(invitation)}
        />
        <Button
          compact
          label="Join"
          aria-label={`Join ${name}`}
          busy={joining.isPending}
          style={styles.answer}
          onPress={() => joining.mutate()}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: space.md },
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
});
