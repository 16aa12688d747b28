import equal from 'fast-deep-equal';
import { checkProject } from '../../formats/project/checkProject';
import {
  holdsSameProject,
  isRemnantOf,
} from '../../formats/project/compareArchives';
import type { WriteTarget } from '../../formats/project/encodeProject';
import {
  blankProjectFile,
  type ProjectFile,
} from '../../formats/project/projectFile';
import type { StagedEdit } from '../../music/edits/edit';
import { NOTHING_KEPT, type KeptByApp } from '../../music/keptByApp';
import type { UnitFiles, UnitInfo } from '../../services/DeviceLink';
import {
  earlierVersionStore,
  getEarlierVersionId,
} from '../../storage/EarlierVersionStore';
import {
  idOfHome,
  type PendingWrite,
  type ProjectId,
} from '../../storage/ProjectStore';
import { AppError, hasCode, type Failure } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import { throwIfCancelled } from '../../types/work';
import type { Context } from '../Context';
import { writeTargetOf } from '../drafts/writeTarget';
import type { Job } from '../jobs/Job';
import { timeNow } from '../stamps';
import { adoptReading } from './adoptReading';
import { clearStaleEffects } from './clearStaleEffects';
import type { ProjectSwitch } from './ProjectSwitch';

export const UNFINISHED_WRITE: Failure = {
  code: 'disconnected',
  message: 'The write was cut short before it could be checked.',
};

/** A project as the unit has it now, latest take included. */
export interface FreshProject {
  number: ProjectNumber;
  /** Exactly what the unit sent. */
  found: Uint8Array;
  /** The true project: after a cut write that is the stored version. Null if the unit's is damaged. */
  file: ProjectFile | null;
}

export interface ProjectWrite {
  bytes: Uint8Array;
  /** The archive that `bytes` was made from, so that the checks can tell what the app set. */
  original: Uint8Array;
  /** Names the write in Earlier versions, such as "3 edits committed". */
  reason: string;
  /** Stays as it is if not given. */
  kept?: KeptByApp;
  /** The staged edits that `bytes` includes. They are cleared once the write is proved. */
  editIds?: string[];
  /** Staged in place of `editIds` once the write is proved. */
  replacementEdits?: readonly StagedEdit[];
}

export function requireReadableFile({
  number,
  file,
}: FreshProject): ProjectFile {
  if (!file) {
    throw new AppError(
      'damagedProject',
      `Project ${number} on the unit cannot be read. Bring back an earlier version or restore a backup first.`,
    );
  }
  return file;
}

/** The true project, and the unit's own copy too if that differs and holds any music. */
function listReplacedVersions(
  { found, file }: FreshProject,
  write: ProjectWrite,
): Uint8Array[] {
  if (!file) {
    return [found];
  }
  const addsNothing =
    holdsSameProject(found, file.bytes) || isRemnantOf(found, write.bytes);
  return addsNothing ? [file.bytes] : [found, file.bytes];
}

/** A job's time alone with a unit. Every read and write of a project goes through it. */
export class UnitVisit {
  constructor(
    private readonly context: Context,
    private readonly projectSwitch: ProjectSwitch,
    /** For sounds and pads. */
    readonly files: UnitFiles,
    readonly unit: UnitInfo,
  ) {}

  get target(): WriteTarget {
    return writeTargetOf(this.context.units, this.unit);
  }

  async readProject(number: ProjectNumber, job: Job): Promise<FreshProject> {
    await job.checkpoint();
    await this.projectSwitch.leaveToRead(number);
    return this.read(number, job);
  }

  /**
   * The one way to write a project: switch away, read afresh, let `produce` build on that,
   * check, store both versions, write and read back. Once the write has begun, Cancel no longer stops it.
   */
  async rewriteProject(
    number: ProjectNumber,
    job: Job,
    produce: (fresh: FreshProject) => ProjectWrite,
  ): Promise<void> {
    // The only pause: during a later one, the user could record into what is about to be replaced.
    await job.checkpoint();
    await this.projectSwitch.leave(number);
    const fresh = await this.read(
      number,
      job.part(0.3, 0.45, `Reading Project ${number}`),
    );
    await this.write(fresh, produce(fresh), job.part(0.45, 1));
    if (fresh.file) {
      const home = { serial: this.unit.serial, number };
      clearStaleEffects(this.context, home, fresh.file.project);
    }
  }

