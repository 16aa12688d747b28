import equal from 'fast-deep-equal';
import { openProject } from '../../../formats/project/projectFile';
import {
  resolveVersions,
  type SyncRecord,
} from '../../../formats/sync/SyncRecord';
import { draftOf } from '../../../music/edits/draft';
import { NOTHING_KEPT, withKept } from '../../../music/keptByApp';
import { slotsUsed } from '../../../music/pads';
import {
  earlierVersionStore,
  getEarlierVersionId,
} from '../../../storage/EarlierVersionStore';
import type { ProjectId, ProjectRecord } from '../../../storage/ProjectStore';
import type { StoredSound } from '../../../storage/SoundStore';
import type { ContentId, Serial } from '../../../types/ids';
import type { Unsubscribe } from '../../../types/work';
import type { CoreContext } from '../../CoreContext';
import { loadedFrom, type LoadedProject } from '../../drafts/Drafts';
import { rebaseProject } from '../../drafts/rebaseProject';
import { withNewId } from '../../stamps';
import { isUnitConnected } from '../../unit/connectedUnit';
import { canDecode, hasMatchingAudio } from './contentChecks';
import {
  buildProjectRecord,
  buildProjectValue,
  includesProjectValue,
  parseProjectValue,
  selectTrackedFields,
  type ProjectValue,
} from './projectValue';
import type { LocalBase, LocalItem, SyncAdapter } from './SyncAdapter';

const UNEDITED_FIELDS: Partial<ProjectValue> = {
  name: '',
  kept: NOTHING_KEPT,
  edits: [],
};

export class ProjectAdapter implements SyncAdapter<ProjectValue> {
  readonly includesValue = includesProjectValue;
  readonly parseValue = parseProjectValue;
  readonly selectTrackedFields = selectTrackedFields;

  constructor(private readonly context: CoreContext) {}

  listIds(): ProjectId[] {
    return this.context.drafts.views().map(view => view.record.id);
  }

  onChange(listener: (id: ProjectId) => void): Unsubscribe {
    return this.context.drafts.onChange(listener);
  }

  /**
   * Until a pending write is settled, it is unknown which staged edits the unit holds. After a failed
   * save, a restart would revert the project, and that would be published as a new edit.
   */
  isLocked(id: ProjectId): boolean {
    const { drafts } = this.context;
    return Boolean(drafts.record(id)?.pending) || drafts.hasFailedSave(id);
  }

  wasDamaged(id: ProjectId): boolean {
    const { damagedRows } = this.context.records;
    return (
      damagedRows.hasId('projects', id) ||
      damagedRows.hasOwner('staged_edits', id)
    );
  }

  async readItem(id: ProjectId): Promise<LocalItem<ProjectValue> | null> {
    const record = this.context.drafts.record(id);
    if (!record) {
      return null;
    }
    const value = this.buildValue(record);
    const isDefault = equal(selectTrackedFields(id, value), UNEDITED_FIELDS);
    const sounds =
      record.home && !isDefault
        ? await this.listCachedSounds(record)
        : record.sounds;
    return {
      value: { ...value, sounds },
      updatedAt: record.updatedAt,
      isDefault,
      equivalentValues: record.statesBeforeClearing?.map(state =>
        buildProjectValue({ ...record, ...state }),
      ),
    };
  }

  listContentIds({ content, sounds }: ProjectValue): ContentId[] {
    return [content, ...sounds.map(sound => sound.content)];
  }

  async hasValidContents(value: ProjectValue): Promise<boolean> {
    const { content } = this.context;
    const bytes = await content.get(value.content);
    const isDecodable = await canDecode(() => {
      const { project } = openProject(bytes);
      return draftOf(withKept(project, value.kept), value.edits.map(withNewId));
    });
    return isDecodable && hasMatchingAudio(content, value.sounds);
  }

