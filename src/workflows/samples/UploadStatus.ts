import type { Failure } from '../../types/errors';
import type { Slot } from '../../types/ids';

export type UploadStatus =
  | { state: 'uploading'; slot: Slot }
  | { state: 'uploaded'; slot: Slot; hasAllSettings: boolean }
  | { state: 'refused'; failure: Failure; attemptedSlot?: Slot };