  private async read(number: ProjectNumber, job: Job): Promise<FreshProject> {
    const home = { serial: this.unit.serial, number };
    await this.context.padOverrides.suspendProject(this.files, home);
    const found = await this.files.readProject(number, job);
    try {
      await adoptReading(this.context, this.unit, number, found);
    } catch (error) {
      if (hasCode(error, 'damagedProject')) {
        return { number, found, file: null };
      }
      throw error;
    }
    return {
      number,
      found,
      file: this.context.drafts.current(this.idOf(number)).file,
    };
  }

  private async write(
    fresh: FreshProject,
    write: ProjectWrite,
    job: Job,
  ): Promise<void> {
    const { number } = fresh;
    const archive = checkProject(write.bytes, {
      target: this.target,
      original: write.original,
    });
    throwIfCancelled(job.signal);
    const isOnUnit = holdsSameProject(write.bytes, fresh.found);
    const currentKept = this.context.drafts.record(this.idOf(number))?.kept;
    const replacesKept = write.kept && !equal(write.kept, currentKept);
    if (!isOnUnit || replacesKept) {
      for (const bytes of listReplacedVersions(fresh, write)) {
        await this.storeEarlierVersion(number, bytes, write.reason);
      }
    }
    const pending = await this.storeIntent(fresh, write);
    if (isOnUnit) {
      await adoptReading(this.context, this.unit, number, fresh.found);
      return;
    }

    const writing = job.part(0, 0.7, `Writing Project ${number}`);
    await this.files.write(
      { project: number, archive },
      { onProgress: writing.onProgress },
    );
    const checking = job.part(0.7, 1, `Checking Project ${number}`);
    const readBack = await this.files.readProject(number, {
      onProgress: checking.onProgress,
    });
    if (!holdsSameProject(write.bytes, readBack)) {
      // Remembered, so that Retry does not take the bad copy for newer music.
      const replaced = await this.context.content.put(readBack);
      await this.context.drafts.saveRecord(this.idOf(number), {
        pending: { ...pending, replaced },
      });
      throw new AppError(
        'notVerified',
        `Project ${number} did not read back as it was sent. Padloft has it safe. Do not open it on the unit until Retry has worked.`,
      );
    }
    await adoptReading(this.context, this.unit, number, readBack);
  }

  private async storeEarlierVersion(
    number: ProjectNumber,
    bytes: Uint8Array,
    replacedBy: string,
  ): Promise<void> {
    const { content, drafts, records } = this.context;
    const id = this.idOf(number);
    const contentId = await content.put(bytes);
    const version = {
      id: getEarlierVersionId(id, contentId),
      home: { serial: this.unit.serial, number },
      model: this.target.model,
      content: contentId,
      kept: drafts.record(id)?.kept ?? NOTHING_KEPT,
      replacedBy,
      createdAt: timeNow(),
    };
    await records.write([earlierVersionStore(records).put(version)]);
  }

  private async storeIntent(
    fresh: FreshProject,
    write: ProjectWrite,
  ): Promise<PendingWrite> {
    const { content, drafts } = this.context;
    const id = this.idOf(fresh.number);
    if (!drafts.record(id)) {
      // It has been damaged ever since the app first saw it.
      await adoptReading(
        this.context,
        this.unit,
        fresh.number,
        blankProjectFile().bytes,
      );
    }
    const pending: PendingWrite = {
      intended: await content.put(write.bytes),
      replaced: await content.put(fresh.found),
      editIds: write.editIds ?? [],
      replacementEdits: write.replacementEdits,
      kept: write.kept ?? drafts.current(id).record.kept,
    };
    const isCommit = write.editIds && !write.replacementEdits;
    if (!isCommit) {
      const base = drafts.current(id).record.content;
      pending.operation = { base, reason: write.reason };
    }
    await drafts.saveRecord(id, { pending, notWritten: UNFINISHED_WRITE });
    return pending;
  }

  private idOf(number: ProjectNumber): ProjectId {
    return idOfHome({ serial: this.unit.serial, number });
  }
}
