import { count, listed } from '../../text/quantities';
import {
  GROUPS,
  type Group,
  type PadId,
  type SceneNumber,
} from '../../types/ids';
import type { MidiPitch, Ticks } from '../../types/units';
import { applyChanges } from '../edits/applyEdit';
import { chainChanges } from '../edits/chainChanges';
import type { Change, Edit } from '../edits/edit';
import { clamp, LAST_TICK } from '../limits';
import { getEndTick } from '../notes/editScope';
import { buildGrid, type Snap } from '../notes/grid';
import { MIN_SWING_PERCENT, quantiseNotes } from '../notes/quantise';
import { buildNoteWriteChanges, type NoteWrite } from '../notes/writeNotes';
import { padAt } from '../pads';
import { patternAt, patternId } from '../patterns';
import type { Note, Project } from '../project';
import { getScene } from '../scenes';

export interface RecordingOptions {
  hasCountIn: boolean;
  hasMetronome: boolean;
  /** False replaces the notes of the recorded group's pattern. */
  isOverdub: boolean;
  quantiseSnap: Snap;
}

export interface PlayedNote {
  pad: PadId;
  /** Defaults to the pad's root. */
  pitch?: MidiPitch;
  /** From the start of the scene. */
  tick: Ticks;
  length: Ticks;
  velocity: number;
}

export interface TakeRequest {
  sceneNumber: SceneNumber;
  /** Pads of other groups are overdubbed into their own patterns. */
  group: Group;
  options: RecordingOptions;
}

export interface NoteTake extends TakeRequest {
  notes: readonly PlayedNote[];
}

/** The take's notes in `group`, wrapped into that group's pattern, which may repeat within the scene. */
function buildGroupWrite(
  project: Project,
  take: NoteTake,
  group: Group,
): NoteWrite {
  const { patterns, signature } = getScene(project, take.sceneNumber);
  const { isOverdub, quantiseSnap } = take.options;
  const pattern = patternAt(project, patternId(group, patterns[group]));
  const endTick = getEndTick(pattern, signature);
  const notes = take.notes
    .filter(note => note.pad.group === group)
    .map(({ pad, pitch, tick, length, velocity }): Note => ({
      kind: 'note',
      tick: tick % endTick,
      pad: pad.pad,
      pitch: pitch ?? padAt(project, pad).root,
      velocity,
      length: clamp(length, 1, Math.min(endTick, LAST_TICK)),
      spare: 0,
    }));
  const quantiseOptions = {
    grid: buildGrid(quantiseSnap, signature),
    strengthPercent: 100,
    swingPercent: MIN_SWING_PERCENT,
  };
  return {
    notes:
      quantiseSnap === 'off'
        ? notes
        : quantiseNotes(notes, quantiseOptions, endTick),
    bars: pattern.bars,
    keepsNotes: isOverdub || group !== take.group,
  };
}

function buildChanges(
  project: Project,
  take: NoteTake,
  groups: readonly Group[],
): Change[] {
  return chainChanges(
    project,
    groups.map(
      group => current =>
        buildNoteWriteChanges(
          current,
          take.sceneNumber,
          group,
          buildGroupWrite(current, take, group),
        ),
    ),
  );
}

function listPlayedGroups({ notes }: NoteTake): Group[] {
  return GROUPS.filter(group => notes.some(note => note.pad.group === group));
}

/** What is heard while `take` is being recorded. Without overdub, the old notes are silent from the start. */
export function buildMonitorChanges(
  project: Project,
  take: NoteTake,
): Change[] {
  const groups = new Set([take.group, ...listPlayedGroups(take)]);
  return buildChanges(project, take, [...groups]);
}

/** Null for a take without notes. A group in which nothing was played is never changed. */
export function planTake(project: Project, take: NoteTake): Edit | null {
  const groups = listPlayedGroups(take);
  if (groups.length === 0) {
    return null;
  }
  return {
    title: `Recorded ${count(take.notes.length, 'note')}`,
    detail: `Scene ${take.sceneNumber} · ${listed(groups)}`,
    changes: buildChanges(project, take, groups),
  };
}

/**
 * `project` with the notes of `take` as its only events. Only the patterns that were played into
 * remain, so a longer pattern in another group does not make the take repeat.
 */
export function isolateTake(project: Project, take: NoteTake): Project {
  const scene = getScene(project, take.sceneNumber);
  const groups = listPlayedGroups(take);
  const ids = groups.map(group => patternId(group, scene.patterns[group]));
  const patterns = Object.fromEntries(
    ids.map(id => [id, { bars: patternAt(project, id).bars, events: [] }]),
  );
  const emptyProject = { ...project, patterns };
  return (
    applyChanges(emptyProject, buildChanges(emptyProject, take, groups)) ??
    emptyProject
  );
}
