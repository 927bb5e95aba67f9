import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from './Button';

interface Props<Item> {
  items: readonly Item[];
  first: number;
  /** Shown however far down it stands. */
  isKept?: (item: Item) => boolean;
  children: (shown: Item[]) => ReactNode;
}

const STEP = 50;

/** The start of a list that can be long, so that what follows it on the screen stays within reach. */
export function Rationed<Item>({ items, first, isKept, children }: Props<Item>): ReactElement {
  const [count, setCount] = useState(first);
  const shown = items.filter((item, index) => index < count || isKept?.(item));
  return (
    <>
      {children(shown)}
      {shown.length < items.length && (
        <Button
          variant="text"
          label={items.length > count + STEP ? `Show ${STEP} more` : `Show all ${items.length}`}
          onPress={() => setCount(count + STEP)}
        />
      )}
    </>
  );
}
