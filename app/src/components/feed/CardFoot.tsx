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
  /** A wide button that stands first. Where room is short, the rest go under it. */
  leading?: ReactNode;
  children: ReactNode;
}

/** The buttons at the foot of a card, and its menu. */
export function CardFoot({ menuLabel, menuTitle, actions, leading, children }: Props): ReactElement {
  const showMenu = useMenu();
  return (
    <View style={styles.foot}>
      {leading}
      <View style={styles.buttons}>
        {children}
        <IconButton
          icon={Ellipsis}
          label={menuLabel}
          color="muted"
          onPress={() => showMenu({ title: menuTitle, options: actions() })}
          style={styles.menu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', margin: -space.sm, marginBottom: -10 },
  buttons: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  menu: { marginLeft: 'auto' },
});
