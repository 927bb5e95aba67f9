import type { Person } from '@mens-social/core/checkins/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Rationed } from '@/components/common/Rationed';
import { Text } from '@/components/common/Text';
import { useMe } from '@/store/accounts/account';
import { colors, radius, space } from '@/theme';

const SHOWN_AT_FIRST = 8;

export function Sharpeners({ title, people }: { title: string; people: Person[] }): ReactElement | null {
  const me = useMe();
  if (people.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text variant="overline">{title}</Text>
      <Rationed items={people} first={SHOWN_AT_FIRST}>
        {(shown) => (
          <View role="list" aria-label={title} style={styles.people}>
            {shown.map(({ id, displayName, photoKey }) => (
              <View key={id} role="listitem" style={styles.person}>
                <Avatar id={id} name={displayName} photoKey={photoKey} size={26} />
                <Text variant="small" numberOfLines={1} style={styles.name}>
                  {id === me.id ? 'You' : displayName}
                </Text>
              </View>
            ))}
          </View>
        )}
      </Rationed>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, paddingTop: space.xs },
  people: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  person: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: space.xs,
    paddingRight: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.violetTint,
  },
  name: { flexShrink: 1 },
});
