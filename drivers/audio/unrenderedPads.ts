import { isSupertone, padAt } from '../../src/music/pads';
import { isNote } from '../../src/music/patterns';
import { buildTimeline, type Part } from '../../src/music/timeline';
import type {
  RenderRequest,
  UnrenderedPad,
} from '../../src/services/AudioEngine';
import type { PadId } from '../../src/types/ids';

function listDistinctParts({ project, passage }: RenderRequest): Part[] {
  const { sections } = buildTimeline(project, passage);
  const parts = sections.flatMap(section => section.parts);
  const byUse = new Map(parts.map(part => [`${part.id} ${part.length}`, part]));
  return [...byUse.values()];
}

function hasNotesOnPad(part: Part, { group, pad }: PadId): boolean {
  return (
    part.group === group &&
    part.pattern.events.some(
      event => isNote(event) && event.pad === pad && event.tick < part.length,
    )
  );
}

export function listUnrenderedPads(request: RenderRequest): UnrenderedPad[] {
  const soundless = request.pads.flatMap((id): UnrenderedPad[] => {
    const pad = padAt(request.project, id);
    const cause = isSupertone(pad) ? 'supertone' : 'missingSound';
    return pad.slot === 0 || request.sounds.has(pad.slot)
      ? []
      : [{ ...id, slot: pad.slot, cause }];
  });
  const parts = soundless.length > 0 ? listDistinctParts(request) : [];
  return soundless.filter(id => parts.some(part => hasNotesOnPad(part, id)));
}
