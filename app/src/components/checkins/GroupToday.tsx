import type { Day } from '@mens-social/core/days';
import type { Group } from '@mens-social/core/groups/schemas';
import { shortNames } from '@mens-social/core/accounts/short-names';
import { inline } from '@mens-social/core/text';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/store/accounts/account';
import type { CheckInSlot } from '@/store/checkins/edits';
import { colors, LABEL_GROWTH, radius, sizes, space } from '@/theme';
import { Avatar } from '@/components/common/Avatar';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';

const FACES = 3;

interface Props {
  group: Group;
  slot: CheckInSlot;
  /** A check-in of his, of any day, was turned away. */
  refused: boolean;
}

/** A list fetched on another day, or by an earlier release, says nothing of this one. */
export function happeningsOn({ today }: Group, date: Day): Group['today'] {
  return today?.date === date ? today : { date, count: 0, people: [], prayers: [] };
}

export function GroupToday({ group, slot: { date, stored, write }, refused }: Props): ReactElement {
  const navigation = useNavigation();
  const me = useMe();
  const { count, people, prayers } = happeningsOn(group, date);
  const onItsWay = !stored && write !== undefined && write.state !== 'refused';
  const others = people.filter(({ id }) => id !== me.id);
  const faces = (stored || onItsWay ? [me, ...others] : others).slice(0, FACES);
  const whoIsIn = `${count + Number(onItsWay)} of ${group.memberCount} in today`;
  const mine = refused ? 'Yours was not posted' : write?.state === 'stalled' ? 'Yours is waiting to send' : undefined;
  const short = shortNames([
    ...new Map([...people, ...prayers.map((it) => it.author)].map((it) => [it.id, it])).values(),
  ]);

  return (
    <>
      <Touchable
        aria-label={[group.name, whoIsIn, mine].filter(Boolean).join(', ')}
        pressScale={0.985}
        onPress={() => navigation.navigate('GroupFeed', { groupId: group.id })}
        style={styles.row}
      >
        <View style={styles.words}>
          <Text variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={LABEL_GROWTH}>
            {group.name}
          </Text>
          <Text variant="small" color="muted" maxFontSizeMultiplier={LABEL_GROWTH}>
            {whoIsIn}
          </Text>
          {mine && (
            <Text variant="small" color={refused ? 'error' : 'gold'} maxFontSizeMultiplier={LABEL_GROWTH}>
              {mine}
            </Text>
          )}
        </View>
        <View style={styles.faces}>
          {faces.map(({ id, displayName, photoKey }) => (
            <View key={id} style={styles.face}>
              <Avatar id={id} name={displayName} photoKey={photoKey} size={30} />
            </View>
          ))}
        </View>
        <ChevronRight size={sizes.iconSmall} color={colors.muted} />
      </Touchable>
      {prayers.map(({ checkInId, author }) => (
        <Touchable
          key={checkInId}
          pressScale={0.985}
          onPress={() => navigation.navigate('Thread', { checkInId })}
          style={styles.prayer}
        >
          <HandHeart size={sizes.iconSmall} color={colors.gold} />
          <Text variant="small" color="gold" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.words}>
            {author.id === me.id ? 'You' : inline(short(author.displayName))} asked for prayer
          </Text>
        </Touchable>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  words: { flex: 1 },
  faces: { flexDirection: 'row', paddingLeft: 6 },
  face: { marginLeft: -6, padding: 1, borderRadius: radius.pill, backgroundColor: colors.surface },
  prayer: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.sm },
});
