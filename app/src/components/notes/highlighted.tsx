import { markMatches } from '@mens-social/core/notes/search';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '@/theme';

/** The text, with the words of a search marked. */
export function highlighted(text: string, words: readonly string[] = []): ReactNode {
  if (words.length === 0) return text;
  return markMatches(text, words).map((run, place) =>
    run.matched ? (
      <Text key={place} testID="match" style={styles.match}>
        {run.text}
      </Text>
    ) : (
      run.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.gold, color: colors.onGold, borderRadius: 3 },
});
