import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Skeleton } from '@/components/common/Skeleton';
import { ErrorState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useNarrow } from '@/hooks/useNarrow';
import type { ShownVerse } from '@/hooks/useScripture';
import { colors, LABEL_GROWTH, sizes, space } from '@/theme';
import { Action, ActionBar, VerseActions } from './ActionBar';
import { Arrive } from '@/components/common/Arrive';
import { isShortVerse, ScriptureText } from './ScriptureText';
import { useListening } from './useListening';
import { citation, spokenReference } from './wording';

function VerseFoot({ verse }: { verse: DailyVerse }): ReactElement {
  const { navigate } = useNavigation();
  const { date, reference, text, reflection } = verse;
  const { listening, toggle } = useListening([spokenReference(reference), text, reflection]);
  return (
    <View>
      <Touchable
        aria-label={`${citation(verse)}. Change translation`}
        onPress={() => navigate('Translation', { date, reference })}
        style={styles.citation}
      >
        <Text variant="smallStrong" color="gold" maxFontSizeMultiplier={LABEL_GROWTH} style={styles.shrinking}>
          {citation(verse)}
        </Text>
        <ChevronDown size={16} color={colors.gold} />
      </Touchable>
      <ActionBar>
        <Action
          icon={listening ? Square : Volume2}
          caption={listening ? 'Stop' : 'Listen'}
          active={listening}
          onPress={toggle}
        />
        <VerseActions excerpt={verse} date={date} />
      </ActionBar>
    </View>
  );
}

interface Props {
  shown: ShownVerse;
  overline: string;
  /** Just poured, so the cards arrive one after another. */
  fresh?: boolean;
}

/** A day's verse and its reflection. */
export function VerseCards({ shown: { verse, error, retry }, overline, fresh = false }: Props): ReactElement {
  const narrow = useNarrow();
  if (!verse) return error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton height={220} />;
  const { text, reflection } = verse;
  return (
    <>
      <Arrive play={fresh}>
        <Card feature style={[styles.verse, narrow && styles.snug]}>
          <Text variant="overline">{overline}</Text>
          <View style={[styles.quotation, isShortVerse(text) && styles.ruled]}>
            <ScriptureText selectable>{text}</ScriptureText>
          </View>
          <VerseFoot verse={verse} />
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
  verse: { padding: space.gutter, paddingBottom: space.xs },
  quotation: { marginTop: space.sm },
  ruled: { borderLeftWidth: 3, borderLeftColor: colors.gold, paddingLeft: 14 },
  citation: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
  },
  shrinking: { flexShrink: 1 },
  reflection: { gap: space.sm, padding: space.gutter },
  prose: { lineHeight: 24 },
  snug: { paddingHorizontal: space.md },
});
