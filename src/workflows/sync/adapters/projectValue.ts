import equal from 'fast-deep-equal';
import type { JsonObject } from '../../../formats/jsonObject';
import {
  getOriginalId,
  type SyncRecord,
} from '../../../formats/sync/SyncRecord';
import { isProjectValue } from '../../../formats/sync/valueValidators';
import { migrateBarsEdit } from '../../../music/bars/migrateBarsEdit';
import type { Edit } from '../../../music/edits/edit';
import type {
  ProjectHome,
  ProjectId,
  ProjectRecord,
} from '../../../storage/ProjectStore';
import { formatCopyName } from './SyncAdapter';

/** The synced fields of a project. A pending write and its failure belong to one install. */
export interface ProjectValue extends Pick<
  ProjectRecord,
  'name' | 'model' | 'firmware' | 'content' | 'kept' | 'sounds'
> {
  /** Without ids, which key the local rows and so must differ between a project and its conflict copy. */
  edits: readonly Edit[];
}

/** The inverse of `idOfHome`. Null for an app-only project, which includes every conflict copy. */
function parseProjectHome(id: ProjectId): ProjectHome | null {
  const match = /^unit\/(.*)\/([1-9])$/.exec(id);
  return match && { serial: match[1], number: Number(match[2]) };
}

function selectRequiredFields({ title, detail, changes }: Edit): Edit {
  return { title, detail, changes };
}

/** Copies only the fields of a `ProjectValue`. */
export function buildProjectValue(source: ProjectValue): ProjectValue {
  const { name, model, firmware, content, kept, sounds } = source;
  const edits = source.edits.map(edit => ({
    ...selectRequiredFields(edit),
    ...(edit.barsRequest && { barsRequest: edit.barsRequest }),
    ...(edit.targetScene && { targetScene: edit.targetScene }),
    ...(edit.mayBeCommitted && { mayBeCommitted: true }),
  }));
  return { name, model, firmware, content, kept, sounds, edits };
}

export function buildProjectRecord(
  { id, updatedAt }: SyncRecord,
  value: ProjectValue,
): ProjectRecord {
  const { name, model, firmware, content, kept, sounds } = value;
  const home = parseProjectHome(id);
  return {
    id,
    home,
    name,
    model,
    firmware,
    content,
    kept,
    sounds: home ? [] : sounds,
    pending: null,
    notWritten: null,
    updatedAt,
  };
}

/** Reading a unit is not an edit: it must never win a conflict against another install's work. */
export function selectTrackedFields(
  id: ProjectId,
  value: ProjectValue,
): Partial<ProjectValue> {
  const { name, kept } = value;
  // An older install drops an edit's optional fields, which must not count as a change.
  const edits = value.edits.map(selectRequiredFields);
  return parseProjectHome(id) ? { name, kept, edits } : { ...value, edits };
}

/** True if `value` only adds staged edits to `other`. A unit's project has none after a commit. */
export function includesProjectValue(
  id: ProjectId,
  value: ProjectValue,
  other: ProjectValue,
): boolean {
  const edits = value.edits.slice(0, other.edits.length);
  return equal(
    selectTrackedFields(id, { ...value, edits }),
    selectTrackedFields(id, other),
  );
}

export function parseProjectValue(
  { id, isConflictCopy }: SyncRecord,
  json: JsonObject,
): ProjectValue | null {
  if (!isProjectValue(json)) {
    return null;
  }
  const stored = json as unknown as ProjectValue;
  const value = buildProjectValue({
    ...stored,
    edits: stored.edits.map(migrateBarsEdit),
  });
  if (isConflictCopy) {
    const originalHome = parseProjectHome(getOriginalId(id));
    const defaultName = originalHome
      ? `Project ${originalHome.number}`
      : 'Untitled';
    return { ...value, name: formatCopyName(value.name || defaultName) };
  }
  return value;
}
