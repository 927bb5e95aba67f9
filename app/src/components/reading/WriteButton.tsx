import type { DailyVerse } from '@mens-social/core/reading/schemas';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/common/Button';

export function WriteButton({ verse, ...look }: { verse: DailyVerse } & Partial<ButtonProps>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label="Write in notebook"
      icon={PenLine}
      {...look}
      onPress={() => navigation.navigate('NoteEditor', { verseDate: verse.date, verseReference: verse.reference })}
    />
  );
}
