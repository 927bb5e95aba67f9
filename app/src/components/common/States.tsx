import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Coffee from 'lucide-react-native/icons/coffee';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ApiError, describeError } from '@/api/errors';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, radius, space } from '@/theme';
import { Button } from './Button';
import type { Icon } from './icon';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  /** It is all that the screen holds, so on a tall phone it stands nearer the middle. */
  alone?: boolean;
}

const SHORT_PHONE = 640;

export function EmptyState({ icon: Glyph, title, message, action, alone }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const fontScale = useTextScale();
  const spare = Math.max(0, height - SHORT_PHONE * fontScale);
  return (
    <View style={[styles.state, alone && { marginTop: spare / 2 }]}>
      <View style={styles.halo}>
        <Glyph size={30} color={colors.gold} strokeWidth={1.6} />
      </View>
      <Text variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="secondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button variant="outlined" {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactElement {
  if (error instanceof ApiError && error.code === 'not_found') {
    const message = 'It was deleted, or is no longer shared with you.';
    return <EmptyState icon={Signpost} title={error.message.replace(/\.$/, '')} message={message} />;
  }
  return (
    <EmptyState
      icon={CloudAlert}
      title="That didn’t load"
      message={describeError(error)}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

/** Fills the window when the app cannot show its screens. */
export function Standstill(props: Omit<Props, 'icon'>): ReactElement {
  return (
    <View role="alert" style={styles.window}>
      <EmptyState icon={Coffee} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'center' },
  state: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.xl },
  halo: {
    marginBottom: space.sm,
    padding: space.gutter,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.goldEdge,
    backgroundColor: colors.feature,
  },
  action: { marginTop: space.md },
});
