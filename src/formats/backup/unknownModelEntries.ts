import { NEWEST_FIRMWARE } from '../../music/models';
import { MODELS, type ProjectNumber } from '../../types/ids';
import { checkProject, isSafeProject } from '../project/checkProject';
import { createProjectEntry, type BackupEntry } from './backupEntries';

const UNCHECKED_DIRECTORY = '/unchecked';

/** An archive that fails the checks of every known model is kept where no tool will load it. */
export function createUnknownModelEntry(
  number: ProjectNumber,
  bytes: Uint8Array,
): BackupEntry {
  const target = MODELS.map(model => ({
    model,
    firmware: NEWEST_FIRMWARE[model],
  })).find(candidate => isSafeProject(bytes, candidate));
  return target
    ? createProjectEntry(
        number,
        checkProject(bytes, { target, original: bytes }),
      )
    : { name: `${UNCHECKED_DIRECTORY}/project ${number}.tar`, content: bytes };
}

export function isUncheckedEntry({ name }: BackupEntry): boolean {
  return name.startsWith(UNCHECKED_DIRECTORY);
}
