import type { PadId } from '../../types/ids';
import { ALL_PADS, hasPad } from '../pads';
import type { Project } from '../project';
import { getNoteShift } from '../tuning/noteShift';
import { getPadTrack } from '../tuning/padTrack';
import { shiftPadNotes } from '../tuning/shiftNotes';
import type { PlanInput } from './request';

interface ProjectPair {
  /** The backup's project. */
  source: Project;
  /** The unit's project. */
  target: Project;
}

interface AlignedProjects extends ProjectPair {
  shiftedPads: PadId[];
}

/**
 * Shifts notes to suit the pads that will play them: the target's notes on `restoredPads`, and
 * the source's notes on the other `playedPads`.
 */
export function alignNotes(
  { backup, unit }: PlanInput,
  projects: ProjectPair,
  restoredPads: readonly PadId[],
  playedPads: readonly PadId[],
): AlignedProjects {
  const sourceTuning = { ...unit.tuning, sounds: backup.sounds };
  let { source, target } = projects;
  const shiftedPads: PadId[] = [];
  for (const id of ALL_PADS) {
    const sourceTrack = getPadTrack(projects.source, id, sourceTuning);
    const targetTrack = getPadTrack(projects.target, id, unit.tuning);
    let semitones = 0;
    if (hasPad(restoredPads, id)) {
      semitones = getNoteShift(targetTrack, sourceTrack);
      target = shiftPadNotes(target, id, semitones);
    } else if (hasPad(playedPads, id)) {
      semitones = getNoteShift(sourceTrack, targetTrack);
      source = shiftPadNotes(source, id, semitones);
    }
    if (semitones !== 0) {
      shiftedPads.push(id);
    }
  }
  return { source, target, shiftedPads };
}
