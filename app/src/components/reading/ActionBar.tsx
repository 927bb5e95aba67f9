import type { Day } from '@mens-social/core/days';
import type { Excerpt } from '@mens-social/core/scripture/schemas';
import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Icon } from '@/components/common/icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radius, sizes, space } from '@/theme';
import { useKeeping } from './useKeeping';

interface ActionProps {
  icon: Icon;
  caption: string;
  /** What a screen reader says, where the caption alone is too little. */
  label?: string;
  active?: boolean;
  onPress: () => void;
}

export function Action({ icon: Glyph, caption, label, active, onPress }: ActionProps): ReactElement {
  const ink = active ? 'gold' : 'secondary';
  return (
    <Touchable
      aria-label={label ?? caption}
      pressScale={0.92}
      removesRow={active}
      onPress={onPress}
      style={styles.action}
    >
      <Glyph size={20} color={colors[ink]} fill={active ? colors.gold : 'none'} />
      <Text variant="caption" color={ink} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

export function KeepAction({ excerpt }: { excerpt: Excerpt }): ReactElement {
  const { kept, toggle } = useKeeping(excerpt);
  const [caption, label] = kept ? ['Kept', 'Kept. Remove from your verses'] : ['Keep', 'Keep this verse'];
  return <Action icon={Bookmark} caption={caption} label={label} active={kept} onPress={toggle} />;
}

/** `date` is given for a day's verse. */
export function VerseActions({ excerpt, date }: { excerpt: Excerpt; date?: Day }): ReactElement {
  const { navigate } = useNavigation();
  const { reference } = excerpt;
  return (
    <>
      <KeepAction excerpt={excerpt} />
      <Action
        icon={BookOpen}
        caption="Chapter"
        label="Read the whole chapter"
        onPress={() => navigate('Chapter', { reference })}
      />
      <Action
        icon={Share}
        caption="Share"
        label="Share this verse"
        onPress={() => navigate('ShareVerse', date ? { date, reference } : { reference })}
      />
    </>
  );
}

/** What he can do with a verse, along the foot of its card. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.hairline },
  action: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: space.xs,
    borderRadius: radius.md,
  },
});
