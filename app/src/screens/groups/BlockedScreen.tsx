import type { Person } from '@mens-social/core/checkins';
import { useMutation, useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { BackHeader } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { Row, RowGroup } from '../../components/Rows';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { toastError } from '../../components/toast';
import { unblock } from '../../components/safety-actions';
import { blockedQuery } from '../../queries/blocks';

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
