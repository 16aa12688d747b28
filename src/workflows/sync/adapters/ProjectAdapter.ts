import equal from 'fast-deep-equal';
import { openProject } from '../../../formats/project/projectFile';
import type { SyncRecord } from '../../../formats/sync/SyncRecord';
import { draftOf } from '../../../music/edits/draft';
import { NOTHING_KEPT, withKept } from '../../../music/keptByApp';
import { slotsUsed } from '../../../music/pads';
import type { ProjectId, ProjectRecord } from '../../../storage/ProjectStore';
import type { StoredSound } from '../../../storage/SoundStore';
import type { ContentId } from '../../../types/ids';
import type { Unsubscribe } from '../../../types/work';
import type { Context } from '../../Context';
import { loadedFrom } from '../../projects/Drafts';
import { withNewId } from '../../stamps';
import { canDecode, hasMatchingAudio } from './contentChecks';
import {
  buildProjectRecord,
  buildProjectValue,
  parseProjectValue,
  selectTrackedFields,
  type ProjectValue,
} from './projectValue';
import type { LocalItem, SyncAdapter } from './SyncAdapter';

const UNEDITED_FIELDS: Partial<ProjectValue> = {
  name: '',
  kept: NOTHING_KEPT,
  edits: [],
};

export class ProjectAdapter implements SyncAdapter<ProjectValue> {
  readonly parseValue = parseProjectValue;
  readonly selectTrackedFields = selectTrackedFields;

  constructor(
    private readonly context: Pick<
      Context,
      'content' | 'drafts' | 'jobs' | 'link' | 'projectSounds'
    >,
  ) {}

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
    baseContentIds: readonly ContentId[],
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

    const record =
      localRecord && this.hasFresherArchive(localRecord, value, baseContentIds)
        ? {
            ...localRecord,
            name: value.name,
            kept: value.kept,
            notWritten: null,
          }
        : buildProjectRecord(version, value);
    const file = openProject(await content.get(record.content));
    // No await may separate this check from the save.
    if (
      drafts.record(id) !== localRecord ||
      !this.canReplace(id, expectedValue)
    ) {
      return false;
    }
    await drafts.save(loadedFrom(record, file, value.edits.map(withNewId)));
    return true;
  }

  private buildValue(record: ProjectRecord): ProjectValue {
    const edits = this.context.drafts.listEdits(record.id);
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
  private hasFresherArchive(
    { home }: ProjectRecord,
    incoming: ProjectValue,
    baseContentIds: readonly ContentId[],
  ): boolean {
    if (!home) {
      return false;
    }
    const status = this.context.link.status();
    const isConnected =
      status.state === 'connected' && status.unit.serial === home.serial;
    const isIncomingUnchanged = baseContentIds.includes(incoming.content);
    return isConnected || isIncomingUnchanged;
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
