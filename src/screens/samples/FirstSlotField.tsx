import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { formatSlot } from '../../music/backup';
import { LAST_SLOT } from '../../music/limits';
import { formatNames } from '../../music/restore/messages';
import { selectFreeSlots } from '../../music/samples/freeSlots';
import { selectLibraryFreeSlots } from '../../state/samples/library';
import type { Slot } from '../../types/ids';

const MAX_LISTED_SLOTS = 4;

interface Props {
  firstSlot: Slot;
  soundCount: number;
  onChange: (firstSlot: Slot) => void;
}

function describeDestinations(slots: readonly Slot[]): string {
  const labels = slots.map(formatSlot);
  const destinations =
    labels.length > MAX_LISTED_SLOTS
      ? `the free slots from ${labels[0]} to ${labels[labels.length - 1]}`
      : formatNames('slot', labels);
  return `Uses ${destinations}. Slots that hold a sound, or that a pad still points to, are skipped.`;
}

/** Previews the destination slots from the unit as last read. An empty field means slot 1. */
export function FirstSlotField({
  firstSlot,
  soundCount,
  onChange,
}: Props): ReactElement {
  const [text, setText] = useState(String(firstSlot));
  const freeSlots = useAppSelector(selectLibraryFreeSlots);
  const slots = selectFreeSlots(freeSlots, firstSlot, soundCount);

  function handleChange(input: string): void {
    const digits = input.replace(/\D/g, '');
    setText(digits);
    onChange(Math.max(1, Number(digits)));
  }

  return (
    <TextField
      label="Start at slot"
      value={text}
      onChange={handleChange}
      placeholder="1"
      inputMode="numeric"
      selectTextOnFocus
      maxLength={String(LAST_SLOT).length}
      hint={describeDestinations(slots)}
      error={
        slots.length < soundCount
          ? `Only ${slots.length} of the slots are free.`
          : undefined
      }
    />
  );
}
