import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import { RestartNotice } from '../../../components/RestartNotice';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { UnfinishedRestoreNotice } from '../../../components/UnfinishedRestoreNotice';
import { SPACE } from '../../../theme';
import { KeepFolderRow } from '../create/KeepFolderRow';
import { useLibraryNavigation } from '../useLibraryNavigation';
import { ImportProblems } from './ImportProblems';
import type { LibraryItem } from './LibraryItem';
import { useLibraryItems } from './useLibraryItems';

const ALL_CATEGORIES = 'All';

interface Props {
  /** Undefined when no detail is shown beside the list. */
  selectedId?: string;
}

function LibraryRow({
  item,
  selectedId,
}: Props & { item: LibraryItem }): ReactElement {
  const { openDetail } = useLibraryNavigation();
  const { title, detail, icon, status, target } = item;
  const isSelectable = selectedId !== undefined;
  return (
    <Row
      title={title}
      detail={status ? `${detail}\n${status.text}` : detail}
      detailTone={status?.tone}
      icon={icon}
      iconTone={status?.tone}
      trailing={isSelectable ? null : undefined}
      selected={isSelectable ? target.id === selectedId : undefined}
      onPress={() => openDetail(target)}
    />
  );
}

export function LibraryList({ selectedId }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [chosenCategory, setChosenCategory] = useState(ALL_CATEGORIES);
  const matches = useLibraryItems(useDeferredValue(query.trim()));
  const categories = [...new Set(matches.map(item => item.category))].sort();
  const category = categories.includes(chosenCategory)
    ? chosenCategory
    : ALL_CATEGORIES;
  const items = matches.filter(
    item => category === ALL_CATEGORIES || item.category === category,
  );

  return (
    <View style={styles.container}>
      <SearchField
        label="Search backups and sounds"
        value={query}
        onChange={setQuery}
      />
      <FlashList
        {...LIST_PROPS}
        data={items}
        keyExtractor={item => item.target.id}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={items.length}>
            <LibraryRow item={item} selectedId={selectedId} />
          </ListCell>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <RestartNotice />
            <UnfinishedRestoreNotice offersConnect />
            <ImportProblems />
            {categories.length > 1 && (
              <View style={styles.chips}>
                {[ALL_CATEGORIES, ...categories].map(label => (
                  <Chip
                    key={label}
                    label={label}
                    selected={label === category}
                    onPress={() => setChosenCategory(label)}
                  />
                ))}
              </View>
            )}
          </View>
        }
        ListFooterComponent={
          query === '' ? <KeepFolderRow style={styles.footer} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="Nothing found"
            message="No name, note or sound matches. Try fewer words."
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: SPACE.s },
  header: { gap: SPACE.s, paddingBottom: SPACE.s },
  footer: { marginTop: SPACE.m },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
});
