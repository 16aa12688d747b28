import { createSelector } from '@reduxjs/toolkit';
import type { ByProject } from '../../music/backup';
import type { Project } from '../../music/project';
import { listFreeSlots } from '../../music/samples/freeSlots';
import type { ProjectNumber, Serial } from '../../types/ids';
import { selectUnit } from '../connection/slice';
import { selectChosenView } from '../projects/slice';
import { selectUnitSounds, type SoundInfos } from '../sounds';
import type { RootState } from '../store';

/** The connected unit, or else one whose sounds were seen earlier. */
export function selectLibrarySerial(state: RootState): Serial | undefined {
  const knownSerials = Object.keys(state.sounds);
  const projectSerial = selectChosenView(state)?.record.home?.serial;
  return (
    selectUnit(state)?.serial ??
    knownSerials.find(serial => serial === projectSerial) ??
    knownSerials[0]
  );
}

/** The projects of the library's unit as last read, without staged edits. */
export const selectLibraryProjects = createSelector(
  [(state: RootState) => state.projects.views, selectLibrarySerial],
  (views, serial): ByProject<Project> => {
    const projects: Record<ProjectNumber, Project> = {};
    for (const view of Object.values(views)) {
      const home = view?.record.home;
      if (home && view.draft && home.serial === serial) {
        projects[home.number] = view.draft.stored;
      }
    }
    return projects;
  },
);

export function selectLibrarySounds(state: RootState): SoundInfos {
  return selectUnitSounds(state, selectLibrarySerial(state));
}

export const selectLibraryFreeSlots = createSelector(
  [selectLibraryProjects, selectLibrarySounds],
  (projects, sounds) => listFreeSlots({ projects, sounds }),
);
