import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { admitTap } from '@/platform/double-tap';
import { Overlay } from '@/platform/Overlay';
import { colors, radius, shadows, sizes, space } from '@/theme';
import { Appear } from './Appear';
import { Button } from './Button';
import { useQuestions, type Question } from './dialog';
import { useLayer } from './layers';
import { Row, RowGroup } from './Rows';
import { Text } from './Text';

/** A title of more characters than this is set a size smaller, so that the choices stay in view. */
const LONG_TITLE = 36;

export function DialogHost(): ReactElement | null {
  const question = useQuestions((open) => open[0]);
  return question ? <Dialog key={question.title} {...question} /> : null;
}

function Dialog({ title, message, layout, options, dismissLabel, answer }: Question): ReactElement {
  const insets = useSafeAreaInsets();
  const dismiss = (): void => answer();
  useLayer(dismiss);
  const margins = { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md };

  return (
    <Overlay label={title} onDismiss={dismiss}>
      <View style={[styles.scrim, margins, layout === 'menu' && styles.low]}>
        {/* The focus starts on the panel, so that a held Enter key confirms nothing. */}
        <Appear tabIndex={-1} style={styles.panel}>
          <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Text variant={title.length > LONG_TITLE ? 'heading' : 'title'} role="heading">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            <View style={styles.choices}>
              {layout === 'menu' ? (
                <RowGroup>
                  {options.map(({ value, ...option }, index) => (
                    <Row key={index} {...option} trailing={false} onPress={() => answer(value)} />
                  ))}
                </RowGroup>
              ) : (
                options.map(({ value, label, danger }) => (
                  <Button
                    key={label}
                    label={label}
                    variant={danger ? 'danger' : 'primary'}
                    onPress={() => answer(value)}
                  />
                ))
              )}
              <Button label={dismissLabel} variant={options.length > 0 ? 'text' : 'outlined'} onPress={dismiss} />
            </View>
          </ScrollView>
        </Appear>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => admitTap(event) && dismiss()}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.scrim,
  },
  low: { justifyContent: 'flex-end' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: sizes.column - space.xl,
    flexShrink: 1,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  choices: { gap: space.sm, paddingTop: space.sm },
});
