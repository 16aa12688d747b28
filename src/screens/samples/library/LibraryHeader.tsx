import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Dropdown } from '../../../components/Dropdown';
import { Notice } from '../../../components/Notice';
import type { Option } from '../../../components/Option';
import { SearchField } from '../../../components/SearchField';
import { useAppDispatch } from '../../../hooks/useStore';
import type {
  SampleFilter,
  SampleOrder,
  SampleQuery,
} from '../../../music/samples/sampleList';
import { refreshPadUsage } from '../../../state/samples/library';
import { SPACE } from '../../../theme';
import type { Slot } from '../../../types/ids';
import { useFirstRunActions } from '../../navigation/useFirstRunActions';
import type { SampleLibrary } from './useSampleLibrary';
import type { SampleSelection } from './useSampleSelection';

interface Props {
  library: SampleLibrary;
  query: SampleQuery;
  /** The sounds that match `query`. */
  slots: readonly Slot[];
  selection: SampleSelection;
  onQueryChange: (query: SampleQuery) => void;
  children: ReactNode;
}

const ORDER_OPTIONS: readonly Option<SampleOrder>[] = [
  { value: 'slot', label: 'By slot' },
  { value: 'name', label: 'By name' },
  { value: 'length', label: 'Longest' },
  { value: 'size', label: 'Largest' },
];

function getSelectAction(
  slots: readonly Slot[],
  { slots: selectedSlots, setSlots }: SampleSelection,
): Action {
  if (!selectedSlots) {
    return { label: 'Select', onPress: () => setSlots([]) };
  }
  return slots.every(slot => selectedSlots.includes(slot))
    ? { label: 'Select None', onPress: () => setSlots([]) }
    : { label: 'Select All', onPress: () => setSlots(slots) };
}

export function LibraryHeader({
  library,
  query,
  slots,
  selection,
  onQueryChange,
  children,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { connect } = useFirstRunActions();
  const { entries, failure, isConnected, hasAllProjects } = library;

  function toggleFilter(filter: SampleFilter): void {
    const isOn = query.filter !== filter;
    onQueryChange({ ...query, filter: isOn ? filter : 'all' });
    if (isOn && filter === 'unused') {
      dispatch(refreshPadUsage());
    }
  }

  return (
    <View style={styles.header}>
      {children}
      {failure && (
        <Notice
          tone="bad"
          title="The sounds could not be read"
          message={failure.message}
          actions={[{ label: 'Retry', onPress: library.retryListing }]}
        />
      )}
      {entries.length > 0 && !isConnected && (
        <Notice
          title="Connect a device"
          message="These are its sounds as Padloft last saw them."
          actions={[connect]}
        />
      )}
      {entries.length > 0 && (
        <>
          <View style={styles.row}>
            <SearchField
              label="Search sounds"
              value={query.text}
              onChange={text => onQueryChange({ ...query, text })}
              style={styles.search}
            />
            <Dropdown
              label="Sort"
              options={ORDER_OPTIONS}
              value={query.order}
              onChange={order => onQueryChange({ ...query, order })}
            />
          </View>
          <View style={styles.row}>
            <Chip
              label="Unused"
              role="checkbox"
              selected={query.filter === 'unused'}
              onPress={() => toggleFilter('unused')}
            />
            <Chip
              label="Duplicates"
              role="checkbox"
              selected={query.filter === 'duplicates'}
              onPress={() => toggleFilter('duplicates')}
            />
            {isConnected && (
              <Button
                variant="link"
                {...getSelectAction(slots, selection)}
                style={styles.select}
              />
            )}
          </View>
        </>
      )}
      {query.filter === 'unused' && !hasAllProjects && (
        <Notice
          tone="warning"
          message="Padloft has not read all nine projects, so a pad may still use some of these."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.s, paddingBottom: SPACE.s },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.s,
  },
  search: { flex: 1 },
  // A link's negative margin would make the list scroll sideways when the link gets the focus.
  select: { marginLeft: 'auto', marginRight: 0, paddingHorizontal: 0 },
});
