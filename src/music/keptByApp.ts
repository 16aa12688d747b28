import equal from 'fast-deep-equal';
import type { SceneNumber } from '../types/ids';
import { scenesOf } from './blankProject';
import type { Project, SceneLabels } from './project';

/** The parts of a project that its unit has no place for. */
export interface KeptByApp {
  sceneLabels: SceneLabels;
  /** Only for a unit without songs. */
  song: readonly SceneNumber[] | null;
}

export const NOTHING_KEPT: KeptByApp = { sceneLabels: {}, song: null };

export function keptOf(project: Project, unitHasSongs: boolean): KeptByApp {
  return {
    sceneLabels: project.sceneLabels,
    song: unitHasSongs ? null : project.song,
  };
}

/** The inverse of `withKept`: what `project` has beyond `decoded`, the project in its archive. */
export function extractKept(project: Project, decoded: Project): KeptByApp {
  return keptOf(project, equal(project.song, decoded.song));
}

/** Joins a project as read with what the app kept, leaving out scenes that have gone since. */
export function withKept(project: Project, kept: KeptByApp): Project {
  const sceneCount = scenesOf(project).length;
  const keptSong = kept.song?.filter(scene => scene <= sceneCount) ?? [];
  const labels = Object.entries(kept.sceneLabels).filter(
    ([scene]) => Number(scene) <= sceneCount,
  );
  // After an update to an OS with songs, a project can be saved with a song of one position.
  const hasOwnSong = project.song !== null && project.song.length > 1;
  return {
    ...project,
    sceneLabels: Object.fromEntries(labels),
    song: hasOwnSong || keptSong.length === 0 ? project.song : keptSong,
  };
}
