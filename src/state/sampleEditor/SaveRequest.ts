import type { SliceAssignment } from '../../music/chop/slicePads';
import type { EditableSound } from '../../music/sampleEdit/SampleEdit';
import type { UploadFormat } from '../../music/samples/uploadFormat';
import type { Slot } from '../../types/ids';
import type { ChopRequest } from '../../workflows/sampleEditor/chopToPads';
import type { ReplaceRequest } from '../../workflows/sampleEditor/replaceSound';
import type { UploadStatus } from '../../workflows/samples/UploadStatus';

/** `replace`, `pads` and `slicedKit` take exactly one sound. */
export type Destination =
  | ({ kind: 'replace' } & ReplaceRequest)
  | ({ kind: 'pads' } & ChopRequest)
  | { kind: 'slots'; firstSlot: Slot }
  /** A `kitId` of null creates a kit, whose name defaults to that of the first sound. */
  | { kind: 'kit'; kitId: string | null; newKitName?: string }
  | { kind: 'slicedKit'; assignment: SliceAssignment }
  | { kind: 'files' };

export interface SaveRequest {
  sounds: readonly EditableSound[];
  /** Converts `sounds` first. */
  format?: UploadFormat;
  destination: Destination;
}

export interface SaveResult {
  destination: Destination;
  /** The kit that was created or changed, if any. */
  kitId: string | null;
}

/** How far a save got. Passing it again with the same request continues instead of writing twice. */
export interface SaveProgress {
  restoreId: string | null;
  /** By index in `sounds`. */
  uploadStatuses: Partial<Record<number, UploadStatus>>;
}

export function createSaveProgress(): SaveProgress {
  return { restoreId: null, uploadStatuses: {} };
}
