import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { checkInDrafts } from '@/store/checkins/drafts';
import { moveDraftHere } from '@/store/checkins/sheet';
import { toastError } from '@/components/common/toast';
import { Callout } from './Callout';
import { KeptDraft } from './KeptDraft';
import { useSheet } from './sheet-context';

/** What he began before this sheet opened, and whether his check-in has changed since. */
export function SheetDrafts(): ReactElement {
  const { scope, draft, otherDrafts, overtaken, edits } = useSheet().form;
  const [keptBefore] = useState(checkInDrafts.all);
  return (
    <>
      {overtaken && (
        <Callout
          icon={CircleAlert}
          title="This check-in has changed"
          message="It was edited after you began. Saving puts your changes in its place."
          quote={edits}
        />
      )}
      {draft && keptBefore.has(draft.key) && <KeptDraft draft={draft} />}
      {otherDrafts.map((other) => (
        <KeptDraft
          key={other.key}
          quoted
          draft={other}
          action={{ label: 'Use it here', onPress: () => void moveDraftHere(scope, other).catch(toastError) }}
        />
      ))}
    </>
  );
}
