import type { Entry } from '@mens-social/core/notes-entries';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FileDown from 'lucide-react-native/icons/file-down';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchField } from '../../components/SearchField';
import { toastError } from '../../components/toast';
import { space } from '../../theme';
import { exportNotebook } from './actions';
import { DraftCards } from './DraftCards';
import { FilterChips } from './FilterChips';
import { OnThisDayCard } from './OnThisDayCard';
import type { NotebookFilter } from './useNotebookFilter';
import { entryCount } from '../../components/note/wording';

interface Props {
  entries: readonly Entry[];
  filter: NotebookFilter;
}

/** Everything above the first month. It scrolls away with the list. */
export function NotebookTop({ entries, filter }: Props): ReactElement {
  const navigation = useNavigation();
  const exporting = useMutation({ mutationFn: exportNotebook, onError: toastError });
  const written = entries.length > 0;
  const total = entryCount(entries.length);
  const tools = (
    <View style={styles.tools}>
      <IconButton icon={Tags} label="Manage tags" onPress={() => navigation.navigate('Tags')} />
      <IconButton icon={FileDown} label="Export notebook" onPress={() => exporting.mutate(entries)} />
    </View>
  );
  return (
    <View style={styles.top}>
      <TabHeader
        title="Notebook"
        overline={!written ? 'For your eyes only' : filter.active ? `${filter.matches.length} of ${total}` : total}
        action={written ? tools : undefined}
      />
      <OfflineBanner />
      {written && <SearchField label="Search" value={filter.query} onChangeText={filter.search} />}
      <FilterChips filter={filter} />
      {!filter.active && <DraftCards />}
      {!filter.active && <OnThisDayCard entries={entries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm + space.xs, paddingTop: space.md },
  tools: { flexDirection: 'row' },
});
