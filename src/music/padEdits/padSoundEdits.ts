import type { PadId, Slot } from '../../types/ids';
import { formatSlot } from '../backup';
import type { Edit } from '../edits/edit';
import { padAt, padName } from '../pads';
import type { Project } from '../project';
import type { SoundInfo } from '../sound';
import type { TuningData } from '../tuning/padTrack';
import { planPadOperation, type PadOperation } from './padOperation';

export function planAssignSound(
  project: Project,
  id: PadId,
  slot: Slot,
  sound: SoundInfo,
  tuning: TuningData,
): Edit | null {
  const operation: PadOperation = { kind: 'assign', pad: id, slot, sound };
  const edit = planPadOperation(project, operation, tuning);
  const detail = `${padName(id)} · ${sound.name || formatSlot(slot)}`;
  return edit && { ...edit, title: 'Chose a sound', detail };
}

export function planClearPad(
  project: Project,
  id: PadId,
  tuning: TuningData,
): Edit | null {
  if (padAt(project, id).slot === 0) {
    return null;
  }
  const edit = planPadOperation(project, { kind: 'clear', pads: [id] }, tuning);
  return edit && { ...edit, title: 'Cleared a pad', detail: padName(id) };
}
