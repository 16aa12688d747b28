import equal from 'fast-deep-equal';
import type { SceneNumber } from '../../types/ids';
import { clamp, MAX_SCENES, MAX_SONG_POSITIONS } from '../limits';
import type { Project, Scene, SceneLabels } from '../project';
import type { Arrangement, ArrangementChange } from './edit';

type Song = readonly SceneNumber[];

/** The positions from `start` up to `end` became `inserted`. */
interface Splice {
  start: number;
  end: number;
  inserted: Song;
}

export function arrangementOf({
  scenes,
  selectedScene,
  sceneLabels,
  song,
}: Project): Arrangement {
  return { scenes, selectedScene, sceneLabels, song };
}

export function spliceBetween(before: Song, after: Song): Splice {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) {
    start += 1;
  }
  let tail = 0;
  while (
    tail < shorter - start &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return {
    start,
    end: before.length - tail,
    inserted: after.slice(start, after.length - tail),
  };
}

/** Undefined when both changed the same positions. */
function mergeSongs(
  before: Song | null,
  ours: Song | null,
  theirs: Song | null,
): Song | null | undefined {
  if (equal(before, ours) || equal(ours, theirs)) {
    return theirs;
  }
  if (equal(before, theirs)) {
    return ours;
  }
  if (!ours) {
    return undefined;
  }
  const base = before ?? [];
  const splices = [
    spliceBetween(base, ours),
    spliceBetween(base, theirs ?? []),
  ];
  const [first, second] = splices.sort((a, b) => a.start - b.start);
  if (first.end > second.start || first.start === second.start) {
    return undefined;
  }
  return [
    ...base.slice(0, first.start),
    ...first.inserted,
    ...base.slice(first.end, second.start),
    ...second.inserted,
    ...base.slice(second.end),
  ];
}

/** Undefined when both changed the same scene, or both changed how many there are. */
function mergeScenes(
  before: readonly Scene[],
  ours: readonly Scene[],
  theirs: readonly Scene[],
): readonly Scene[] | undefined {
  if (equal(before, ours) || equal(ours, theirs)) {
    return theirs;
  }
  const weResized = ours.length !== before.length;
  if (weResized && theirs.length !== before.length) {
    return undefined;
  }
  const merged = [...theirs];
  for (let index = 0; index < Math.max(before.length, ours.length); index++) {
    if (
      equal(before[index], ours[index]) ||
      equal(ours[index], theirs[index])
    ) {
      continue;
    }
    if (!equal(before[index], theirs[index])) {
      return undefined;
    }
    merged[index] = ours[index];
  }
  return weResized ? merged.slice(0, ours.length) : merged;
}

function mergeLabels(
  before: SceneLabels,
  ours: SceneLabels,
  theirs: SceneLabels,
): SceneLabels {
  if (equal(before, ours)) {
    return theirs;
  }
  const numbers = Object.keys({ ...ours, ...theirs }).map(Number);
  const entries = numbers.map(scene => {
    const label = equal(before[scene], ours[scene])
      ? theirs[scene]
      : ours[scene];
    return [scene, label] as const;
  });
  return Object.fromEntries(entries.filter(([, label]) => label !== undefined));
}

function isPlayable(song: Song, sceneCount: number): boolean {
  const fits = song.length >= 1 && song.length <= MAX_SONG_POSITIONS;
  return fits && song.every(scene => scene <= sceneCount);
}

/** Choosing another scene on the unit is no reason for a conflict. */
export function sameButForSelection(a: Arrangement, b: Arrangement): boolean {
  return equal({ ...a, selectedScene: 1 }, { ...b, selectedScene: 1 });
}

/** Lays a change over an arrangement that may have moved on. Null when the two clash. */
export function mergeArrangement(
  current: Arrangement,
  change: ArrangementChange,
): Arrangement | null {
  const { before, after } = change;
  if (change.renumbers && !sameButForSelection(current, before)) {
    return null;
  }
  const scenes = mergeScenes(before.scenes, after.scenes, current.scenes);
  const song = mergeSongs(before.song, after.song, current.song);
  if (scenes === undefined || song === undefined) {
    return null;
  }
  const sceneCount = Math.max(1, scenes.length);
  if (song !== current.song && song !== null && !isPlayable(song, sceneCount)) {
    return null;
  }
  const selected =
    before.selectedScene === after.selectedScene
      ? current.selectedScene
      : after.selectedScene;
  return {
    scenes,
    song,
    selectedScene: clamp(selected, 1, sceneCount),
    sceneLabels: mergeLabels(
      before.sceneLabels,
      after.sceneLabels,
      current.sceneLabels,
    ),
  };
}

/** The scenes of `after` where the change sets them, and otherwise those of `current`. */
function forceScenes(
  current: readonly Scene[],
  { before, after, renumbers }: ArrangementChange,
): Scene[] {
  if (renumbers || after.scenes.length < before.scenes.length) {
    // A project without stored scenes has an implicit scene 1.
    const addedScenes = current.slice(Math.max(1, before.scenes.length));
    return [...after.scenes, ...addedScenes].slice(0, MAX_SCENES);
  }
  const scenes = after.scenes.map((scene, index) =>
    equal(scene, before.scenes[index]) ? (current[index] ?? scene) : scene,
  );
  return [...scenes, ...current.slice(scenes.length)];
}

/** Like `mergeArrangement`, but `change` wins each conflict. What it does not touch stays as in `current`. */
export function forceArrangement(
  current: Arrangement,
  change: ArrangementChange,
): Arrangement {
  const { before, after, renumbers } = change;
  const scenes = forceScenes(current.scenes, change);
  const mergedSong = renumbers
    ? null
    : mergeSongs(before.song, after.song, current.song);
  const song =
    mergedSong && isPlayable(mergedSong, scenes.length)
      ? mergedSong
      : after.song;
  return { ...after, scenes, song };
}
