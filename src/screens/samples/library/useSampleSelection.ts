import { useEffect, useState, type Dispatch, type SetStateAction } from 'react';
import type { Slot } from '../../../types/ids';
import type { SampleLibrary } from './useSampleLibrary';

export interface SampleSelection {
  /** Null outside selection mode. */
  slots: readonly Slot[] | null;
  setSlots: Dispatch<SetStateAction<readonly Slot[] | null>>;
}

/** The selection ends with the connection, so that it never applies to another unit. */
export function useSampleSelection({
  serial,
  isConnected,
}: SampleLibrary): SampleSelection {
  const [slots, setSlots] = useState<readonly Slot[] | null>(null);
  useEffect(() => setSlots(null), [serial, isConnected]);
  return { slots, setSlots };
}
