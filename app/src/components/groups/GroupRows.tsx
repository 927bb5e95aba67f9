import { prayerList } from '@mens-social/core/checkins/prayer';
import { challengePhase } from '@mens-social/core/groups/challenge';
import type { Group } from '@mens-social/core/groups/schemas';
import { portionTitle } from '@mens-social/core/scripture/portion';
import { countOf, inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import BellDot from 'lucide-react-native/icons/bell-dot';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import type { Icon } from '@/components/common/icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useUnreadNotice } from '@/queries/activity';
import { noticeDrafts } from '@/store/groups/notice-drafts';
import { useToday } from '@/sync/clock';
import { colors, LABEL_GROWTH, sizes, space } from '@/theme';
import { daysAgo } from './days-ago';
import { awaitedOf } from './wording';

interface Props {
  group: Group;
  /** In the feed the rows are a card of their own. On Today they stand in the group's card, and show only what is new. */
  on: 'feed' | 'today';
}

interface GroupRow {
  key: string;
  icon: Icon;
  label: string;
  detail?: string;
  /** What a screen reader says before the label, in place of the icon. */
  kind?: string;
  onPress: () => void;
  onEdit?: () => void;
}

function useRows({ group, on }: Props): GroupRow[] {
  const navigation = useNavigation();
  const today = useToday();
  const unread = useUnreadNotice(group.id);
  const draft = noticeDrafts.useDraft(group.id) && 'Draft, not yet pinned';
  const { id: groupId, notice } = group;
  const inFeed = on === 'feed';
  const rows: GroupRow[] = [];

  const leads = inFeed && group.role === 'admin' && challengePhase(group, today) !== 'finished';
  const write = (): void => navigation.navigate('NoticeForm', { groupId });
  if (notice && (inFeed || unread))
    rows.push({
      key: 'notice',
      icon: Megaphone,
      kind: 'Notice',
      label: notice.text.replace(/\s+/g, ' '),
      detail: inFeed
        ? (draft ?? `${inline(notice.author.displayName)} · ${daysAgo(notice.createdAt, today)}`)
        : undefined,
      onPress: () => navigation.navigate('Notice', { groupId }),
      onEdit: leads ? write : undefined,
    });
  else if (leads) rows.push({ key: 'notice', icon: Megaphone, label: 'Pin a notice', detail: draft, onPress: write });

  const reading = group.readings?.find(({ date }) => date === today);
  if (reading)
    rows.push({
      key: 'reading',
      icon: BookOpen,
      kind: 'Today’s passage',
      label: portionTitle(reading.passages),
      onPress: () => navigation.navigate('Portion', { groupId, date: today }),
    });

  const prayers = prayerList(group.prayers, today);
  const open = prayers.filter(({ prayer }) => prayer?.state === 'open').length;
  if (open > 0 || (inFeed && prayers.length > 0))
    rows.push({
      key: 'prayers',
      icon: HandHeart,
      label: open > 0 ? `${open} to pray for` : countOf(prayers.length, 'answered prayer'),
      onPress: () => navigation.navigate('Prayers', { groupId }),
    });

  const awaited = leads && awaitedOf(group);
  if (awaited)
    rows.push({
      key: 'awaited',
      icon: BellDot,
      label: `${awaited} to answer`,
      onPress: () => navigation.navigate('GroupSettings', { groupId }),
    });
  return rows;
}

/** A group's notice, today's passage and prayer list, and in the feed what awaits an admin. It may draw nothing. */
export function GroupRows(props: Props): ReactElement | null {
  const inFeed = props.on === 'feed';
  const rows = useRows(props).map(({ key, icon: Glyph, label, detail, kind, onPress, onEdit }, index) => (
    <View key={key} style={[styles.row, (index > 0 || !inFeed) && styles.ruled]}>
      <Touchable
        aria-label={[kind, label, detail].filter(Boolean).join(', ')}
        pressScale={0.985}
        onPress={onPress}
        style={styles.link}
      >
        <Glyph size={20} color={colors.gold} />
        <View style={styles.words}>
          <Text numberOfLines={inFeed ? 3 : 2} maxFontSizeMultiplier={LABEL_GROWTH} style={styles.label}>
            {label}
          </Text>
          {detail && (
            <Text variant="small" color="secondary" numberOfLines={1} maxFontSizeMultiplier={LABEL_GROWTH}>
              {detail}
            </Text>
          )}
        </View>
        {!onEdit && <ChevronRight size={sizes.iconSmall} color={colors.muted} />}
      </Touchable>
      {onEdit && <IconButton icon={PenLine} label="Edit notice" onPress={onEdit} style={styles.edit} />}
    </View>
  ));
  if (rows.length === 0) return null;
  return inFeed ? (
    <Card feature style={styles.card}>
      {rows}
    </Card>
  ) : (
    <View>{rows}</View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  link: { flex: 1, minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  words: { flex: 1 },
  label: { lineHeight: 22 },
  edit: { marginRight: -12 },
});
