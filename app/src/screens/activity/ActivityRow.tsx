import type { ActivityKind } from '@mens-social/core/activity/kinds';
import type { ActivityItem } from '@mens-social/core/activity/schemas';
import { format } from 'date-fns/format';
import Flame from 'lucide-react-native/icons/flame';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import type { Icon } from '@/components/common/icon';
import { JoinedCard, type Joins } from '@/components/common/JoinedCard';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, fonts, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { openPlace } from './places';

/** A day's rows join into one card. */
export interface ActivityLine extends Joins {
  item: ActivityItem;
}

const FACE = 40;
const SMALL_FACE = 28;

/** Requests for prayer and men's words, which stand out by a gold badge on the man's face. */
const BADGES: Record<string, Icon | undefined> = {
  prayer: HandHeart,
  prayer_answered: HandHeart,
  notice: Megaphone,
  comment: MessageCircle,
  reply: MessageCircle,
} satisfies Partial<Record<ActivityKind, Icon>>;

/** For items that no man caused. */
const GLYPHS: Record<string, Icon> = {
  result: Trophy,
  milestone: Flame,
  join_approved: UsersRound,
  made_admin: ShieldCheck,
  suggestion_answered: Lightbulb,
  notice_removed: Megaphone,
  support_answer: LifeBuoy,
} satisfies Partial<Record<ActivityKind, Icon>>;

function Face({ item: { actor, kind }, size }: { item: ActivityItem; size: number }): ReactElement {
  const Badge = BADGES[kind];
  const Glyph = GLYPHS[kind] ?? Info;
  return (
    <View style={[styles.face, !actor && styles.disc]}>
      {actor ? (
        <Avatar id={actor.id} name={actor.displayName} photoKey={actor.photoKey} size={size} />
      ) : (
        <Glyph size={sizes.iconSmall} color={colors.gold} />
      )}
      {Badge && (
        <View style={styles.badge}>
          <Badge size={12} color={colors.onGold} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

export const ActivityRow = memo(function ActivityRow({ item, first, last }: ActivityLine): ReactElement {
  const { kind, read, title, titleParts, body, groupName, createdAt } = item;
  const time = format(createdAt, 'H:mm');
  const whereAndWhen = groupName && !title.includes(groupName) ? `${groupName} · ${time}` : time;
  const quiet = kind === 'sharpen';
  const aboutPrayer = BADGES[kind] === HandHeart;
  const quotesMan = Boolean(item.actor && body);
  return (
    <JoinedCard first={first} last={last} style={aboutPrayer && styles.prayer}>
      <Touchable
        aria-label={[!read && 'New', title, body, whereAndWhen].filter(Boolean).join(', ')}
        pressScale={0.985}
        onPress={() => openPlace(item)}
        style={[styles.row, quiet && styles.quiet]}
      >
        <Face item={item} size={quiet ? SMALL_FACE : FACE} />
        <View style={styles.words}>
          <Text variant={aboutPrayer ? 'body' : 'small'} color={quiet || quotesMan ? 'secondary' : 'text'}>
            {titleParts.map((part, at) => (
              <NativeText key={at} style={at % 2 === 1 && !quiet && styles.name}>
                {part}
              </NativeText>
            ))}
          </Text>
          {body ? (
            <Text
              variant={quotesMan ? 'body' : 'small'}
              color={quotesMan ? 'text' : 'secondary'}
              numberOfLines={quotesMan ? 3 : undefined}
            >
              {body.replace(/\s+/g, ' ')}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
            {whereAndWhen}
          </Text>
        </View>
        <View style={[styles.dot, !read && styles.lit]} />
      </Touchable>
    </JoinedCard>
  );
});

const styles = StyleSheet.create({
  prayer: { backgroundColor: colors.feature },
  row: { flexDirection: 'row', paddingVertical: 12 },
  quiet: { paddingVertical: space.sm },
  words: { flex: 1, gap: 1, marginLeft: 12, marginRight: space.sm },
  name: { fontFamily: fonts.semibold, color: colors.text },
  face: { width: FACE, height: FACE, alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radius.pill, backgroundColor: colors.goldTint },
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.gold,
  },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radius.pill },
  lit: { backgroundColor: colors.gold },
});
