import { getNumberedEntries } from '../../music/backup';
import {
  compareBackups,
  type BackupSide,
} from '../../music/compare/compareBackups';
import type { Comparison } from '../../music/compare/comparison';
import { isDescribed } from '../../music/compare/isSameSound';
import type { BackupId } from '../../storage/BackupStore';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { loadBackup } from './loadBackup';
import { readUnitContents } from './readUnitContents';

export type CompareTarget = { kind: 'unit' } | { kind: 'backup'; id: BackupId };

async function loadBackupSide(
  context: Context,
  id: BackupId,
  where: string,
): Promise<BackupSide> {
  const { record, contents } = await loadBackup(context, id);
  return { ...contents, kind: record.kind, where };
}

async function readUnitSide(
  context: Context,
  options: WorkOptions,
): Promise<BackupSide> {
  const { projects, sounds } = await readUnitContents(context, options);
  const describedSounds = getNumberedEntries(sounds).flatMap(([slot, sound]) =>
    isDescribed(sound) ? [[slot, sound] as const] : [],
  );
  return {
    kind: 'system',
    projects,
    sounds: Object.fromEntries(describedSounds),
    where: 'on the unit',
  };
}

export async function compareBackup(
  context: Context,
  id: BackupId,
  target: CompareTarget,
  options: WorkOptions,
): Promise<Comparison> {
  const first = await loadBackupSide(context, id, 'in this backup');
  const second =
    target.kind === 'unit'
      ? await readUnitSide(context, options)
      : await loadBackupSide(context, target.id, 'in the other');
  return compareBackups(first, second);
}
