import { holdsSong } from '../../formats/project/compareArchives';
import { openProject } from '../../formats/project/projectFile';
import { PROJECT_KIND } from '../../formats/sync/SyncRecord';
import { NOTHING_KEPT } from '../../music/keptByApp';
import type { UnitIdentity } from '../../services/DeviceLink';
import {
  idOfHome,
  type ProjectRecord,
  type ProjectId,
} from '../../storage/ProjectStore';
import { hasSyncHistory } from '../../storage/SyncIndex';
import type { ProjectNumber } from '../../types/ids';
import type { Context } from '../Context';
import { loadedFrom, type LoadedProject } from '../drafts/Drafts';
import { getUnitTuningData } from '../drafts/getTuningData';
import { rebaseProject } from '../drafts/rebaseProject';
import { timeNow } from '../stamps';
import { settlePendingWrite, type Reading } from './settlePendingWrite';

/** Edits exist only if the project's previous record is damaged. */
function createUnitProject(
  { drafts }: Context,
  unit: UnitIdentity,
  number: ProjectNumber,
  found: Reading,
): LoadedProject {
  const home = { serial: unit.serial, number };
  const record: ProjectRecord = {
    id: idOfHome(home),
    home,
    name: '',
    model: unit.model,
    firmware: unit.firmware,
    content: found.content,
    kept: NOTHING_KEPT,
    sounds: [],
    pending: null,
    notWritten: null,
    updatedAt: timeNow(),
  };
  return loadedFrom(
    record,
    openProject(found.bytes),
    drafts.getEdits(record.id),
  );
}

/** If storage has lost every copy of the project, puts its staged edits on top of `found`. */
async function recoverMissingFile(
  { content, drafts }: Context,
  id: ProjectId,
  found: Reading,
): Promise<void> {
  const known = drafts.record(id);
  if (!known || (await content.has(known.content))) {
    return;
  }
  if (known.pending && (await content.has(known.pending.intended))) {
    return;
  }
  const record = { ...known, content: found.content, pending: null };
  await drafts.save(
    loadedFrom(record, openProject(found.bytes), drafts.getEdits(id)),
  );
}

/** Whether another install may have the staged edits of project `id`. */
async function hasSharedEdits(
  { drafts, records }: Context,
  id: ProjectId,
): Promise<boolean> {
  return (
    drafts.getEdits(id).length > 0 &&
    hasSyncHistory(records, { kind: PROJECT_KIND, id })
  );
}

export interface Adoption {
  /** Resolves when the adopted project is stored. */
  saved: Promise<void>;
}

async function saveReading(
  { drafts, units }: Context,
  unit: UnitIdentity,
  project: LoadedProject,
): Promise<void> {
  const known = drafts.record(project.record.id);
  if (project.record !== known || known.firmware !== unit.firmware) {
    await drafts.save({
      ...project,
      record: { ...project.record, firmware: unit.firmware },
    });
  }
  if (holdsSong(project.file) && !units.get(unit.serial).holdsSongs) {
    await units.update(unit.serial, { holdsSongs: true });
  }
}

/** Like `adoptReading`, but resolves as soon as `drafts` holds the project in memory. */
export async function beginAdoption(
  context: Context,
  unit: UnitIdentity,
  number: ProjectNumber,
  bytes: Uint8Array,
): Promise<Adoption> {
  const { content, drafts, freshReadings } = context;
  const id = idOfHome({ serial: unit.serial, number });
  const found = { bytes, content: await content.put(bytes) };
  const isShared = await hasSharedEdits(context, id);
  await recoverMissingFile(context, id, found);
  await drafts.load(id);
  const known = drafts.record(id);
  let project: LoadedProject;
  if (!known) {
    project = createUnitProject(context, unit, number, found);
  } else if (known.pending) {
    const intended = await content.get(known.pending.intended);
    const unsettled = drafts.current(id);
    const tuning = getUnitTuningData(context, unit.serial);
    project = settlePendingWrite(
      unsettled,
      known.pending,
      intended,
      found,
      tuning,
    );
    // Settling can merge an archive that is neither the stored nor the found one.
    const settledContent = await content.put(project.file.bytes);
    if (drafts.current(id) !== unsettled) {
      // Saving `project` would drop the change that was made during the await.
      return beginAdoption(context, unit, number, bytes);
    }
    project = {
      ...project,
      record: { ...project.record, content: settledContent },
    };
  } else if (found.content === known.content) {
    project = drafts.current(id);
  } else {
    const file = openProject(bytes);
    project = rebaseProject(context, drafts.current(id), file, found.content, {
      isShared,
    });
  }
  freshReadings.addProject(id);
  return { saved: saveReading(context, unit, project) };
}

/**
 * Makes bytes just read from a unit the stored version of their project, with its staged edits
 * on top. Every read goes through here, so an unproved write is settled by whichever comes first.
 * Call it while holding the link, so that no write comes between the read and this.
 */
export async function adoptReading(
  context: Context,
  unit: UnitIdentity,
  number: ProjectNumber,
  bytes: Uint8Array,
): Promise<void> {
  const { saved } = await beginAdoption(context, unit, number, bytes);
  await saved;
}
