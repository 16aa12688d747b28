import { useState, type ReactElement } from 'react';
import { TextField } from '../../components/TextField';
import { useAppSelector } from '../../hooks/useStore';
import { LAST_SLOT } from '../../music/limits';
import {
  formatDestinationSlots,
  selectFreeSlots,
} from '../../music/samples/freeSlots';
import { selectLibraryFreeSlots } from '../../state/samples/selectors';
import type { Slot } from '../../types/ids';

interface Props {
  firstSlot: Slot;
  soundCount: number;
  onChange: (firstSlot: Slot) => void;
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
      hint={`Uses ${formatDestinationSlots(slots)}. A slot is skipped if it is in use, or still has a deleted sound’s tempo or zones.`}
      error={
        slots.length < soundCount
          ? `Only ${slots.length} of the slots are free.`
          : undefined
      }
    />
  );
}
