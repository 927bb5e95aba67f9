import { daysBetween } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import type { Recap as Figures } from '@mens-social/core/groups/recap';
import type { Standing } from '@mens-social/core/groups/ranking';
import { countOf } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { PhotoGrid } from '@/components/checkins/PhotoGrid';
import { WinnerCard } from '@/components/groups/WinnerCard';
import { lengthOf, placeAmong } from '@/components/groups/wording';
import { QueryView } from '@/components/common/QueryView';
import { Row, RowGroup } from '@/components/common/Rows';
import { SkeletonList } from '@/components/common/Skeleton';
import { StatStrip } from '@/components/common/StatStrip';
import { Text } from '@/components/common/Text';
import { toastError } from '@/components/common/toast';
import { useRecap } from '@/queries/board';
import { joinRematch } from '@/queries/group-actions';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

/** What a finished challenge opens on. */
export function Recap({ group, standings }: { group: Group; standings: Standing[] | undefined }): ReactElement {
  const navigation = useNavigation();
  const query = useRecap(group.id);
  const rematch = query.data?.rematch;
  const params = { groupId: group.id };
  return (
    <>
      {rematch && <GoingAgain groupId={group.id} rematch={rematch} />}
      <WinnerCard group={group} standings={standings} />
      <QueryView query={query} skeleton={<SkeletonList rows={2} height={110} />}>
        {(figures) => figures.totals.checkIns > 0 && <Totals group={group} figures={figures} />}
      </QueryView>
      {group.role === 'admin' && !rematch && (
        <Button icon={RotateCw} label="Go again" onPress={() => navigation.navigate('GoAgain', params)} />
      )}
      <RowGroup>
        <Row
          icon={Trophy}
          label="Ranking"
          value={placeAmong(standings, useMe().id)}
          onPress={() => navigation.navigate('Ranking', params)}
        />
      </RowGroup>
    </>
  );
}

function Totals({ group, figures: { totals, photos, own } }: { group: Group; figures: Figures }): ReactElement {
  const habits = totals.habits.slice(0, 2).map(({ name, count }) => ({ label: name, value: count }));
  const length = daysBetween(group.startDate, group.endDate ?? group.startDate) + 1;
  return (
    <>
      <StatStrip title="Together" stats={[{ label: 'Check-ins', value: totals.checkIns }, ...habits]}>
        {photos.length > 0 && <PhotoGrid photos={photos.slice(0, photos.length < 8 ? 4 : 8)} columns={4} />}
      </StatStrip>
      <StatStrip
        title={`Your ${countOf(length, 'day')}`}
        stats={[
          { label: 'Days in', value: own.days },
          { label: 'Longest run', value: own.longestRun },
          { label: 'Sharpens given', value: own.sharpensGiven },
        ]}
      />
    </>
  );
}

function GoingAgain({ groupId, rematch }: { groupId: string; rematch: NonNullable<Figures['rematch']> }): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate('GroupFeed', { groupId: rematch.groupId });
  const joining = useMutation({ mutationFn: () => joinRematch(groupId), onError: toastError });
  return (
    <Card feature style={styles.again}>
      <Text variant="overline" role="heading" aria-level={2} align="center">
        Going again
      </Text>
      <Text variant="heading" align="center">
        {lengthOf(rematch, useToday())}
      </Text>
      {rematch.joined ? (
        <Button compact variant="outlined" label="Open the new challenge" onPress={open} />
      ) : (
        <Button label="Join" busy={joining.isPending} onPress={() => joining.mutate(undefined, { onSuccess: open })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  again: { gap: space.sm, padding: space.md },
});
