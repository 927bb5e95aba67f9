import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNarrow } from '@/hooks/useNarrow';
import { sizes, space } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ReactNode;
}

/** A title of more characters than this, usually a name that a member chose, is set a size smaller. */
const LONG_TITLE = 20;

export function TabHeader({ title, overline, action }: Props & { overline?: string }): ReactElement {
  return (
    <View style={[styles.row, styles.tab]}>
      <View style={styles.titles}>
        {overline ? <Text variant="overline">{overline}</Text> : null}
        <Text variant="display" role="heading">
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

export function BackHeader({ title, subtitle, action }: Props & { subtitle?: string }): ReactElement {
  const navigation = useNavigation();
  const narrow = useNarrow();
  const crowded = title.length > LONG_TITLE || (narrow && Boolean(action));
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label="Back" color="text" style={styles.back} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <Text variant={crowded ? 'heading' : 'title'} role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="gold" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tab: { alignItems: 'flex-end', paddingTop: space.sm },
  titles: { flex: 1 },
  back: { marginLeft: -12 },
});
