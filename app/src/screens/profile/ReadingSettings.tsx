import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/common/Rows';
import { TextSizeRow } from '@/components/common/TextSize';
import { useTranslations } from '@/store/reading/translations';

export function ReadingSettings(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <RowGroup title="Reading">
      <Row
        icon={BookOpen}
        label="Translation"
        value={useTranslations().current}
        onPress={() => navigate('Translation')}
      />
      <TextSizeRow />
      <Row icon={Bookmark} label="Kept verses" onPress={() => navigate('KeptVerses')} />
    </RowGroup>
  );
}
