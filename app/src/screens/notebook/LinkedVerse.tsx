import { isQuotable } from '@mens-social/core/notes/references';
import type { VerseLink } from '@mens-social/core/records/note';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import { useExcerpt } from '@/hooks/useScripture';
import { colors, LABEL_GROWTH, space } from '@/theme';
import { fullDate } from '@/components/notes/wording';

interface Props {
  link: VerseLink;
  onRemove: () => void;
}

/** A whole passage would push the field under the keyboard. The book opens the rest. */
const QUOTED_LINES = 3;

export function LinkedVerse({ link, onRemove }: Props): ReactElement {
  const navigation = useNavigation();
  const [date, reference] = [link.date ?? undefined, link.reference ?? undefined];
  const quoted = date !== undefined || isQuotable(reference ?? '');
  const { value: verse, error } = useExcerpt(quoted ? { reference, date } : {});
  return (
    <Card feature testID="linked-verse" style={styles.card}>
      <View style={styles.top}>
        <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.reference}>
          {reference ?? verse?.reference ?? (date && fullDate(date))}
        </Text>
        {date ? (
          <IconButton
            icon={BookOpen}
            label="Open the verse and reflection"
            onPress={() => navigation.navigate('ReadingDay', { date, reference })}
          />
        ) : (
          reference && (
            <IconButton
              icon={BookOpen}
              label="Read the whole chapter"
              onPress={() => navigation.navigate('Chapter', { reference })}
            />
          )
        )}
        <IconButton icon={X} label="Remove the verse" onPress={onRemove} />
      </View>
      <View style={styles.quote}>
        {verse ? (
          <Text variant="flourish" color="text" numberOfLines={QUOTED_LINES}>
            {verse.text}
          </Text>
        ) : error || !quoted ? (
          <Text variant="small" color="secondary">
            {quoted ? 'This verse is not on this phone yet. It stays linked.' : 'Tap the book to read it.'}
          </Text>
        ) : (
          <Skeleton height={48} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingTop: space.xs, paddingBottom: space.gutter, paddingLeft: space.gutter, gap: 0 },
  top: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  reference: { flex: 1 },
  quote: { borderLeftWidth: 2, borderLeftColor: colors.gold, paddingLeft: space.md, paddingRight: space.gutter },
});
