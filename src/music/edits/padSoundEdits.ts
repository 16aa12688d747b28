import type { PadId, Slot } from '../../types/ids';
import { formatSlot } from '../backup';
import { MAX_ENVELOPE_VALUE } from '../envelopeTimes';
import {
  clamp,
  MAX_PAN,
  MAX_PITCH,
  MAX_SEMITONES,
  MAX_VOLUME,
} from '../limits';
import { BLANK_PAD, padAt, padName } from '../pads';
import { isNote, listRecordedPatterns, patternAt } from '../patterns';
import type { Pad, PlayMode, Project } from '../project';
import { framesOf, type SoundInfo } from '../sound';
import type { Edit } from './edit';

const PLAY_MODES: readonly PlayMode[] = ['oneshot', 'key', 'legato'];

/** A pad that starts from the settings of `sound`. They may come from any file, so each is clamped. */
export function buildSoundPad(slot: Slot, sound: SoundInfo): Pad {
  const readNumber = (
    key: string,
    fallback: number,
    min: number,
    max: number,
  ): number => {
    const value = sound.settings[key];
    return typeof value === 'number' ? clamp(value, min, max) : fallback;
  };
  const readInteger: typeof readNumber = (...args) =>
    Math.round(readNumber(...args));
  const frameCount = framesOf(sound);
  const trimEnd = readInteger('sample.end', 0, 0, frameCount) || frameCount;
  const trimStart = readInteger('sample.start', 0, 0, Math.max(0, trimEnd - 1));
  const playMode = PLAY_MODES.find(
    mode => mode === sound.settings['sound.playmode'],
  );
  return {
    ...BLANK_PAD,
    slot,
    trimStart,
    trimLength: trimEnd - trimStart,
    playMode: playMode ?? BLANK_PAD.playMode,
    volume: readInteger('sound.amplitude', BLANK_PAD.volume, 0, MAX_VOLUME),
    pitch: readNumber('sound.pitch', 0, -MAX_SEMITONES, MAX_SEMITONES),
    pan: readInteger('sound.pan', 0, -MAX_PAN, MAX_PAN),
    attack: readInteger('envelope.attack', 0, 0, MAX_ENVELOPE_VALUE),
    release: readInteger(
      'envelope.release',
      MAX_ENVELOPE_VALUE,
      0,
      MAX_ENVELOPE_VALUE,
    ),
    root: readInteger('sound.rootnote', BLANK_PAD.root, 0, MAX_PITCH),
  };
}

function hasNotes(project: Project, { group, pad }: PadId): boolean {
  return listRecordedPatterns(project, group).some(id =>
    patternAt(project, id).events.some(
      event => isNote(event) && event.pad === pad,
    ),
  );
}

/** `pad` with the current root of `id` if that has notes, which another root would transpose. */
export function preserveRecordedRoot(
  project: Project,
  id: PadId,
  pad: Pad,
): Pad {
  return hasNotes(project, id)
    ? { ...pad, root: padAt(project, id).root }
    : pad;
}

export function planAssignSound(
  project: Project,
  id: PadId,
  slot: Slot,
  sound: SoundInfo,
): Edit | null {
  const before = padAt(project, id);
  if (before.slot === slot) {
    return null;
  }
  const after = preserveRecordedRoot(project, id, buildSoundPad(slot, sound));
  return {
    title: 'Chose a sound',
    detail: `${padName(id)} · ${sound.name || formatSlot(slot)}`,
    changes: [{ target: 'pad', pad: id, before, after }],
  };
}

export function planClearPad(project: Project, id: PadId): Edit | null {
  const before = padAt(project, id);
  if (before.slot === 0) {
    return null;
  }
  return {
    title: 'Cleared a pad',
    detail: padName(id),
    changes: [{ target: 'pad', pad: id, before, after: BLANK_PAD }],
  };
}
