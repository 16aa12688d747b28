import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { ListCell } from '../../../components/ListCell';
import { LIST_PROPS } from '../../../components/listProps';
import { useLayout } from '../../../hooks/useLayout';
import {
  buildSampleRows,
  formatSampleTitle,
  type SampleListRow,
  type SampleQuery,
} from '../../../music/samples/sampleList';
import { count } from '../../../text/quantities';
import type { Slot } from '../../../types/ids';
import { SamplesLayout, type Detail } from '../SamplesLayout';
import { EmptySlotsRow } from './EmptySlotsRow';
import { LibraryHeader } from './LibraryHeader';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { SampleDetail } from './SampleDetail';
import { SampleRow } from './SampleRow';
import { SampleUsage } from './SampleUsage';
import { useLibraryShortcuts } from './useLibraryShortcuts';
import { useSampleAudition } from './useSampleAudition';
import type { DeleteSlots } from './useSampleDeletion';
import type { SampleLibrary } from './useSampleLibrary';
import type { SampleSelection } from './useSampleSelection';

interface Props {
  library: SampleLibrary;
  selection: SampleSelection;
  toolbar: ReactElement;
  onDelete: DeleteSlots;
}

const INITIAL_QUERY: SampleQuery = { text: '', filter: 'all', order: 'slot' };

export function LibraryPane({
  library,
  selection,
  toolbar,
  onDelete,
}: Props): ReactElement {
  const { serial, entries, isConnected, hasAllProjects } = library;
  const { slots: selectedSlots, setSlots } = selection;
  const isPhone = useLayout().size === 'phone';
  const listRef = useRef<FlashListRef<SampleListRow>>(null);
  const [query, setQuery] = useState(INITIAL_QUERY);
  const [activeSlot, setActiveSlot] = useState<Slot | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const playSlot = useSampleAudition(library);
  const rows = useMemo(() => buildSampleRows(entries, query), [entries, query]);
  const slots = rows.filter(row => row.kind === 'sound').map(row => row.slot);

  const auditionSlot = useCallback(
    (slot: Slot) => {
      setActiveSlot(slot);
      playSlot(slot);
    },
    [playSlot],
  );
  const openDetail = useCallback((slot: Slot) => {
    setActiveSlot(slot);
    setIsSheetOpen(true);
  }, []);
  const toggleSlot = useCallback(
    (slot: Slot) =>
      setSlots(current =>
        current?.includes(slot)
          ? current.filter(other => other !== slot)
          : [...(current ?? []), slot],
      ),
    [setSlots],
  );

  useLibraryShortcuts({
    slots,
    activeSlot,
    selectSlots: newSlots => isConnected && setSlots(newSlots),
    auditionSlot(slot) {
      auditionSlot(slot);
      const index = rows.findIndex(row => row.slot === slot);
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.5,
        animated: false,
      });
    },
  });

  function renderRow(row: SampleListRow): ReactElement {
    if (row.kind === 'empty') {
      return <EmptySlotsRow range={row} />;
    }
    return (
      <SampleRow
        serial={serial}
        entry={row}
        isActive={!selectedSlots && row.slot === activeSlot}
        isChecked={selectedSlots?.includes(row.slot)}
        isUsageKnown={hasAllProjects}
        onPress={selectedSlots ? toggleSlot : openDetail}
        onPlay={auditionSlot}
      />
    );
  }

  const closeDetail = (): void => setIsSheetOpen(false);

  function buildSoundDetail(): Detail | undefined {
    const entry = entries.find(({ slot }) => slot === activeSlot);
    if (!entry || !serial || (isPhone && !isSheetOpen)) {
      return undefined;
    }
    return {
      title: formatSampleTitle(entry),
      content: (
        <SampleDetail
          key={`${serial}/${entry.slot}`}
          serial={serial}
          entry={entry}
          library={library}
          onDelete={onDelete}
          onClose={closeDetail}
        />
      ),
    };
  }

  function buildSelectionDetail(): Detail | undefined {
    const selectedEntries = entries.filter(({ slot }) =>
      selectedSlots?.includes(slot),
    );
    if (isPhone || selectedEntries.length === 0) {
      return undefined;
    }
    const pads = selectedEntries.flatMap(entry => entry.pads);
    return {
      title: count(selectedEntries.length, 'sound'),
      content: <SampleUsage pads={pads} isUsageKnown={hasAllProjects} />,
    };
  }

  return (
    <SamplesLayout
      toolbar={toolbar}
      detail={selectedSlots ? buildSelectionDetail() : buildSoundDetail()}
      detailHint={
        entries.length > 0
          ? 'Choose a sound to edit it or see which pads use it.'
          : undefined
      }
      onCloseDetail={closeDetail}
      renderList={header => (
        <FlashList
          {...LIST_PROPS}
          ref={listRef}
          data={rows}
          keyExtractor={row => `${row.kind}/${row.slot}`}
          getItemType={row => row.kind}
          renderItem={({ item, index }) => (
            <ListCell index={index} rowCount={rows.length}>
              {renderRow(item)}
            </ListCell>
          )}
          ListHeaderComponent={
            <LibraryHeader
              library={library}
              query={query}
              slots={slots}
              selection={selection}
              onQueryChange={setQuery}
            >
              {header}
            </LibraryHeader>
          }
          ListEmptyComponent={
            <LibraryPlaceholder
              library={library}
              onShowAll={() => setQuery(INITIAL_QUERY)}
            />
          }
        />
      )}
    />
  );
}
