import isEqual from 'fast-deep-equal';
import type { PadId } from '../types/ids';
import type { Ticks } from '../types/units';
import type { BySlot } from './backup';
import { scenesOf } from './blankProject';
import { byGroup } from './groups';
import { clamp } from './limits';
import { listGroupEvents } from './playedParts';
import { ALL_PADS, getPadSoundName, PAD_NUMBERS, padAt, padName } from './pads';
import { isNote } from './patterns';
import type { Note, Project, TimeSignature } from './project';
import { getSceneName } from './scenes';
import { placeEvents, type Passage, type Timeline } from './timeline';

export type ScorePassage = Extract<Passage, { kind: 'scene' | 'song' }>;

/** A scene or the song, with the names that an export needs. Plain JSON. */
export interface Score {
  title: string;
  project: Project;
  passage: ScorePassage;
  sounds: BySlot<{ name: string }>;
}

export interface PadTrack {
  pad: PadId;
  /** Such as "A7 dry snare". */
  name: string;
  /** In tick order, with ticks counted from the start of the timeline. */
  notes: Note[];
}

export function getPassageName(
  project: Project,
  passage: ScorePassage,
): string {
  return passage.kind === 'song'
    ? 'Song'
    : getSceneName(project, passage.scene);
}

/** Spells out the dot and enter keys, whose symbols DAWs and file systems handle poorly. */
export function toAsciiLabel(label: string): string {
  return label.replace('.', '-dot').replace('↵', '-enter');
}

/** The pads that have at least one note in `timeline`. */
export function listPlayingPads(timeline: Timeline): PadId[] {
  const padNumbersByGroup = byGroup(group => {
    const notes = listGroupEvents(timeline, group).filter(isNote);
    return new Set(notes.map(note => note.pad));
  });
  return ALL_PADS.filter(({ group, pad }) => padNumbersByGroup[group].has(pad));
}

/** One track for each pad that has notes, with pattern repeats unrolled. */
export function listPadTracks(
  { project, sounds }: Score,
  timeline: Timeline,
): PadTrack[] {
  const notesByGroup = byGroup(() => PAD_NUMBERS.map((): Note[] => []));
  for (const { tick, event, pass } of placeEvents(timeline)) {
    if (isNote(event)) {
      notesByGroup[pass.part.group][event.pad - 1]?.push({ ...event, tick });
    }
  }
  return ALL_PADS.map(pad => ({
    pad,
    name: `${toAsciiLabel(padName(pad))} ${getPadSoundName(padAt(project, pad), sounds)}`.trim(),
    notes: notesByGroup[pad.group][pad.pad - 1],
  })).filter(track => track.notes.length > 0);
}

/** The first time signature and each change of it. */
export function listSignatureChanges({
  sections,
}: Timeline): { tick: Ticks; signature: TimeSignature }[] {
  return sections
    .filter(
      (section, index) =>
        !isEqual(section.signature, sections[index - 1]?.signature),
    )
    .map(({ start, signature }) => ({ tick: start, signature }));
}

export function listSceneMarkers(
  project: Project,
  { sections }: Timeline,
): { tick: Ticks; name: string }[] {
  return sections.flatMap(({ start, scene }) =>
    scene === null ? [] : [{ tick: start, name: getSceneName(project, scene) }],
  );
}

/** Falls back to a scene that exists, since the song or a scene may be only a staged edit. */
export function resolvePassage(
  project: Project,
  passage: ScorePassage | undefined,
): ScorePassage {
  if (passage?.kind === 'song' && project.song) {
    return passage;
  }
  const scene =
    passage?.kind === 'scene' ? passage.scene : project.selectedScene;
  return { kind: 'scene', scene: clamp(scene, 1, scenesOf(project).length) };
}
