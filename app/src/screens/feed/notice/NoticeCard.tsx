import type { Notice } from '@mens-social/core/groups/notice';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { LinkedText } from '@/components/common/LinkedText';
import { Signature } from '@/components/feed/Signature';
import { daysAgo } from '@/components/groups/days-ago';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

export function NoticeCard({ notice }: { notice: Notice }): ReactElement {
  return (
    <Card feature role="article" aria-label="Pinned notice" style={styles.card}>
      <Signature author={notice.author} when={daysAgo(notice.createdAt, useToday())} />
      <LinkedText selectable text={notice.text} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 12, padding: space.md, overflow: 'hidden' } });
