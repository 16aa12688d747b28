import { openProject } from '../../formats/project/projectFile';
import { NOTHING_KEPT, type KeptByApp } from '../../music/keptByApp';
import type { Target } from '../../music/models';
import type { ProjectRecord } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { Context } from '../Context';
import { loadedFrom } from '../drafts/Drafts';
import { newId, timeNow } from '../stamps';

interface LocalProjectSource extends Target {
  name: string;
  /** The project archive. */
  bytes: Uint8Array;
  sounds: readonly StoredSound[];
  kept?: KeptByApp;
}

/** Creates a project that exists only in the app and has its own sounds. */
export async function createLocalProject(
  { content, drafts }: Context,
  source: LocalProjectSource,
): Promise<ProjectRecord> {
  const file = openProject(source.bytes);
  const record: ProjectRecord = {
    id: newId(),
    home: null,
    name: source.name,
    model: source.model,
    firmware: source.firmware,
    content: await content.put(file.bytes),
    kept: source.kept ?? NOTHING_KEPT,
    sounds: source.sounds.map(sound => ({
      slot: sound.slot,
      info: sound.info,
      content: sound.content,
    })),
    pending: null,
    notWritten: null,
    updatedAt: timeNow(),
  };
  await drafts.addProject(loadedFrom(record, file, []));
  return record;
}
