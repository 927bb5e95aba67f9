import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { useMenu, type MenuAction } from '@/components/common/menu';
import { space } from '@/theme';

interface Props {
  menuLabel: string;
  menuTitle: string;
  actions: () => MenuAction[];
  children: ReactNode;
}

/** The buttons at the foot of a card, and its menu. */
export function CardFoot({ menuLabel, menuTitle, actions, children }: Props): ReactElement {
  const showMenu = useMenu();
  return (
    <View style={styles.foot}>
      <View style={styles.buttons}>{children}</View>
      <IconButton
        icon={Ellipsis}
        label={menuLabel}
        color="muted"
        onPress={() => showMenu({ title: menuTitle, options: actions() })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', margin: -space.sm, marginBottom: -10 },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
