import { useNavigation } from '@react-navigation/native';
import { toast, toastError } from '@/components/common/toast';
import { setKept, useKeptVerse, type Kept } from '@/store/reading/kept-verses';

export function useKeeping(excerpt: Kept): { kept: boolean; toggle: () => void } {
  const navigation = useNavigation();
  const kept = useKeptVerse(excerpt.reference);
  const announce = (): void =>
    kept
      ? toast('No longer kept', {
          action: { label: 'Undo', onPress: () => void setKept(kept, true).catch(toastError) },
        })
      : toast('Verse kept', {
          action: {
            label: 'Learn it',
            onPress: () => navigation.navigate('ByHeart', { reference: excerpt.reference }),
          },
        });
  return { kept: Boolean(kept), toggle: () => void setKept(excerpt, !kept).then(announce, toastError) };
}
