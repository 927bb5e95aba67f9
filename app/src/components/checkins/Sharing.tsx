import Check from 'lucide-react-native/icons/check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ownCheckIn } from '@/store/checkins/edits';
import { Chip } from '@/components/common/Chip';
import { SwitchRow } from '@/components/common/Rows';
import { useSheet } from './sheet-context';
import { SheetSection } from './SheetSection';
import { writingInWords } from './wording';

/** The request for prayer, and the choice of who sees it, his note and his photo. */
export function Sharing(): ReactElement {
  const { scope, fields, plan, change } = useSheet().form;
  const { askPrayer } = fields;
  const chosenIds = plan.audience.map(({ id }) => id);
  // A request can also go to a group in which he has already checked in.
  const choices = askPrayer
    ? scope.groups
    : scope.groups.filter((group) => !ownCheckIn(group.slot) || plan.audience.includes(group));
  const choose = (id: string, chosen: boolean): Promise<void> =>
    change({ audience: chosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id) });

  return (
    <>
      <SwitchRow
        icon={HandHeart}
        label="Ask for prayer"
        value={askPrayer}
        onChange={(asked) => void change({ askPrayer: asked })}
      />
      {plan.shares && scope.groups.length > 1 && (
        <SheetSection chips title={askPrayer ? 'Whom will you ask?' : `Who sees your ${writingInWords(fields)}`}>
          {choices.map((group) => {
            const chosen = plan.audience.includes(group);
            return (
              <Chip
                key={group.id}
                role="checkbox"
                label={group.name}
                icon={chosen ? Check : Plus}
                selected={chosen}
                onPress={() => void choose(group.id, !chosen)}
              />
            );
          })}
        </SheetSection>
      )}
    </>
  );
}
