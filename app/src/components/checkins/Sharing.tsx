import Check from 'lucide-react-native/icons/check';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip } from '@/components/common/Chip';
import { SwitchRow } from '@/components/common/Rows';
import { useSheet } from './sheet-context';
import { SheetSection } from './SheetSection';
import { writingInWords } from './wording';

/** The request for prayer, and the choice of who sees it, his note and his photo. */
export function Sharing(): ReactElement {
  const { scope, fields, plan, change } = useSheet().form;
  const { groups } = scope;
  const { askPrayer, prayWith, shareWith } = fields;
  const hasChoice = groups.length > 1 || plan.audience.length === 0;

  function ask(asked: boolean): Promise<void> {
    if (asked) return change({ askPrayer: true, prayWith: groups.length === 1 ? groups.map(({ id }) => id) : [] });
    // Words that he meant for the groups he picked reach no others just because he no longer asks for prayer.
    const picked = Object.fromEntries(groups.map(({ id }) => [id, prayWith.includes(id)]));
    return change({ askPrayer: false, prayWith: [], ...(hasChoice && prayWith.length > 0 && { shareWith: picked }) });
  }
  const choose = (id: string, chosen: boolean): Promise<void> =>
    change(
      askPrayer
        ? { prayWith: chosen ? [...prayWith, id] : prayWith.filter((other) => other !== id) }
        : { shareWith: { ...shareWith, [id]: chosen } },
    );

  return (
    <>
      <SwitchRow icon={HandHeart} label="Ask for prayer" value={askPrayer} onChange={(asked) => void ask(asked)} />
      {plan.shares && hasChoice && (
        <SheetSection chips title={askPrayer ? 'Whom will you ask?' : `Who sees your ${writingInWords(fields)}`}>
          {groups.map((group) => {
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
