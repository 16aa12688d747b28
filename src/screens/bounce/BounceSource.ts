import type { Project } from '../../music/project';
import {
  getPassageName,
  type Score,
  type ScorePassage,
} from '../../music/score';
import { slotsUsed } from '../../music/pads';
import type { ProjectNumber } from '../../types/ids';
import type { LoadedBackup } from '../../workflows/backups/loadBackup';
import type { SoundOwner } from '../../workflows/sounds/ProjectSounds';

/** A project that can be bounced or exported, wherever it is stored. */
export interface BounceSource {
  name: string;
  stored: Project;
  staged: Project;
  stagedEditCount: number;
  sounds: Score['sounds'];
  soundOwner: SoundOwner;
}

export function buildScore(
  { name, sounds }: BounceSource,
  project: Project,
  passage: ScorePassage,
): Score {
  const usedSounds = slotsUsed(project).flatMap(slot => {
    const sound = sounds[slot];
    return sound ? [[slot, { name: sound.name }]] : [];
  });
  return {
    title: `${name} - ${getPassageName(project, passage)}`,
    project,
    passage,
    sounds: Object.fromEntries(usedSounds),
  };
}

export function getBackupSource(
  { record, contents }: LoadedBackup,
  projectNumber: ProjectNumber,
  project: Project,
): BounceSource {
  return {
    name: `Project ${projectNumber}`,
    stored: project,
    staged: project,
    stagedEditCount: 0,
    sounds: contents.sounds,
    soundOwner: { home: null, sounds: record.sounds },
  };
}
