import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Row } from '@/components/common/Rows';
import { useReadingPlace } from '@/store/reading/place';

/** Opens the Bible where he stopped. It belongs in a `RowGroup`. */
export function ReadOnRow(): ReactElement {
  const { navigate } = useNavigation();
  const title = useReadingPlace((place) => place.title);
  return title ? (
    <Row icon={BookOpen} label={`Read on · ${title}`} onPress={() => navigate('Chapter', { reference: title })} />
  ) : (
    <Row icon={BookOpen} label="Open the Bible" onPress={() => navigate('ChapterPicker')} />
  );
}
