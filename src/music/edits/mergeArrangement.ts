import equal from 'fast-deep-equal';
import type { SceneNumber } from '../../types/ids';
import { clamp, MAX_SCENES, MAX_SONG_POSITIONS, numbersUpTo } from '../limits';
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

/** The scenes that `change` adds to the song or labels. */
function listReferencedScenes({
  before,
  after,
}: ArrangementChange): SceneNumber[] {
  const { inserted } = spliceBetween(before.song ?? [], after.song ?? []);
  const labelledScenes = numbersUpTo(after.scenes.length).filter(
    number => !equal(before.sceneLabels[number], after.sceneLabels[number]),
  );
  return [...inserted, ...labelledScenes];
}

/** Scenes have no ids, so scene `number` of `from` is recognized in `to` by its pattern numbers. */
function hasSceneMoved(
  from: readonly Scene[],
  to: readonly Scene[],
  number: SceneNumber,
): boolean {
  const scene = from[number - 1];
  return (
    !equal(scene, to[number - 1]) &&
    to.some((other, index) => equal(other, scene) && !equal(other, from[index]))
  );
}

/** Whether a scene number in `change` belongs to another scene in `scenes`. */
function referencesRenumberedScene(
  change: ArrangementChange,
  scenes: readonly Scene[],
): boolean {
  const expectedScenes = change.after.scenes;
  if (equal(scenes, expectedScenes)) {
    return false;
  }
  return listReferencedScenes(change).some(
    number =>
      hasSceneMoved(expectedScenes, scenes, number) ||
      hasSceneMoved(scenes, expectedScenes, number),
  );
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
  if (
    scenes === undefined ||
    song === undefined ||
    referencesRenumberedScene(change, scenes)
  ) {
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

/** The scenes and labels of `after` where the change sets them, and otherwise those of `current`. */
function forceScenes(
  current: Arrangement,
  { before, after, renumbers }: ArrangementChange,
): Pick<Arrangement, 'scenes' | 'sceneLabels'> {
  if (renumbers || after.scenes.length < before.scenes.length) {
    // A project without stored scenes has an implicit scene 1.
    const knownCount = Math.max(1, before.scenes.length);
    const addedScenes = current.scenes
      .slice(knownCount)
      .slice(0, MAX_SCENES - after.scenes.length);
    const addedLabels = numbersUpTo(addedScenes.length).flatMap(offset => {
      const label = current.sceneLabels[knownCount + offset];
      return label ? [[after.scenes.length + offset, label] as const] : [];
    });
    return {
      scenes: [...after.scenes, ...addedScenes],
      sceneLabels: { ...after.sceneLabels, ...Object.fromEntries(addedLabels) },
    };
  }
  const scenes = after.scenes.map((scene, index) =>
    equal(scene, before.scenes[index])
      ? (current.scenes[index] ?? scene)
      : scene,
  );
  return {
    scenes: [...scenes, ...current.scenes.slice(scenes.length)],
    sceneLabels: mergeLabels(
      before.sceneLabels,
      after.sceneLabels,
      current.sceneLabels,
    ),
  };
}

/** Like `mergeArrangement`, but `change` wins each conflict. What it does not touch stays as in `current`. */
export function forceArrangement(
  current: Arrangement,
  change: ArrangementChange,
): Arrangement {
  const { before, after, renumbers } = change;
  const { scenes, sceneLabels } = forceScenes(current, change);
  const mergedSong = renumbers
    ? null
    : mergeSongs(before.song, after.song, current.song);
  const song =
    mergedSong && isPlayable(mergedSong, scenes.length)
      ? mergedSong
      : after.song;
  return { ...after, scenes, sceneLabels, song };
}
