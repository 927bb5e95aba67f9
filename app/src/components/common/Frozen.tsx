import { memo, type ReactNode } from 'react';

/** While `when` holds, its children stay as they last were, and are not drawn again with their parent. */
export const Frozen = memo(
  function Frozen({ children }: { when: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.when,
);
