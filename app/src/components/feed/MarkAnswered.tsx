import type { CheckIn } from '@mens-social/core/checkins/schemas';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { space } from '@/theme';
import { writeAnswer } from './prayer-menu';

/** For his own request, while it is open. */
export function MarkAnswered({ request }: { request: CheckIn }): ReactElement | null {
  if (request.prayer?.state !== 'open') return null;
  return (
    <Button
      compact
      variant="outlined"
      icon={Check}
      label="Mark answered"
      onPress={() => writeAnswer(request)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, margin: space.sm, marginRight: 2 } });
