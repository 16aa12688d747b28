import { migrateBarsEdit } from '../../music/bars/migrateBarsEdit';
import type { StagedEdit } from '../../music/edits/edit';
import type { ProjectId } from '../../storage/ProjectStore';
import type { Operation, Records, Table } from '../../storage/Records';
import {
  stagedEditStore,
  type StagedEditRecord,
} from '../../storage/StagedEditStore';

interface Rows {
  edits: readonly StagedEdit[];
  /** Rows that were to be removed. After a failed save they may still be there. */
  removed: Set<string>;
  isSaved: boolean;
}

/** Works out the fewest rows to write when a project's list of edits changes. */
export class EditRows {
  private readonly byProject = new Map<ProjectId, Rows>();

  private constructor(private readonly table: Table<StagedEditRecord>) {}

  static async open(records: Records): Promise<EditRows> {
    const table = stagedEditStore(records);
    const editRows = new EditRows(table);
    const stored = (await table.all()).sort((a, b) => a.position - b.position);
    for (const project of new Set(stored.map(row => row.project))) {
      const own = stored.filter(row => row.project === project);
      editRows.rowsOf(project).edits = own.map(row =>
        migrateBarsEdit(row.edit),
      );
    }
    return editRows;
  }

  editsOf(project: ProjectId): readonly StagedEdit[] {
    return this.rowsOf(project).edits;
  }

  replace(project: ProjectId, edits: readonly StagedEdit[]): Operation[] {
    const rows = this.rowsOf(project);
    let unchanged = 0;
    while (
      rows.isSaved &&
      unchanged < edits.length &&
      rows.edits[unchanged] === edits[unchanged]
    ) {
      unchanged += 1;
    }
    const written = edits.slice(unchanged);
    const writtenIds = new Set(written.map(edit => edit.id));
    const replacedIds = rows.edits.slice(unchanged).map(edit => edit.id);
    replacedIds.forEach(id => rows.removed.add(id));
    const staleIds = rows.isSaved ? replacedIds : [...rows.removed];
    rows.edits = edits;
    rows.isSaved = true;
    return [
      ...staleIds
        .filter(id => !writtenIds.has(id))
        .map(id => this.table.remove(id)),
      ...written.map((edit, index) =>
        this.table.put({ project, position: unchanged + index, edit }),
      ),
    ];
  }

  /** A save failed, so the next one writes the whole list. */
  markSaveFailed(project: ProjectId): void {
    this.rowsOf(project).isSaved = false;
  }

  isSaved(project: ProjectId): boolean {
    return this.rowsOf(project).isSaved;
  }

  private rowsOf(project: ProjectId): Rows {
    const rows = this.byProject.get(project) ?? {
      edits: [],
      removed: new Set<string>(),
      isSaved: true,
    };
    this.byProject.set(project, rows);
    return rows;
  }
}
