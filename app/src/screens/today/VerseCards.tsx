import type { DailyVerse } from '@mens-social/core/reading';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Skeleton } from '../../components/Skeleton';
import { ErrorState } from '../../components/States';
import { Text } from '../../components/Text';
import { toast, toastError } from '../../components/toast';
import { useNarrow } from '../../hooks/useNarrow';
import type { ShownVerse } from '../../hooks/useReading';
import { shareText } from '../../platform/share';
import { colors, LABEL_GROWTH, space } from '../../theme';
import { Arrive } from './Arrive';
import { citation, verseToShare } from './wording';

/** A passage longer than this many characters is set a size smaller. */
const LONG_PASSAGE = 90;

async function share(verse: DailyVerse): Promise<void> {
  if ((await shareText(verseToShare(verse))) === 'copied') toast('Verse copied');
}

interface Props {
  shown: ShownVerse;
  overline: string;
  /** Just poured, so the cards arrive one after another. */
  fresh?: boolean;
}

/** A day's verse and its reflection. */
export function VerseCards({ shown: { verse, error, retry }, overline, fresh = false }: Props): ReactElement {
  const navigation = useNavigation();
  const sharing = useMutation({ mutationFn: share, onError: toastError });
  const narrow = useNarrow();
  if (!verse) return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton height={220} />;
  const { reference, text, reflection } = verse;
  return (
    <>
      <Arrive play={fresh}>
        <Card feature style={[styles.verse, narrow && styles.snug]}>
          <Text variant="overline">{overline}</Text>
          <View style={styles.quotation}>
            <Text variant="scripture" selectable style={(narrow || text.length > LONG_PASSAGE) && styles.smaller}>
              {text}
            </Text>
          </View>
          <View style={styles.foot}>
            <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.citation}>
              {citation(verse)}
            </Text>
            <IconButton
              icon={BookOpen}
              label="Read the whole chapter"
              onPress={() => navigation.navigate('Chapter', { reference })}
            />
            <IconButton icon={Share} label="Share this verse" onPress={() => sharing.mutate(verse)} />
          </View>
        </Card>
      </Arrive>
      {reflection !== '' && (
        <Arrive play={fresh} order={1}>
          <Card style={[styles.reflection, narrow && styles.snug]}>
            <Text variant="overline">Reflection</Text>
            <Text variant="body" color="secondary" selectable style={styles.prose}>
              {reflection}
            </Text>
          </Card>
        </Arrive>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verse: { gap: space.sm, padding: space.gutter, paddingBottom: space.xs },
  quotation: { borderLeftWidth: 3, borderLeftColor: colors.gold, paddingLeft: 14 },
  smaller: { fontSize: 19, lineHeight: 28 },
  foot: { flexDirection: 'row', alignItems: 'center', marginTop: -space.xs, marginRight: -12 },
  citation: { flex: 1, paddingVertical: space.sm },
  reflection: { gap: space.sm, padding: space.gutter },
  prose: { lineHeight: 24 },
  snug: { paddingHorizontal: space.md },
});
