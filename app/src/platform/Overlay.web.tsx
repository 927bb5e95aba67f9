import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './Overlay';

/** In a browser `Modal` keeps the focus inside, gives it back afterwards, and answers Escape. */
export function Overlay({ label, onDismiss, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
