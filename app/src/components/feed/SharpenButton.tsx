import type { CheckIn } from '@mens-social/core/checkins/schemas';
import { countOf } from '@mens-social/core/text';
import { useMutation } from '@tanstack/react-query';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Sword from 'lucide-react-native/icons/sword';
import { useState, type ReactElement } from 'react';
import { toastError } from '@/components/common/toast';
import { haptics } from '@/platform/haptics';
import { useMyself } from '@/queries/feed';
import { useSharpen, wishSharpen } from '@/queries/sharpens';
import { CountButton } from './CountButton';
import { Spark } from './Spark';

type Target = 'icon' | 'photo';

interface Sharpening {
  sharpened: boolean;
  count: number;
  /** On a request for prayer, a sharpen is called "Praying". */
  praying: boolean;
  /** Where he last tapped to sharpen. Each new `key` plays the spark again. */
  spark?: { on: Target; key: number };
  /** Absent on his own check-in and in a finished group. */
  toggle?: (on: Target) => void;
}

export function useSharpening(
  checkIn: Pick<CheckIn, 'id' | 'groupId' | 'userId' | 'askPrayer' | 'sharpened' | 'sharpenCount'>,
  finished: boolean,
): Sharpening {
  const me = useMyself();
  const { sharpened, sharpenCount } = useSharpen(checkIn);
  const [spark, setSpark] = useState<Sharpening['spark']>();
  const { mutate } = useMutation({
    mutationFn: (wish: boolean) => wishSharpen(checkIn, me, wish),
    onError: toastError,
  });

  const toggle = (on: Target): void => {
    if (!sharpened) {
      haptics.success();
      setSpark({ on, key: (spark?.key ?? 0) + 1 });
    } else if (on === 'photo') haptics.tap();
    mutate(!sharpened);
  };
  const allowed = checkIn.userId !== me.id && !finished;
  return { sharpened, count: sharpenCount, praying: checkIn.askPrayer, spark, toggle: allowed ? toggle : undefined };
}

export function SharpenButton({ sharpened, count, praying, spark, toggle }: Sharpening): ReactElement {
  const icon = praying ? HandHeart : Sword;
  if (!toggle)
    return <CountButton icon={icon} count={count} label={praying ? `${count} praying` : countOf(count, 'sharpen')} />;
  return (
    <CountButton
      icon={icon}
      word={praying ? 'Praying' : undefined}
      count={count}
      label={`${praying ? 'Praying' : 'Sharpen'}, ${count} so far`}
      lit={sharpened}
      onPress={() => toggle('icon')}
    >
      {spark?.on === 'icon' && <Spark key={spark.key} size={64} />}
    </CountButton>
  );
}