  async replaceItem(
    version: SyncRecord,
    expectedValue: ProjectValue | null,
    value: ProjectValue | null,
    localBase: LocalBase,
  ): Promise<boolean> {
    const { content, drafts } = this.context;
    const { id } = version;
    const localRecord = drafts.record(id);
    if (!value) {
      const canRemove =
        !localRecord?.home && this.canReplace(id, expectedValue);
      if (canRemove && localRecord) {
        await drafts.remove(id);
      }
      return canRemove;
    }

    let project = loadedFrom(
      buildProjectRecord(version, value),
      openProject(await content.get(value.content)),
      value.edits.map(withNewId),
    );
    if (
      localRecord?.home &&
      localRecord.content !== value.content &&
      (await this.hasFresherArchive(version, value, localBase))
    ) {
      project = await this.rebaseOntoLocalArchive(project, localRecord);
    }
    if (project.record.home) {
      await this.cacheSounds(project.record.home.serial, value.sounds);
    }
    // No await may separate this check from the save.
    if (
      drafts.record(id) !== localRecord ||
      !this.canReplace(id, expectedValue)
    ) {
      return false;
    }
    await drafts.save(project);
    return true;
  }

  private buildValue(record: ProjectRecord): ProjectValue {
    const edits = this.context.drafts.getEdits(record.id);
    return buildProjectValue({ ...record, edits });
  }

  private canReplace(
    id: ProjectId,
    expectedValue: ProjectValue | null,
  ): boolean {
    const record = this.context.drafts.record(id);
    const isUnchanged = equal(
      record && selectTrackedFields(id, this.buildValue(record)),
      expectedValue && selectTrackedFields(id, expectedValue),
    );
    return isUnchanged && !this.isLocked(id) && !this.context.jobs.isBusy();
  }

  /** Whether the local read of a unit's project is the later one. Decided without clocks, which may be skewed. */
  private async hasFresherArchive(
    version: SyncRecord,
    incoming: ProjectValue,
    { base, baseContentIds }: LocalBase,
  ): Promise<boolean> {
    const { freshReadings, records } = this.context;
    if (
      freshReadings.hasProject(version.id) ||
      baseContentIds.includes(incoming.content)
    ) {
      return true;
    }
    // An author that has seen `base` may have restored the overwritten archive since.
    const hasSeenBase = base && !resolveVersions(base, version).isConflict;
    const overwrittenVersion = await earlierVersionStore(records).get(
      getEarlierVersionId(version.id, incoming.content),
    );
    return overwrittenVersion !== null && !hasSeenBase;
  }

  /** Returns `incoming` if only a disconnected unit's reading holds some of its edits: that unit may have changed since. */
  private async rebaseOntoLocalArchive(
    incoming: LoadedProject,
    { id, content, model, firmware }: ProjectRecord,
  ): Promise<LoadedProject> {
    const { freshReadings } = this.context;
    const file = openProject(await this.context.content.get(content));
    const record = { ...incoming.record, model, firmware };
    const rebased = rebaseProject(
      this.context,
      { ...incoming, record },
      file,
      content,
      { isShared: true },
    );
    const hasAllEdits =
      rebased.draft.edits.length === incoming.draft.edits.length;
    return hasAllEdits || freshReadings.hasProject(id) ? rebased : incoming;
  }

  /** Lets the project play without its unit. A connected unit is the better source. */
  private async cacheSounds(
    serial: Serial,
    sounds: readonly StoredSound[],
  ): Promise<void> {
    if (!isUnitConnected(this.context.link, serial)) {
      await this.context.soundCache.addMissingSounds(serial, sounds);
    }
  }

  private async listCachedSounds(
    record: ProjectRecord,
  ): Promise<StoredSound[]> {
    const { drafts, projectSounds } = this.context;
    await drafts.load(record.id);
    const slots = slotsUsed(drafts.current(record.id).draft.staged);
    return slots.flatMap(
      slot => projectSounds.findStoredSound(record, slot) ?? [],
    );
  }
}
