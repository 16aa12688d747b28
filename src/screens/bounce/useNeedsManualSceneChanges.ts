import { useConnection } from '../../hooks/useConnection';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { ScorePassage } from '../../music/score';
import { writeTargetOf } from '../../workflows/drafts/writeTarget';

/** Whether `passage` is a song and the connected unit has no song mode. MIDI cannot select a scene. */
export function useNeedsManualSceneChanges(passage: ScorePassage): boolean {
  const { units } = useWorkflows();
  const { unit } = useConnection();
  if (passage.kind !== 'song' || !unit?.model) {
    return false;
  }
  return !writeTargetOf(units, unit).hasSongs;
}
