import equal from 'fast-deep-equal';
import { encodeWrite } from '../../formats/backup/restoreFiles';
import {
  holdsSameProject,
  isEmptyProject,
} from '../../formats/project/compareArchives';
import type { ProjectWrite, RestorePlan } from '../../music/restore/plan';
import { planRestore } from '../../music/restore/planRestore';
import type { RestoreRequest, Selection } from '../../music/restore/request';
import { toFailure } from '../../types/errors';
import type { WorkOptions } from '../../types/work';
import {
  readUnitContents,
  type SnapshotOptions,
  type UnitSnapshot,
} from '../backups/readUnitContents';
import type { Context } from '../Context';
import { writeTargetOf } from '../drafts/writeTarget';
import { requireUnit } from '../unit/connectedUnit';
import {
  convertSource,
  type ConvertedSource,
  type RestoreSource,
} from './RestoreSource';

/** The inputs of a plan. Changing the destination or an option needs no further read. */
export interface RestorePreview {
  source: ConvertedSource;
  unit: UnitSnapshot;
}

/** Selects the sounds whose metadata a plan for `selection` needs. */
export function getSnapshotScope(
  source: ConvertedSource,
  selection: Selection,
): SnapshotOptions {
  if (selection.kind === 'everything') {
    return {};
  }
  const tunedProjects =
    selection.kind === 'parts' ? [selection.to ?? selection.from] : [];
  return { candidates: source.contents, tunedProjects };
}

/** Reads the connected unit without stopping its playback. */
export async function previewRestore(
  context: Context,
  original: RestoreSource,
  selection: Selection,
  options?: WorkOptions,
): Promise<RestorePreview> {
  const target = writeTargetOf(context.units, requireUnit(context.link));
  const source = await convertSource(context, original, selection, target);
  const scope = getSnapshotScope(source, selection);
  return {
    source,
    unit: await readUnitContents(context, { ...options, ...scope }),
  };
}

/** Returns the archive for `write`. Throws `unsafeProject` if it fails the checks. */
export function encodePlannedWrite(
  { source, unit }: RestorePreview,
  write: ProjectWrite,
): Uint8Array {
  return encodeWrite(write, { backup: source.files, unit: unit.files }, unit)
    .bytes;
}

/** Detects the differences that the project model does not represent. */
function isWriteForced(preview: RestorePreview, write: ProjectWrite): boolean {
  const { source, unit } = preview;
  if (unit.corruptedProjects.includes(write.to)) {
    return true;
  }
  const sourceFile = source.files[write.from];
  const unitFile = unit.files[write.to];
  if (write.base !== 'backup' || !sourceFile || !unitFile) {
    return false;
  }
  const { sceneLabels } = write.result;
  if (
    Object.keys(sceneLabels).length > 0 &&
    !equal(sceneLabels, unit.projects[write.to]?.sceneLabels)
  ) {
    return true;
  }
  const areBothEmpty = isEmptyProject(sourceFile) && isEmptyProject(unitFile);
  return (
    !areBothEmpty &&
    !holdsSameProject(encodePlannedWrite(preview, write), unitFile.bytes)
  );
}

/** Plans `request`. A project that would fail the checks becomes the plan's refusal. */
export function buildCheckedPlan(
  preview: RestorePreview,
  request: RestoreRequest,
): RestorePlan {
  const plan = planRestore(
    preview.source.contents,
    preview.unit,
    request,
    write => isWriteForced(preview, write),
  );
  try {
    plan.writes.forEach(write => encodePlannedWrite(preview, write));
    return plan;
  } catch (error) {
    return { ...plan, refusal: toFailure(error) };
  }
}
