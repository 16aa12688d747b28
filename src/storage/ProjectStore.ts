import type { StagedEdit } from '../music/edits/edit';
import type { KeptByApp } from '../music/keptByApp';
import type { Failure } from '../types/errors';
import type { ContentId, Model, ProjectNumber, Serial } from '../types/ids';
import type { IsoTime } from '../types/units';
import type { Records, Table } from './Records';
import { isProjectRecord } from './recordValidators';
import type { StoredSound } from './SoundStore';

export type ProjectId = string;

/** One of a unit's nine projects. */
export interface ProjectHome {
  serial: Serial;
  number: ProjectNumber;
}

/** A write that was begun and has not been proved. The next read settles it. */
export interface PendingWrite {
  intended: ContentId;
  /** What the unit held that is known to be no newer music: the old project, or a bad copy of ours. */
  replaced: ContentId;
  /** Present unless the write is a commit. `base` is the stored version that `intended` replaces. */
  operation?: { base: ContentId; reason: string };
  /** The staged edits that `intended` includes. */
  editIds: string[];
  /** Staged in place of `editIds`, for a write that moves the notes which those edits refer to. */
  replacementEdits?: readonly StagedEdit[];
  kept: KeptByApp;
}

interface EditState {
  kept: KeptByApp;
  edits: readonly StagedEdit[];
}

export interface ProjectRecord {
  id: ProjectId;
  /** Null for a project that lives only in the app. */
  home: ProjectHome | null;
  /** May be empty: the unit has no names. */
  name: string;
  /** Null for a model that the app does not know. */
  model: Model | null;
  firmware: string;
  /** The project as last read. */
  content: ContentId;
  kept: KeptByApp;
  /** The sounds of a project that lives only in the app. A unit's project plays the unit's. */
  sounds: StoredSound[];
  pending: PendingWrite | null;
  /** Why the last write did not go through. */
  notWritten: Failure | null;
  /** The state before each reading that cleared edits since the user's last change. To sync, they equal the current one. */
  statesBeforeClearing?: readonly EditState[];
  updatedAt: IsoTime;
}

export function idOfHome({ serial, number }: ProjectHome): ProjectId {
  return `unit/${serial}/${number}`;
}

export function projectStore(records: Records): Table<ProjectRecord> {
  return records.table<ProjectRecord>({
    name: 'projects',
    isValid: isProjectRecord,
    idOf: project => project.id,
    contentsOf: ({ content, sounds, pending }) => [
      content,
      ...sounds.map(sound => sound.content),
      ...(pending ? [pending.intended, pending.replaced] : []),
    ],
  });
}
