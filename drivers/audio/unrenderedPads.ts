import { byGroup } from '../../src/music/groups';
import { isSupertone, padAt } from '../../src/music/pads';
import { isNote } from '../../src/music/patterns';
import { listGroupEvents } from '../../src/music/playedParts';
import { buildTimeline } from '../../src/music/timeline';
import type {
  RenderRequest,
  UnrenderedPad,
} from '../../src/services/AudioEngine';

export function listUnrenderedPads({
  project,
  passage,
  pads,
  sounds,
}: RenderRequest): UnrenderedPad[] {
  const candidates = pads.flatMap((id): UnrenderedPad[] => {
    const pad = padAt(project, id);
    const cause = isSupertone(pad) ? 'supertone' : 'missingSound';
    return pad.slot === 0 || sounds.has(pad.slot)
      ? []
      : [{ ...id, slot: pad.slot, cause }];
  });
  if (candidates.length === 0) {
    return [];
  }
  const timeline = buildTimeline(project, passage);
  const notes = byGroup(group =>
    listGroupEvents(timeline, group).filter(isNote),
  );
  return candidates.filter(({ group, pad }) =>
    notes[group].some(note => note.pad === pad),
  );
}
