import type { PadId } from '../../types/ids';
import { ALL_PADS, getPadIndex, hasPad } from '../pads';
import type { Project } from '../project';
import { getNoteShift } from '../tuning/noteShift';
import { listPadTracks } from '../tuning/padTrack';
import { shiftNotes } from '../tuning/shiftNotes';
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
  { source, target }: ProjectPair,
  restoredPads: readonly PadId[],
  playedPads: readonly PadId[],
): AlignedProjects {
  const sourceTuning = { ...unit.tuning, sounds: backup.sounds };
  const sourceTracks = listPadTracks(source, sourceTuning);
  const targetTracks = listPadTracks(target, unit.tuning);
  const targetShifts = ALL_PADS.map((id, index) =>
    hasPad(restoredPads, id)
      ? getNoteShift(targetTracks[index], sourceTracks[index])
      : 0,
  );
  const sourceShifts = ALL_PADS.map((id, index) =>
    hasPad(playedPads, id) && !hasPad(restoredPads, id)
      ? getNoteShift(sourceTracks[index], targetTracks[index])
      : 0,
  );
  return {
    source: shiftNotes(source, id => sourceShifts[getPadIndex(id)]),
    target: shiftNotes(target, id => targetShifts[getPadIndex(id)]),
    shiftedPads: ALL_PADS.filter(
      (_, index) => sourceShifts[index] !== 0 || targetShifts[index] !== 0,
    ),
  };
}
