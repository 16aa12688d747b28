import type { Serial } from '../types/ids';

/**
 * Remembers durably that a stream is open on a unit. A mark that is still there at the next
 * connection means that the stream was cut, and the unit must be restarted before a write.
 */
export interface TransferJournal {
  isMarked(serial: Serial): Promise<boolean>;
  setMarked(serial: Serial, marked: boolean): Promise<void>;
}
