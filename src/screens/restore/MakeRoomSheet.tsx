import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ListCell } from '../../components/ListCell';
import { LIST_PROPS } from '../../components/listProps';
import { Notice } from '../../components/Notice';
import { Segmented } from '../../components/Segmented';
import { Sheet } from '../../components/Sheet';
import { useSelection } from '../../hooks/useSelection';
import type { BySlot } from '../../music/backup';
import type { KnownSound } from '../../music/compare/isSameSound';
import { getTotalMemoryCost } from '../../music/memory';
import { getReusedSlots, suggestRemovals } from '../../music/restore/makeRoom';
import type { RestorePlan } from '../../music/restore/plan';
import { formatSize } from '../../text/quantities';
import { SPACE } from '../../theme';
import type { ByteCount } from '../../types/units';
import { SampleRow } from '../samples/library/SampleRow';
import { useSampleAudition } from '../samples/library/useSampleAudition';
import { useSampleLibrary } from '../samples/library/useSampleLibrary';
import { MemoryFooter } from './MemoryFooter';

interface Props {
  plan: RestorePlan;
  bytesToFree: ByteCount;
  onConfirm: (removableSounds: BySlot<KnownSound>) => void;
  onClose: () => void;
}

const USAGE_OPTIONS = [
  { value: false, label: 'Unused' },
  { value: true, label: 'On pads' },
];

/** Selects the unit's sounds that a restore may delete. It deletes nothing itself. */
export function MakeRoomSheet({
  plan,
  bytesToFree,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const library = useSampleLibrary();
  const playSound = useSampleAudition(library);
  const selection = useSelection(plan.removals);
  const [isUsedTabChosen, setIsUsedTabChosen] = useState(false);

  const reusedSlots = getReusedSlots(plan);
  const entries = library.entries
    .filter(({ slot }) => !reusedSlots.has(slot))
    .sort((a, b) => b.size - a.size);
  const unusedEntries = entries.filter(({ pads }) => pads.length === 0);
  const areAllUsed = unusedEntries.length === 0 && !library.isListing;
  const showsUsed = isUsedTabChosen || areAllUsed;
  const listedEntries = showsUsed
    ? entries.filter(({ pads }) => pads.length > 0)
    : unusedEntries;
  const selectedEntries = entries.filter(({ slot }) =>
    selection.items.includes(slot),
  );
  const selectedBytes = getTotalMemoryCost(
    selectedEntries.map(({ size }) => size),
  );
  const remainingBytes = bytesToFree - selectedBytes;
  const suggestedSlots = suggestRemovals(
    unusedEntries.filter(entry => !selectedEntries.includes(entry)),
    remainingBytes,
  );
  const isShort = remainingBytes > 0;
  const needsUsedSounds =
    isShort && suggestedSlots.length === 0 && !library.isListing && !areAllUsed;

  function confirmSelection(): void {
    const sounds = selectedEntries.map(({ slot, size, info }) => [
      slot,
      { size, name: info?.name },
    ]);
    onConfirm(Object.fromEntries(sounds));
    onClose();
  }

  const footer = (
    <MemoryFooter
      label="Room made"
      value={selectedBytes / bytesToFree}
      valueText={`${formatSize(selectedBytes)} · ${formatSize(bytesToFree)} needed`}
      isShort={isShort}
      hint={
        needsUsedSounds
          ? 'Unused sounds are not enough. Choose some that are on pads too.'
          : 'Padloft backs them up first.'
      }
    >
      <ButtonRow>
        {!areAllUsed && (
          <Button
            label="Choose for me"
            disabled={library.isListing || suggestedSlots.length === 0}
            onPress={() => {
              selection.setItems([...selection.items, ...suggestedSlots]);
              setIsUsedTabChosen(false);
            }}
          />
        )}
        <Button
          label="Back to the plan"
          variant="primary"
          disabled={isShort}
          onPress={confirmSelection}
        />
      </ButtonRow>
    </MemoryFooter>
  );
  const header = (
    <View style={styles.header}>
      {!areAllUsed && (
        <Segmented
          label="Sounds on the sampler"
          options={USAGE_OPTIONS}
          value={showsUsed}
          onChange={setIsUsedTabChosen}
        />
      )}
      {library.failure && (
        <Notice
          tone="bad"
          message={library.failure.message}
          actions={[{ label: 'Retry', onPress: library.retryListing }]}
        />
      )}
      {showsUsed && (
        <Notice
          tone="warning"
          message="A pad goes silent if you remove its sound."
        />
      )}
    </View>
  );

  return (
    <Sheet
      visible
      wide
      title="Make room"
      subtitle={
        areAllUsed
          ? 'No sound is unused. Choose some to take off the sampler.'
          : 'Choose sounds to take off the sampler.'
      }
      scrolls={false}
      footer={footer}
      onClose={onClose}
    >
      <FlashList
        {...LIST_PROPS}
        data={listedEntries}
        keyExtractor={entry => String(entry.slot)}
        renderItem={({ item, index }) => (
          <ListCell index={index} rowCount={listedEntries.length}>
            <SampleRow
              serial={library.serial}
              entry={item}
              isActive={false}
              isChecked={selection.items.includes(item.slot)}
              isUsageKnown={false}
              onPress={selection.toggleItem}
              onPlay={playSound}
            />
          </ListCell>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Notice
            message={
              library.isListing
                ? 'Listing the sounds…'
                : 'No sound on a pad can be removed.'
            }
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.s, paddingBottom: SPACE.s },
});
