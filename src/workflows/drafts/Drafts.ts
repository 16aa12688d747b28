import equal from 'fast-deep-equal';
import {
  openProject,
  type ProjectFile,
} from '../../formats/project/projectFile';
import { draftOf, type Draft } from '../../music/edits/draft';
import type { StagedEdit } from '../../music/edits/edit';
import { withKept } from '../../music/keptByApp';
import type { ContentStore } from '../../storage/ContentStore';
import {
  projectStore,
  type ProjectId,
  type ProjectRecord,
} from '../../storage/ProjectStore';
import type { Operation, Records, Table } from '../../storage/Records';
import { SaveRetrier } from '../../storage/SaveRetrier';
import { failingAs } from '../../text/storageErrors';
import { AppError } from '../../types/errors';
import { Listeners } from '../../types/Listeners';
import { EditRows } from './EditRows';

/** A project with its bytes decoded and its edits applied. */
export interface LoadedProject {
  record: ProjectRecord;
  file: ProjectFile;
  draft: Draft;
}

/** A project as the screens see it: without bytes, and without a draft until it is loaded. */
export interface ProjectView {
  record: ProjectRecord;
  editCount: number;
  draft: Draft | null;
  /** True from a failed save until a successful one, including during retries. */
  isUnsaved: boolean;
}

export function loadedFrom(
  record: ProjectRecord,
  file: ProjectFile,
  edits: readonly StagedEdit[],
): LoadedProject {
  return {
    record,
    file,
    draft: draftOf(withKept(file.project, record.kept), edits),
  };
}

/**
 * The one place where projects and their staged edits change. A change shows at once and is
 * stored in order, so an edit made while a commit is finishing is never lost.
 */
export class Drafts {
  private readonly loaded = new Map<ProjectId, LoadedProject>();
  private readonly unsavedIds = new Set<ProjectId>();
  private readonly changes = new Listeners<[ProjectId, ProjectView | null]>();

  /** The view is null for a project that was removed. */
  readonly onChange = this.changes.add;

  private constructor(
    private readonly records: Records,
    private readonly content: ContentStore,
    private readonly table: Table<ProjectRecord>,
    private readonly known: Map<ProjectId, ProjectRecord>,
    private readonly editRows: EditRows,
    private readonly saveRetrier: SaveRetrier,
  ) {}

  static async open(
    records: Records,
    content: ContentStore,
    saveRetrier: SaveRetrier,
  ): Promise<Drafts> {
    const table = projectStore(records);
    const known = new Map(
      (await table.all()).map(record => [record.id, record]),
    );
    return new Drafts(
      records,
      content,
      table,
      known,
      await EditRows.open(records),
      saveRetrier,
    );
  }

  views(): ProjectView[] {
    return [...this.known.values()].map(record => this.viewOf(record));
  }

  record(id: ProjectId): ProjectRecord | null {
    return this.known.get(id) ?? null;
  }

  /** Available even if the project cannot be loaded. */
  getEdits(id: ProjectId): readonly StagedEdit[] {
    return this.editRows.editsOf(id);
  }

  /** Whether the latest save failed, so that storage differs from what is shown. */
  hasFailedSave(id: ProjectId): boolean {
    return !this.editRows.isSaved(id);
  }

  /** The project as it is this instant. Take it again after every wait. */
  current(id: ProjectId): LoadedProject {
    const project = this.loaded.get(id);
    if (!project) {
      throw new AppError('unexpected', 'That project is no longer in Padloft.');
    }
    return project;
  }

  /** Rejects with `storage` if the stored record or its edits are malformed. */
  load(id: ProjectId): Promise<void> {
    return failingAs('damaged', () => this.decodeProject(id));
  }

  /** Shows the project at once, and resolves when it and `alongside` are stored, as one. */
  save(project: LoadedProject, alongside: Operation[] = []): Promise<void> {
    const record = this.expireClearedStates(project);
    const rows = this.editRows.replace(record.id, project.draft.edits);
    this.known.set(record.id, record);
    this.loaded.set(record.id, { ...project, record });
    const stored = this.store(record.id, [
      this.table.put(record),
      ...rows,
      ...alongside,
    ]);
    this.changes.emit(record.id, this.viewOf(record));
    return stored;
  }

  /** Saves a new project, and removes it again if it cannot be stored. */
  async addProject(project: LoadedProject): Promise<void> {
    try {
      await this.save(project);
    } catch (error) {
      // Nothing was stored, so a failure of this write is harmless.
      await this.remove(project.record.id).catch(() => {});
      throw error;
    }
  }

  saveRecord(
    id: ProjectId,
    changed: Partial<ProjectRecord>,
    alongside: Operation[] = [],
  ): Promise<void> {
    const project = this.current(id);
    return this.save(
      { ...project, record: { ...project.record, ...changed } },
      alongside,
    );
  }

  remove(id: ProjectId): Promise<void> {
    const rows = this.editRows.replace(id, []);
    this.known.delete(id);
    this.loaded.delete(id);
    const stored = this.store(id, [this.table.remove(id), ...rows]);
    this.changes.emit(id, null);
    return stored;
  }

  /** Any change other than the one that sets `statesBeforeClearing` is the user's, and must reach sync. */
  private expireClearedStates({ record, draft }: LoadedProject): ProjectRecord {
    const { statesBeforeClearing, ...otherFields } = record;
    const previous = this.known.get(record.id);
    if (
      !statesBeforeClearing ||
      statesBeforeClearing !== previous?.statesBeforeClearing
    ) {
      return record;
    }
    const isUnchanged =
      record.name === previous.name &&
      equal(record.kept, previous.kept) &&
      equal(draft.edits, this.editRows.editsOf(record.id));
    return isUnchanged ? record : otherFields;
  }

  private async decodeProject(id: ProjectId): Promise<void> {
    const record = this.known.get(id);
    if (!record || this.loaded.has(id)) {
      return;
    }
    const file = openProject(await this.content.get(record.content));
    if (this.known.get(id) === record && !this.loaded.has(id)) {
      this.loaded.set(id, loadedFrom(record, file, this.editRows.editsOf(id)));
      this.changes.emit(id, this.viewOf(record));
    }
  }

  private async store(id: ProjectId, operations: Operation[]): Promise<void> {
    try {
      await this.records.write(operations);
    } catch (error) {
      this.editRows.markSaveFailed(id);
      this.saveRetrier.scheduleRetry(id, () => this.repeatFailedSave(id));
      throw error;
    } finally {
      this.updateUnsavedState(id);
    }
  }

  private updateUnsavedState(id: ProjectId): void {
    const isUnsaved = this.hasFailedSave(id);
    if (isUnsaved === this.unsavedIds.has(id)) {
      return;
    }
    if (isUnsaved) {
      this.unsavedIds.add(id);
    } else {
      this.unsavedIds.delete(id);
    }
    const record = this.known.get(id);
    if (record) {
      this.changes.emit(id, this.viewOf(record));
    }
  }

  private async repeatFailedSave(id: ProjectId): Promise<void> {
    const project = this.loaded.get(id);
    if (project && this.hasFailedSave(id)) {
      await this.save(project);
    }
  }

  private viewOf(record: ProjectRecord): ProjectView {
    const draft = this.loaded.get(record.id)?.draft ?? null;
    return {
      record,
      draft,
      editCount: this.editRows.editsOf(record.id).length,
      isUnsaved: this.unsavedIds.has(record.id),
    };
  }
}
