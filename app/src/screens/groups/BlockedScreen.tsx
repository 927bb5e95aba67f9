import type { Person } from '@mens-social/core/checkins/schemas';
import { useMutation, useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { BackHeader } from '@/components/common/Header';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { QueryView } from '@/components/common/QueryView';
import { Row, RowGroup } from '@/components/common/Rows';
import { Screen } from '@/components/common/Screen';
import { EmptyState } from '@/components/common/States';
import { toastError } from '@/components/common/toast';
import { unblock } from '@/components/moderation/safety-actions';
import { blockedQuery } from '@/queries/blocks';

export function BlockedScreen(): ReactElement {
  const empty = (
    <EmptyState
      icon={Ban}
      title="Nobody is blocked"
      message="To block a man, open the menu on his check-in or comment, or tap him in a group’s members."
    />
  );
  return (
    <Screen header={<BackHeader title="Blocked" />}>
      <OfflineBanner />
      <QueryView query={useQuery(blockedQuery)} isEmpty={(people) => people.length === 0} empty={empty}>
        {(people) => (
          <RowGroup>
            {people.map((person) => (
              <BlockedRow key={person.id} person={person} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Screen>
  );
}

function BlockedRow({ person }: { person: Person }): ReactElement {
  const unblocking = useMutation({ mutationFn: unblock, onError: toastError });
  const { displayName, photoKey } = person;
  return (
    <View style={styles.row}>
      <View style={styles.who}>
        <Row label={displayName} leading={<Avatar id={person.id} name={displayName} photoKey={photoKey} />} />
      </View>
      <Button
        removesRow
        variant="text"
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        busy={unblocking.isPending}
        onPress={() => unblocking.mutate(person)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button drops below a name that needs the whole width.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  who: { flexGrow: 1, maxWidth: '100%', flexBasis: 200 },
});
