import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { space } from '@/theme';
import { Button, type ButtonProps } from './Button';

/** A screen's create button. Pass it as the `floating` of a `Screen`. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'aria-label' | 'onPress'>): ReactElement {
  const bottom = useBottomClearance() + space.md;
  return <Button icon={Plus} {...props} style={{ position: 'absolute', right: space.gutter, bottom }} />;
}
