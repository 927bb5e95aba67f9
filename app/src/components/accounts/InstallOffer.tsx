import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWayToInstall, type WayToInstall } from '@/platform/home-screen';
import { closeInstallOffer, useInstallOffer } from '@/store/accounts/install-offer';
import { space } from '@/theme';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { dialog } from '@/components/common/dialog';
import { Text } from '@/components/common/Text';

export function install(way: WayToInstall): Promise<unknown> {
  if ('ask' in way) return way.ask();
  const message = way.steps.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return dialog.tell({ title: 'Add to home screen', message });
}

/** Follows his first pour in a browser. `children` show in its place, so that he is asked one thing at a time. */
export function InstallOffer({ children }: { children: ReactNode }): ReactNode {
  const way = useWayToInstall();
  const due = useInstallOffer((offer) => offer.due);
  if (!due || !way) return children;

  return (
    <Card style={styles.card}>
      <Text variant="overline">Put it on your home screen</Text>
      <Text variant="small" color="secondary" style={styles.why}>
        Install the app, and tomorrow’s verse is one tap away, even with no connection.
      </Text>
      {'ask' in way ? (
        <Button
          label="Install"
          variant="outlined"
          icon={Smartphone}
          compact
          onPress={() => void way.ask().then(closeInstallOffer)}
        />
      ) : (
        way.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Text variant="smallStrong" color="gold" style={styles.number}>
              {index + 1}.
            </Text>
            <Text variant="small" style={styles.words}>
              {step}
            </Text>
          </View>
        ))
      )}
      <Button label={'ask' in way ? 'Not now' : 'Got it'} variant="text" compact onPress={closeInstallOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.gutter, paddingBottom: space.sm },
  why: { marginBottom: space.sm },
  step: { flexDirection: 'row', gap: space.sm },
  number: { fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
