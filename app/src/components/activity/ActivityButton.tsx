import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnreadLabel } from '@/queries/activity';
import { CountBadge } from '@/components/common/CountBadge';
import { IconButton } from '@/components/common/IconButton';

export function ActivityButton(): ReactElement {
  const navigation = useNavigation();
  const unread = useUnreadLabel();
  return (
    <View>
      <IconButton
        filled
        icon={Bell}
        label={unread ? `Activity, ${unread} new` : 'Activity'}
        color={unread ? 'gold' : 'text'}
        onPress={() => navigation.navigate('Activity')}
      />
      {unread ? <CountBadge count={unread} style={styles.badge} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { top: -2, right: -2 } });
