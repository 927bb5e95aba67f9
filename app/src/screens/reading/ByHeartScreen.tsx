import { wordsAtStep, type LearnedWord } from '@mens-social/core/scripture/by-heart';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { BackHeader } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ErrorState } from '@/components/common/States';
import { Text } from '@/components/common/Text';
import { hideToast } from '@/components/common/toast';
import { Touchable } from '@/components/common/Touchable';
import { useKeptExcerpt } from '@/hooks/useScripture';
import type { ScreenProps } from '@/routes/types';
import { colors, radius, space } from '@/theme';
import { citation } from '@/components/reading/wording';

/** A hidden word keeps its room, so that nothing moves and its length is a cue. */
function Word({ before, word, after, hidden, peeking }: LearnedWord & { peeking: boolean }): ReactElement {
  const set = (text: string): ReactElement => (
    <Text variant="passage" style={styles.type}>
      {text}
    </Text>
  );
  return (
    <View style={styles.word}>
      {before !== '' && set(before)}
      <View testID={hidden ? 'hidden-word' : undefined}>
        <Text
          variant="passage"
          color={hidden ? 'gold' : 'text'}
          style={[styles.type, hidden && !peeking && styles.unseen]}
        >
          {word}
        </Text>
        {hidden && <View style={styles.blank} />}
      </View>
      {set(`${after}\u00a0`)}
    </View>
  );
}

function Learning({ excerpt }: { excerpt: Excerpt }): ReactElement {
  const [step, setStep] = useState(0);
  const [peeking, setPeeking] = useState(false);
  // The offer to learn it has been taken.
  useEffect(hideToast, []);
  const pieces = wordsAtStep(excerpt.text, step);
  const words = pieces.filter(({ word }) => word);
  const gone = words.filter(({ hidden }) => hidden).length;
  const done = gone === words.length;
  const goTo = (next: number): void => {
    setStep(next);
    setPeeking(false);
  };
  const spoken = pieces.map(({ word, after, hidden }) => (hidden && !peeking ? 'blank' : word) + after).join(' ');
  const advice = step ? 'Say it whole, then tap again.' : 'Read it aloud, then tap to hide some words.';
  const footer = (
    <>
      <Button repeats label={done ? 'Start again' : 'Hide more words'} onPress={() => goTo(done ? 0 : step + 1)} />
      <Button
        label={peeking ? 'Cover the words' : 'Check myself'}
        variant="outlined"
        compact
        disabled={!step}
        onPress={() => setPeeking(!peeking)}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title="Learn by heart" />} footer={footer}>
      <Touchable
        repeats
        testID="learned-verse"
        aria-label={spoken}
        accessibilityHint={done ? 'Shows the words' : 'Hides more of the words'}
        pressScale={0.99}
        onPress={() => (done ? setPeeking(!peeking) : goTo(step + 1))}
      >
        <Card feature style={styles.card}>
          <Text variant="overline">{citation(excerpt)}</Text>
          <View aria-hidden style={styles.words}>
            {pieces.map((piece, index) => (
              <Word key={index} {...piece} peeking={peeking} />
            ))}
          </View>
          <View style={styles.track}>
            <View style={[styles.fill, { width: `${(100 * gone) / words.length}%` }]} />
          </View>
          <Text variant="small" color="secondary" align="center">
            {done ? 'Now from memory. Tap to check yourself.' : advice}
          </Text>
        </Card>
      </Touchable>
    </Screen>
  );
}

export function ByHeartScreen({ route }: ScreenProps<'ByHeart'>): ReactElement {
  const { value: excerpt, error, retry } = useKeptExcerpt(route.params.reference);
  if (excerpt) return <Learning key={excerpt.text} excerpt={excerpt} />;
  return (
    <Screen header={<BackHeader title="Learn by heart" />}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <Skeleton height={220} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  word: { maxWidth: '100%', flexDirection: 'row' },
  type: { fontSize: 22, lineHeight: 36 },
  unseen: { opacity: 0 },
  blank: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 3,
    height: 1.5,
    backgroundColor: colors.gold,
    opacity: 0.7,
  },
  track: { height: 4, borderRadius: radius.pill, backgroundColor: colors.hairline, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.gold },
});
