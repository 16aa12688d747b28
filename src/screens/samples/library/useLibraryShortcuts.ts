import { useShortcuts } from '../../../hooks/useShortcuts';
import { clamp } from '../../../music/limits';
import type { Slot } from '../../../types/ids';

interface LibraryCommands {
  /** In the order shown. */
  slots: readonly Slot[];
  activeSlot: Slot | null;
  auditionSlot(slot: Slot): void;
  selectSlots(slots: readonly Slot[] | null): void;
}

export function useLibraryShortcuts({
  slots,
  activeSlot,
  auditionSlot,
  selectSlots,
}: LibraryCommands): void {
  function auditionNeighbour(offset: number): void {
    const index = activeSlot === null ? -1 : slots.indexOf(activeSlot);
    if (slots.length > 0) {
      auditionSlot(slots[clamp(index + offset, 0, slots.length - 1)]);
    }
  }

  const section = 'Samples';
  useShortcuts([
    {
      keys: ['ArrowUp', 'ArrowDown'],
      label: 'Play the previous or next sound',
      section,
      run: ({ key }) => auditionNeighbour(key === 'ArrowUp' ? -1 : 1),
    },
    {
      keys: 'Space',
      label: 'Play the sound again',
      section,
      run: () => auditionNeighbour(0),
    },
    {
      keys: 'Mod+A',
      label: 'Select all',
      section,
      run: () => selectSlots(slots),
    },
    {
      keys: 'Escape',
      label: 'Stop selecting',
      section,
      run: () => selectSlots(null),
    },
  ]);
}
