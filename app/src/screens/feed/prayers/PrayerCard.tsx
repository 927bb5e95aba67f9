import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { daysBetween } from '@mens-social/core/days';
import { countOf, inline } from '@mens-social/core/text';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { LinkedText } from '@/components/common/LinkedText';
import { useMenu } from '@/components/common/menu';
import { CommentsButton } from '@/components/feed/CountButton';
import { MarkAnswered } from '@/components/feed/MarkAnswered';
import { OpensThread, threadOpener } from '@/components/feed/OpensThread';
import { prayerActions } from '@/components/feed/prayer-menu';
import { SharpenButton, useSharpening } from '@/components/feed/SharpenButton';
import { Signature } from '@/components/feed/Signature';
import { daysAgo } from '@/components/groups/days-ago';
import { safetyActions } from '@/components/moderation/safety-actions';
import { useMe } from '@/store/accounts/account';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

const afterDays = (days: number): string => (days > 0 ? `after ${countOf(days, 'day')}` : 'the same day');

/** A request on the prayer list. Nothing in it is folded or cut, so that it can be read aloud. */
export const PrayerCard = memo(function PrayerCard(props: { request: CheckIn; finished: boolean }): ReactElement {
  const { request, finished } = props;
  const { id, author, note, prayer } = request;
  const today = useToday();
  const mine = request.userId === useMe().id;
  const sharpening = useSharpening(request, finished);
  const showMenu = useMenu();
  const answered = prayer?.state === 'answered';
  const title = `${mine ? 'Your' : `${inline(author.displayName)}’s`} request`;
  const openMenu = (): void =>
    showMenu({
      title,
      options: mine ? prayerActions(request, finished) : safetyActions({ type: 'checkin', id }, author),
    });

  return (
    <OpensThread onPress={threadOpener(id)}>
      <Card feature={answered} role="article" aria-label={title} style={styles.card}>
        <Signature
          author={author}
          when={answered ? afterDays(daysBetween(request.date, prayer.date)) : daysAgo(request.createdAt, today)}
        />
        <View style={styles.words}>
          <LinkedText
            text={note ?? 'Asked for prayer.'}
            variant={prayer?.answer ? 'small' : 'body'}
            color={prayer?.answer || !note ? 'secondary' : 'text'}
          />
          {prayer?.answer ? <LinkedText text={prayer.answer} /> : null}
        </View>
        {mine && !finished && <MarkAnswered request={request} />}
        <View style={styles.actions}>
          <SharpenButton {...sharpening} toggle={answered ? undefined : sharpening.toggle} />
          <CommentsButton count={request.commentCount} onPress={threadOpener(id)} />
          <IconButton icon={Ellipsis} label="Request options" color="muted" style={styles.more} onPress={openMenu} />
        </View>
      </Card>
    </OpensThread>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.md, marginBottom: 12 },
  words: { gap: space.xs, overflow: 'hidden' },
  actions: { flexDirection: 'row', alignItems: 'center', margin: -space.sm, marginBottom: -10 },
  more: { marginLeft: 'auto' },
});
