import { formatSlot } from '../../music/backup';
import { extractKept, keptOf } from '../../music/keptByApp';
import type { ProjectWrite, RestorePlan } from '../../music/restore/plan';
import { getRetainedReferences } from '../../music/restore/slotReferences';
import type {
  FrameMapChange,
  ProjectChange,
  RestoreJournal,
  SoundChange,
} from '../../storage/RestoreStore';
import type { StoredSound } from '../../storage/SoundStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import type { Context } from '../Context';
import { encodePlannedWrite, type RestorePreview } from './previewRestore';

/** Returns the sound of `sounds` in `slot`. A sound without a stored copy must never be deleted. */
export function requireStoredSound(
  sounds: readonly StoredSound[],
  slot: Slot,
): StoredSound {
  const sound = sounds.find(candidate => candidate.slot === slot);
  if (!sound) {
    throw new AppError(
      'damagedSound',
      `Sound ${formatSlot(slot)} could not be backed up, so nothing was replaced. Try again, or delete that sound first.`,
    );
  }
  return sound;
}

function buildSoundChanges(
  { removals, updates, uploads }: RestorePlan,
  sourceSounds: readonly StoredSound[],
  unitSounds: readonly StoredSound[],
): SoundChange[] {
  const changesBySlot = new Map<Slot, SoundChange>();
  for (const slot of removals) {
    changesBySlot.set(slot, {
      slot,
      before: requireStoredSound(unitSounds, slot),
      after: null,
    });
  }
  for (const { slot, changes } of updates) {
    const before = requireStoredSound(unitSounds, slot);
    const { name = before.info.name, ...changedSettings } = changes;
    const settings = { ...before.info.settings, ...changedSettings };
    const after = { ...before, info: { ...before.info, name, settings } };
    changesBySlot.set(slot, { slot, before, after });
  }
  for (const { from, to: slot, sound: info } of uploads) {
    const { content } = requireStoredSound(sourceSounds, from);
    const before = changesBySlot.get(slot)?.before ?? null;
    changesBySlot.set(slot, { slot, before, after: { slot, info, content } });
  }
  return [...changesBySlot.values()];
}

async function buildProjectChange(
  { content }: Context,
  preview: RestorePreview,
  write: ProjectWrite,
): Promise<ProjectChange> {
  const { files, projects, hasSongs } = preview.unit;
  const file = files[write.to];
  const project = projects[write.to];
  const before =
    file && project
      ? {
          content: await content.put(file.bytes),
          kept: extractKept(project, file.project),
        }
      : null;
  const after = {
    content: await content.put(encodePlannedWrite(preview, write)),
    kept: keptOf(write.result, hasSongs),
  };
  return { number: write.to, before, after, isPartial: write.base === 'unit' };
}

/** `unitSounds` must hold a stored copy of every sound that `plan` removes or updates. */
export async function buildJournal(
  context: Context,
  preview: RestorePreview,
  plan: RestorePlan,
  unitSounds: readonly StoredSound[],
): Promise<RestoreJournal> {
  const sounds = buildSoundChanges(
    plan,
    preview.source.original.sounds,
    unitSounds,
  );
  const references = getRetainedReferences(preview.unit.projects, []);
  return {
    sounds,
    projects: await Promise.all(
      plan.writes.map(write => buildProjectChange(context, preview, write)),
    ),
    priorReferences: Object.fromEntries(
      sounds.map(({ slot }) => [slot, references.get(slot)]),
    ),
  };
}

function invertChange<
  Change extends ProjectChange | SoundChange | FrameMapChange,
>(change: Change): Change {
  return { ...change, before: change.after, after: change.before };
}

/** Returns the journal that undoes `journal`. Projects outside `startedProjects` are omitted. */
export function invertJournal(
  journal: RestoreJournal,
  startedProjects: readonly ProjectNumber[],
): RestoreJournal {
  const projects = journal.projects.filter(({ number }) =>
    startedProjects.includes(number),
  );
  return {
    ...journal,
    projects: projects.map(invertChange),
    sounds: journal.sounds.map(invertChange),
    frameMaps: journal.frameMaps && invertChange(journal.frameMaps),
  };
}
