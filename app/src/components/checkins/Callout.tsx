import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckInPhoto } from '@/store/checkins/writes';
import { colors, radius, space } from '@/theme';
import { Button } from '@/components/common/Button';
import type { Icon } from '@/components/common/icon';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { CheckInImage } from './CheckInImage';

export interface CalloutAction {
  label: string;
  onPress: () => void;
}

interface Props {
  icon: Icon;
  title: string;
  message?: string;
  /** The note and photo that the message is about. */
  quote?: { note?: string | null; photo?: CheckInPhoto | null };
  actions?: CalloutAction[];
  discard?: CalloutAction;
}

/** Something that he should know about one of his check-ins, and what he can do about it. */
export function Callout({ icon: Glyph, title, message, quote, actions = [], discard }: Props): ReactElement {
  return (
    <View style={styles.callout}>
      <View role="status" aria-live="polite" style={discard && styles.besideDiscard}>
        <View style={styles.title}>
          <Glyph size={16} color={colors.gold} />
          <Text variant="smallStrong" color="gold" style={styles.words}>
            {title}
          </Text>
        </View>
        {message ? (
          <Text variant="small" color="secondary">
            {message}
          </Text>
        ) : null}
      </View>
      {quote?.note || quote?.photo ? (
        <View style={styles.quote}>
          {quote.photo && (
            <View style={styles.thumbnail}>
              <CheckInImage photo={quote.photo} label="Its photo" />
            </View>
          )}
          <Text variant="small" selectable style={styles.words}>
            {quote.note?.replace(/\s+/g, ' ')}
          </Text>
        </View>
      ) : null}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} compact variant="outlined" style={styles.action} {...action} />
          ))}
        </View>
      )}
      {discard && <IconButton removesRow icon={Trash2} {...discard} style={styles.discard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: space.sm, padding: 12, borderRadius: radius.md, backgroundColor: colors.feature },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  besideDiscard: { paddingRight: space.xl },
  discard: { position: 'absolute', top: 0, right: 2 },
  quote: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  thumbnail: { width: 56, height: 56, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colors.fill },
  words: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12 },
});
