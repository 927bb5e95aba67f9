import type { Entry } from '@mens-social/core/notes/entries';
import { onThisDay } from '@mens-social/core/notes/recall';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useToday } from '@/sync/clock';
import { space } from '@/theme';

export function OnThisDayCard({ entries }: { entries: readonly Entry[] }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const memory = useMemo(() => onThisDay(entries, today), [entries, today]);
  if (!memory) return null;
  const { entry, age } = memory;
  return (
    <Card feature onPress={() => navigation.navigate('NoteEditor', { noteId: entry.id })} style={styles.card}>
      <View style={styles.top}>
        <Text variant="overline" color="gold">
          On this day
        </Text>
        <Text variant="caption" color="secondary">
          {age}
        </Text>
      </View>
      <Text variant="flourish" color="text" numberOfLines={4}>
        {entry.text}
      </Text>
      {entry.verse?.reference ? (
        <Text variant="smallStrong" color="gold">
          {entry.verse.reference}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
