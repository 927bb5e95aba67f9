import type { Group } from '@mens-social/core/groups/schemas';
import { useMutation } from '@tanstack/react-query';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useMe } from '@/store/accounts/account';
import { leaveGroup } from '@/queries/group-actions';
import { LABEL_GROWTH, space } from '@/theme';
import { StatusLine } from './GroupRow';

/** A group that he has asked to join. */
export function PendingRow({ group }: { group: Group }): ReactElement {
  const myId = useMe().id;
  const cancel = useMutation({
    mutationFn: () => leaveGroup(group.id, myId),
    onSuccess: () => toast('Request cancelled'),
    onError: toastError,
  });
  return (
    <Card style={styles.card}>
      <View style={styles.words}>
        <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
          {group.name}
        </Text>
        <StatusLine icon={Hourglass} color="secondary" text="Waiting for approval" />
      </View>
      <Button
        removesRow
        variant="text"
        label="Cancel"
        aria-label={`Cancel your request to ${group.name}`}
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderStyle: 'dashed' },
  words: { flex: 1 },
});
