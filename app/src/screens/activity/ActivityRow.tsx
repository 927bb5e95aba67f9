import type { ActivityItem } from '@mens-social/core/activity/schemas';
import type { ActivityKind } from '@mens-social/core/activity/kinds';
import { format } from 'date-fns/format';
import Flame from 'lucide-react-native/icons/flame';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Trophy from 'lucide-react-native/icons/trophy';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import type { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, fonts, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { openPlace } from './places';

/** A day's rows join into one card, which its first row opens and its last closes. */
export interface ActivityLine {
  item: ActivityItem;
  first: boolean;
  last: boolean;
}

const FACE = 40;

/** For items that no man caused. */
const GLYPHS: Record<string, Icon> = {
  result: Trophy,
  milestone: Flame,
  join_approved: UsersRound,
  support_answer: LifeBuoy,
} satisfies Partial<Record<ActivityKind, Icon>>;

function Face({ item: { actor, kind } }: { item: ActivityItem }): ReactElement {
  if (actor) return <Avatar id={actor.id} name={actor.displayName} photoKey={actor.photoKey} size={FACE} />;
  const Glyph = GLYPHS[kind] ?? Info;
  return (
    <View style={styles.disc}>
      <Glyph size={sizes.iconSmall} color={colors.gold} />
    </View>
  );
}

export const ActivityRow = memo(function ActivityRow({ item, first, last }: ActivityLine): ReactElement {
  const { read, title, titleParts, body, groupName, createdAt } = item;
  const time = format(createdAt, 'H:mm');
  const whereAndWhen = groupName && !title.includes(groupName) ? `${groupName} · ${time}` : time;
  return (
    <View style={[styles.card, first && styles.top, last && styles.foot]}>
      <Touchable
        aria-label={[!read && 'New', title, body, whereAndWhen].filter(Boolean).join(', ')}
        pressScale={0.985}
        onPress={() => openPlace(item)}
        style={[styles.row, !first && styles.ruled]}
      >
        <Face item={item} />
        <View style={styles.words}>
          <Text variant="small">
            {titleParts.map((part, at) => (
              <NativeText key={at} style={at % 2 === 1 && styles.name}>
                {part}
              </NativeText>
            ))}
          </Text>
          {body ? (
            <Text variant="small" color="secondary" numberOfLines={item.actor ? 3 : undefined}>
              {body.replace(/\s+/g, ' ')}
            </Text>
          ) : null}
          <Text variant="caption" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
            {whereAndWhen}
          </Text>
        </View>
        <View style={[styles.dot, !read && styles.lit]} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.card,
  },
  top: {
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.edge,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  foot: {
    marginBottom: space.sm,
    paddingBottom: space.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  row: { flexDirection: 'row', paddingVertical: 12 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  words: { flex: 1, gap: 1, marginLeft: 12, marginRight: space.sm },
  name: { fontFamily: fonts.semibold },
  disc: {
    width: FACE,
    height: FACE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.goldTint,
  },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radius.pill },
  lit: { backgroundColor: colors.gold },
});
