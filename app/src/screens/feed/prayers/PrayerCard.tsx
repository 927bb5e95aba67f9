import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { daysBetween } from '@mens-social/core/days';
import { countOf, inline } from '@mens-social/core/text';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { LinkedText } from '@/components/common/LinkedText';
import type { MenuAction } from '@/components/common/menu';
import { CardFoot } from '@/components/feed/CardFoot';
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
  const answered = prayer?.state === 'answered';
  const title = `${mine ? 'Your' : `${inline(author.displayName)}’s`} request`;
  const actions = (): MenuAction[] =>
    mine ? prayerActions(request, finished) : safetyActions({ type: 'checkin', id }, author);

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
        <CardFoot
          menuLabel="Request options"
          menuTitle={title}
          actions={actions}
          leading={mine && !finished && <MarkAnswered request={request} />}
        >
          <SharpenButton {...sharpening} toggle={answered ? undefined : sharpening.toggle} />
          <CommentsButton count={request.commentCount} onPress={threadOpener(id)} />
        </CardFoot>
      </Card>
    </OpensThread>
  );
});

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.md, marginBottom: 12 },
  words: { gap: space.xs, overflow: 'hidden' },
});
