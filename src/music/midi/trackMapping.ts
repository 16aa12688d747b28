import {
  GROUPS,
  type Group,
  type PadId,
  type PadNumber,
} from '../../types/ids';
import type { MidiPitch } from '../../types/units';
import { ALL_PADS, mapNote, padName, PADS_IN_NOTE_ORDER } from '../pads';
import { toAsciiLabel } from '../score';
import { findFamilyByName } from './drumFamilies';
import type { MidiNote, MidiSong, MidiTrack } from './midiSong';

const GENERAL_MIDI_DRUM_CHANNEL = 10;

/** Each pitch hits a pad at that pad's root. A pitch without a pad is omitted. */
export interface DrumMapping {
  kind: 'drums';
  padsByPitch: Readonly<Partial<Record<MidiPitch, PadNumber>>>;
}

export interface MelodyMapping {
  kind: 'melody';
  pad: PadNumber;
  /** Semitones. */
  transposition: number;
}

export type TrackMapping = DrumMapping | MelodyMapping;

/** The sound names of one group, by pad number minus one. Null for an empty pad. */
export type PadSoundNames = readonly (string | null)[];

const getGroupANote = (pad: PadNumber): MidiPitch =>
  mapNote({ group: 'A', pad });

export function countNotesByPitch(
  notes: readonly MidiNote[],
): Map<MidiPitch, number> {
  const noteCounts = new Map<MidiPitch, number>();
  for (const { pitch } of notes) {
    noteCounts.set(pitch, (noteCounts.get(pitch) ?? 0) + 1);
  }
  return noteCounts;
}

/** The pad that a track is named after, as in the files that the app writes. */
function findNamedPad({ name, channel }: MidiTrack): PadId | undefined {
  return ALL_PADS.find(
    id =>
      name.startsWith(`${toAsciiLabel(padName(id))} `) &&
      GROUPS[channel - 1] === id.group,
  );
}

export function isDrumTrack(track: MidiTrack): boolean {
  const hasDrumName = /drum|\bperc|\bkit\b|\bbeat/i.test(track.name);
  return (
    track.channel === GENERAL_MIDI_DRUM_CHANNEL ||
    (hasDrumName && !findNamedPad(track))
  );
}

/** Matches drums to pads by sound name. The others take the remaining pads, the most played first. */
export function suggestDrumMapping(
  track: MidiTrack,
  soundNames: PadSoundNames,
): DrumMapping {
  const pitches = [...countNotesByPitch(track.notes)]
    .sort(
      ([pitchA, countA], [pitchB, countB]) =>
        countB - countA || pitchA - pitchB,
    )
    .map(([pitch]) => pitch);
  const padsByPitch: Record<MidiPitch, PadNumber> = {};
  const isUnused = (pad: PadNumber): boolean =>
    !Object.values(padsByPitch).includes(pad);
  const hasSound = (pad: PadNumber): boolean => soundNames[pad - 1] !== null;

  function isSameFamily(pad: PadNumber, pitch: MidiPitch): boolean {
    const family = findFamilyByName(soundNames[pad - 1] ?? '');
    return family?.pitches.includes(pitch) ?? false;
  }

  function assignPads(
    isEligible: (pad: PadNumber, pitch: MidiPitch) => boolean,
  ): void {
    for (const pitch of pitches.filter(candidate => !padsByPitch[candidate])) {
      const pad = PADS_IN_NOTE_ORDER.find(candidate =>
        isEligible(candidate, pitch),
      );
      if (pad) {
        padsByPitch[pitch] = pad;
      }
    }
  }

  const isUnusedMapPad = (pad: PadNumber, pitch: MidiPitch): boolean =>
    isUnused(pad) && getGroupANote(pad) === pitch;
  assignPads((pad, pitch) => isSameFamily(pad, pitch) && isUnused(pad));
  assignPads(isSameFamily);
  assignPads((pad, pitch) => hasSound(pad) && isUnusedMapPad(pad, pitch));
  assignPads(pad => hasSound(pad) && isUnused(pad));
  assignPads(isUnusedMapPad);
  assignPads(isUnused);
  return { kind: 'drums', padsByPitch };
}

/** Prefers the pad that the track is named after, then a sound of the track's kind: its drum, or no drum. */
export function suggestMelodyMapping(
  track: MidiTrack,
  soundNames: PadSoundNames,
): MelodyMapping {
  const trackFamily = findFamilyByName(track.name);
  const soundPads = PADS_IN_NOTE_ORDER.filter(
    pad => soundNames[pad - 1] !== null,
  );
  const matchingPad = soundPads.find(
    pad => findFamilyByName(soundNames[pad - 1] ?? '') === trackFamily,
  );
  const pad =
    findNamedPad(track)?.pad ??
    matchingPad ??
    soundPads[0] ??
    PADS_IN_NOTE_ORDER[0];
  return { kind: 'melody', pad, transposition: 0 };
}

/** Whether `track` is from a file that the app wrote, and `pad` has no other sound than it had then. */
function returnsToOwnSound(
  track: MidiTrack,
  pad: PadNumber,
  soundNames: PadSoundNames,
): boolean {
  const soundName = soundNames[pad - 1];
  return (
    findNamedPad(track) !== undefined &&
    (soundName === null || track.name.endsWith(` ${soundName}`))
  );
}

export function suggestMapping(
  track: MidiTrack,
  soundNames: PadSoundNames,
): TrackMapping {
  if (isDrumTrack(track)) {
    return suggestDrumMapping(track, soundNames);
  }
  const melody = suggestMelodyMapping(track, soundNames);
  const { pitch } = track.notes[0];
  const isSingleDrum =
    findFamilyByName(track.name) !== undefined &&
    track.notes.every(note => note.pitch === pitch);
  // The pitch of a drum's hits was the root of another sound, and would detune this one.
  return isSingleDrum && !returnsToOwnSound(track, melody.pad, soundNames)
    ? { kind: 'drums', padsByPitch: { [pitch]: melody.pad } }
    : melody;
}

/** One group's tracks of a file that the app wrote. Otherwise one track: drums for group A, a melody for the rest. */
export function suggestTracks({ tracks }: MidiSong, group: Group): MidiTrack[] {
  for (const sourceGroup of [group, ...GROUPS]) {
    const padTracks = tracks.filter(
      track => findNamedPad(track)?.group === sourceGroup,
    );
    if (padTracks.length > 0) {
      return padTracks;
    }
  }
  const prefersDrums = group === 'A';
  return [
    tracks.find(track => isDrumTrack(track) === prefersDrums) ?? tracks[0],
  ];
}
