import { groupStatus } from '@mens-social/core/groups/challenge';
import type { InvitePreview } from '@mens-social/core/groups/schemas';
import { admissionOf, INVITATION_WORDS, lengthOf } from '@mens-social/core/groups/wording';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '@/api/errors';
import { useInvitePreview } from '@/queries/invites';
import { useToday } from '@/sync/clock';
import { colors, sizes, space } from '@/theme';
import { Card } from '@/components/common/Card';
import { SkeletonList } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { OfferedHabits } from './OfferedHabits';

interface Offer {
  /** Why the code lets nobody in. */
  obstacle?: string;
  finished: boolean;
  needsApproval: boolean;
}

const NOT_FOUND = 'Code not found. It may have been renewed, so ask your friend for a new link.';

/** What a code leads to. Without a preview, as when it is suspended, he can still try to join. */
export function useOffer(code: string): Offer {
  const { data, error } = useInvitePreview(code);
  const today = useToday();
  const finished = data?.status === 'finished' || (data?.policy === 'open' && groupStatus(data, today) === 'finished');
  const notFound = error instanceof ApiError && error.status === 404;
  const obstacle = notFound ? NOT_FOUND : finished ? INVITATION_WORDS.closed : undefined;
  return { obstacle, finished, needsApproval: data?.policy === 'approval' };
}

/** The group behind an invite code, as far as a stranger may see it. */
export function Invitation({ code }: { code: string }): ReactElement {
  const { data: group, isPending } = useInvitePreview(code);
  const { obstacle, finished } = useOffer(code);
  const today = useToday();
  if (isPending) return <SkeletonList rows={2} height={140} />;
  const name = group?.name ?? 'A group';
  return (
    <View style={styles.invitation}>
      <View style={styles.titles}>
        <Text variant="overline" color="text" align="center">
          {finished ? INVITATION_WORDS.finished : INVITATION_WORDS.invited}
        </Text>
        <Text variant={name.length > 24 ? 'title' : 'display'} role="heading" align="center">
          {name}
        </Text>
        {group?.policy === 'open' && (
          <Text variant="flourish" color="text" align="center">
            {lengthOf(group, today)}
          </Text>
        )}
      </View>
      <Card feature style={styles.card}>
        {group && !obstacle ? (
          <Particulars group={group} />
        ) : (
          <Text color="secondary" align="center">
            {obstacle ?? `The group can’t be shown just now, but you can still join with its code, ${code}.`}
          </Text>
        )}
      </Card>
    </View>
  );
}

function Particulars({ group }: { group: InvitePreview }): ReactElement {
  const open = group.policy === 'open';
  return (
    <>
      {open && group.description ? (
        <Text color="secondary" style={styles.part}>
          {group.description}
        </Text>
      ) : null}
      {open && (
        <View style={styles.part}>
          <OfferedHabits habits={group.habits} />
        </View>
      )}
      <View style={styles.line}>
        <Users size={sizes.iconSmall} color={colors.secondary} />
        <Text variant="small" color="secondary" style={styles.words}>
          {admissionOf(group)}
        </Text>
      </View>
    </>
  );
}

export function WhatTheySee(): ReactElement {
  return (
    <Text variant="small" color="secondary" align="center">
      {INVITATION_WORDS.privacy}
    </Text>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: space.lg },
  titles: { gap: space.xs, paddingTop: space.md },
  card: { gap: space.md, padding: space.gutter },
  part: { gap: space.sm, paddingBottom: space.md, borderBottomWidth: 1, borderColor: colors.hairline },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
