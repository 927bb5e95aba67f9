import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { changeTextSize, useTextSize } from '@/store/text-size';
import { IconButton } from './IconButton';
import { useMenu } from './menu';
import { Row } from './Rows';

const TITLE = 'Text size';

const SIZES = [
  { size: 1, label: 'Standard' },
  { size: 1.15, label: 'Large' },
  { size: 1.3, label: 'Larger' },
  { size: 1.5, label: 'Largest' },
];

function useTextSizeMenu(): { current?: string; open: () => void } {
  const chosen = useTextSize();
  const showMenu = useMenu();
  const options = SIZES.map(({ size, label }) => ({
    label,
    icon: size === chosen ? Check : ALargeSmall,
    value: () => changeTextSize(size),
  }));
  return {
    current: SIZES.find(({ size }) => size === chosen)?.label,
    open: () => showMenu({ title: TITLE, options }),
  };
}

export function TextSizeRow(): ReactElement {
  const { current, open } = useTextSizeMenu();
  return <Row icon={ALargeSmall} label={TITLE} value={current} onPress={open} />;
}

/** The "Aa" button for a header. */
export function TextSizeButton(): ReactElement {
  return <IconButton icon={ALargeSmall} label={TITLE} onPress={useTextSizeMenu().open} />;
}
