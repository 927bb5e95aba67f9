import { contained } from '@mens-social/core/text';
import { splitAtLinks, type TextPart } from '@mens-social/core/text-links';
import type { ComponentProps, ReactElement } from 'react';
import { Linking, StyleSheet, Text as NativeText } from 'react-native';
import { pressOnEnter } from '@/platform/controls';
import { navigationRef } from '@/routes/ref';
import { colors } from '@/theme';
import { Text } from './Text';
import { toast } from './toast';

interface Props extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
}

function open({ url, reference }: TextPart): void {
  if (reference) navigationRef.navigate('Chapter', { reference });
  if (url) Linking.openURL(url).catch(() => toast('That address could not be opened.', { tone: 'error' }));
}

/** Text that a member wrote for others, in which web addresses and Bible references can be tapped. */
export function LinkedText({ text, ...rest }: Props): ReactElement {
  return (
    <Text {...rest}>
      {splitAtLinks(contained(text)).map((part, at) => {
        if (!part.url && !part.reference) return part.text;
        const press = (): void => open(part);
        return (
          <NativeText key={at} role="link" onPress={press} {...pressOnEnter(press)} style={styles.link}>
            {part.text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { color: colors.gold, textDecorationLine: 'underline' } });
