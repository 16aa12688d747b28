import type { MidiPitch } from '../../types/units';
import { OCTAVE } from '../chords/chords';
import { isSameSound } from '../compare/isSameSound';
import { getRhythmKey } from '../edits/padEvents';
import { MAX_PITCH } from '../limits';
import type { Note } from '../project';
import { hasSimilarTrim, isMultiSample, type PadTrack } from './padTrack';

// A note shift is the semitones to add to the notes of track `from`, so that they play right on
// the pad of track `to`.

function hasSameAudio(from: PadTrack, to: PadTrack): boolean {
  const hasSameSound =
    from.sound || to.sound
      ? isSameSound(from.sound, to.sound)
      : from.pad.slot === to.pad.slot;
  const isOtherSlice =
    (from.isSlice || to.isSlice) && !hasSimilarTrim(from.pad, to.pad);
  return hasSameSound && !isOtherSlice;
}

export function hasSameTuning(from: PadTrack, to: PadTrack): boolean {
  return from.pad.root === to.pad.root && hasSameAudio(from, to);
}

function hasOnlyPitch({ notes }: PadTrack, pitch: MidiPitch): boolean {
  return notes.every(note => note.pitch === pitch);
}

export function hasMelody(track: PadTrack): boolean {
  return !hasOnlyPitch(track, track.pad.root);
}

/** Infinite if a shifted note leaves the MIDI range. */
function sumRootDistances(
  notes: readonly Note[],
  shift: number,
  root: MidiPitch,
): number {
  return notes.reduce((sum, note) => {
    const pitch = note.pitch + shift;
    const isInRange = pitch >= 0 && pitch <= MAX_PITCH;
    return isInRange ? sum + Math.abs(pitch - root) : Infinity;
  }, 0);
}

/** Keeps the key. The melody follows the new sound into its octave if that brings it closer to the root. */
function chooseMelodyShift(from: PadTrack, to: PadTrack): number {
  const samePitchShift = to.rootOffset - from.rootOffset;
  const soundInterval = to.pad.root - from.pad.root - samePitchShift;
  const octaveShift =
    samePitchShift + OCTAVE * Math.round(soundInterval / OCTAVE);
  const isOctaveCloser =
    sumRootDistances(from.notes, octaveShift, to.pad.root) <
    sumRootDistances(from.notes, samePitchShift, to.pad.root);
  return isOctaveCloser ? octaveShift : samePitchShift;
}

/** Plain hits stay at the root, and a melody stays in its key. The notes of `to` are ignored. */
export function chooseNoteShift(from: PadTrack, to: PadTrack): number {
  if (hasOnlyPitch(from, to.pad.root)) {
    return 0;
  }
  if (isMultiSample(to.sound)) {
    return to.rootOffset - from.rootOffset;
  }
  if (!hasMelody(from) || hasSameAudio(from, to)) {
    return to.pad.root - from.pad.root;
  }
  return chooseMelodyShift(from, to);
}

function collectNoteKeys({ notes }: PadTrack, shift: number): Set<string> {
  return new Set(
    notes.map(note => `${getRhythmKey(note)}/${note.pitch + shift}`),
  );
}

/**
 * Finds the shift between two versions of a track from their notes, because the app shifts notes
 * when it changes a pad and the unit does not. Returns null if most of the notes differ.
 */
export function findNoteShift(from: PadTrack, to: PadTrack): number | null {
  if (to.notes.length === 0) {
    return null;
  }
  const candidates = new Set([
    chooseNoteShift(from, to),
    0,
    to.pad.root - from.pad.root,
    -chooseNoteShift(to, from),
  ]);
  const expectedKeys = collectNoteKeys(to, 0);
  let bestShift: number | null = null;
  let bestCount = 0;
  for (const shift of candidates) {
    const keys = [...collectNoteKeys(from, shift)];
    const matchCount = keys.filter(key => expectedKeys.has(key)).length;
    const isMajority =
      matchCount > Math.min(keys.length, expectedKeys.size) / 2;
    if (isMajority && matchCount > bestCount) {
      bestShift = shift;
      bestCount = matchCount;
    }
  }
  return bestShift;
}

/** For tracks that may or may not be versions of each other. */
export function getNoteShift(from: PadTrack, to: PadTrack): number {
  const hasSameRoot =
    from.pad.root === to.pad.root && from.rootOffset === to.rootOffset;
  if (hasSameRoot) {
    return 0;
  }
  return findNoteShift(from, to) ?? chooseNoteShift(from, to);
}
