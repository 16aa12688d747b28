import type { BySlot } from '../../music/backup';
import { BLANK_PROJECT } from '../../music/blankProject';
import type { Target } from '../../music/models';
import type { PadOperation } from '../../music/padEdits/padOperation';
import type { Project } from '../../music/project';
import type { SoundInfo } from '../../music/sound';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import { GROUPS, type Group, type PadId } from '../../types/ids';
import type { ByteCount } from '../../types/units';

/** About two seconds of cable time. A download cannot be interrupted, so Save and Mute would wait for it. */
export const MAX_AUTOMATIC_DOWNLOAD: ByteCount = 280_000;

/** A set of pads that the pad editor shows and changes: a project's, a kit's or a snapshot's. */
export interface PadBank {
  id: string;
  /** `project` is blank in the first two. */
  status: 'notChosen' | 'notLoaded' | 'readingNames' | 'loaded';
  project: Project;
  /** `project` without its staged edits. */
  storedProject: Project;
  groups: readonly Group[];
  target: Target | null;
  /** Where the audio comes from: the unit at `home`, or else `sounds`. */
  owner: Pick<ProjectRecord, 'home' | 'sounds'>;
  soundInfos: BySlot<SoundInfo>;
  /** Why nothing can be changed now, in the user's words. */
  blockedReason: string | null;
  /** Rejects with an `AppError`. On success it shows a toast with Undo. */
  applyOperation(operation: PadOperation): Promise<void>;
  assignSound(pad: PadId, sound: StoredSound): void;
  playPad(pad: PadId): void;
}

/** Its pads are disabled, so its methods are never called. */
export const EMPTY_BANK: PadBank = {
  id: '',
  status: 'notChosen',
  project: BLANK_PROJECT,
  storedProject: BLANK_PROJECT,
  groups: GROUPS,
  target: null,
  owner: { home: null, sounds: [] },
  soundInfos: {},
  blockedReason: null,
  applyOperation: async () => {},
  assignSound: () => {},
  playPad: () => {},
};
