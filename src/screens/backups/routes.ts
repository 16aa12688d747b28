import type { BackupId } from '../../storage/BackupStore';
import type { MidiPatternId } from '../../storage/MidiPatternStore';
import type { ProjectNumber } from '../../types/ids';
import type { BounceRoutes } from '../bounce/routes';
import type { SampleEditorRoutes } from '../samples/editor/routes';

export interface BackupTarget {
  kind: 'backup';
  id: BackupId;
  /** Opens one project of a system backup. */
  projectNumber?: ProjectNumber;
  /** The initial filter of a system backup's sounds. */
  soundQuery?: string;
}

/** What a detail page shows. Each kind of library item adds a member here and a case to `LibraryDetail`. */
export type LibraryTarget =
  | BackupTarget
  | { kind: 'midi'; id: MidiPatternId }
  | { kind: 'kit'; id: string };

export type BackupsRoutes = BounceRoutes &
  SampleEditorRoutes & {
    /** `target` is the detail shown beside the list in a wide window. */
    Backups: { target?: LibraryTarget } | undefined;
    LibraryDetail: { target: LibraryTarget };
  };
