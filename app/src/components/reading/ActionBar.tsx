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
  /** Sets the caption beside the icon, and not under it. */
  inline?: boolean;
  onPress: () => void;
}

export function Action({ icon: Glyph, caption, label, active, inline, onPress }: ActionProps): ReactElement {
  const ink = active ? 'gold' : 'secondary';
  return (
    <Touchable
      aria-label={label ?? caption}
      pressScale={0.92}
      removesRow={active}
      onPress={onPress}
      style={[styles.action, inline && styles.inline]}
    >
      <Glyph size={20} color={colors[ink]} fill={active ? colors.gold : 'none'} />
      <Text variant={inline ? 'small' : 'caption'} color={ink} maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </Touchable>
  );
}

interface VerseProps extends Pick<ActionProps, 'inline'> {
  excerpt: Excerpt;
  /** Given for a day's verse. */
  date?: Day;
}

export function KeepAction({ excerpt, date, inline }: VerseProps): ReactElement {
  const { kept, toggle } = useKeeping({ ...excerpt, date });
  const [caption, label] = kept ? ['Kept', 'Kept. Remove from your verses'] : ['Keep', 'Keep this verse'];
  return <Action icon={Bookmark} caption={caption} label={label} active={kept} inline={inline} onPress={toggle} />;
}

export function ShareAction({ excerpt, date, inline }: VerseProps): ReactElement {
  const { navigate } = useNavigation();
  const { reference, text, translation } = excerpt;
  const share = (): void => navigate('ShareVerse', { reference, date, shown: { reference, text, translation } });
  return <Action icon={Share} caption="Share" label="Share this verse" inline={inline} onPress={share} />;
}

export function VerseActions({ excerpt, date }: VerseProps): ReactElement {
  const { navigate } = useNavigation();
  return (
    <>
      <KeepAction excerpt={excerpt} date={date} />
      <Action
        icon={BookOpen}
        caption="Chapter"
        label="Read the whole chapter"
        onPress={() => navigate('Chapter', { reference: excerpt.reference })}
      />
      <ShareAction excerpt={excerpt} date={date} />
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
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: 6, paddingTop: 0 },
});
