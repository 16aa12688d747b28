import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import {
  getPadReadiness,
  suggestPad,
  type PadReadiness,
} from '../music/chords/padReadiness';
import { padAt } from '../music/pads';
import type { Project } from '../music/project';
import { CHROMATIC, type Tonality } from '../music/scales';
import { selectUnit } from '../state/connection/slice';
import { selectChosenView } from '../state/projects/slice';
import { selectUnitSounds, type SoundInfos } from '../state/sounds';
import type { RootState } from '../state/store';
import { showFailure } from '../state/toast';
import {
  idOfHome,
  type ProjectId,
  type ProjectRecord,
} from '../storage/ProjectStore';
import type { PadId } from '../types/ids';
import type { Bpm } from '../types/units';
import { DEFAULT_TEMPO } from '../workflows/play/Instrument';
import { usePlaySettings } from './usePlaySettings';
import { useProjectSounds } from './useProject';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/** The pad that the keys play. */
export interface PlayTarget {
  record: ProjectRecord;
  project: Project;
  sounds: SoundInfos;
  pad: PadId;
  /** Null without a unit. */
  readiness: PadReadiness | null;
}

function selectOpenProjectId(state: RootState): ProjectId | null {
  const unit = selectUnit(state);
  return unit && idOfHome({ serial: unit.serial, number: unit.openProject });
}

/** A pad of the unit's open project, or of the chosen project without a unit. Null if there is no pad with a sound. */
export function usePlayTarget(): PlayTarget | null {
  const { drafts } = useWorkflows();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const [{ pad: chosenPad }] = usePlaySettings();
  const usesKeys = useAppSelector(state => state.play.usesKeys);
  const openProjectId = useAppSelector(selectOpenProjectId);
  const view = useAppSelector(
    state =>
      openProjectId
        ? state.projects.views[openProjectId]
        : selectChosenView(state),
    // Edits made on other tabs must not re-render this one.
    (previous, next) => !isFocused || previous === next,
  );
  const serial = view?.record.home?.serial;
  const unitSounds = useAppSelector(state => selectUnitSounds(state, serial));
  const chosenProjectSounds = useProjectSounds();
  const unloadedId = view && !view.draft ? view.record.id : null;

  useEffect(() => {
    if (unloadedId) {
      drafts.load(unloadedId).catch(error => dispatch(showFailure(error)));
    }
  }, [dispatch, drafts, unloadedId]);

  return useMemo(() => {
    if (!view?.draft) {
      return null;
    }
    const project = openProjectId ? view.draft.stored : view.draft.staged;
    const hasSound = chosenPad && padAt(project, chosenPad).slot > 0;
    const pad = hasSound ? chosenPad : suggestPad(project);
    return (
      pad && {
        record: view.record,
        project,
        sounds: serial ? unitSounds : chosenProjectSounds,
        pad,
        readiness: openProjectId
          ? getPadReadiness(project, pad, usesKeys)
          : null,
      }
    );
  }, [
    view,
    openProjectId,
    chosenPad,
    usesKeys,
    serial,
    unitSounds,
    chosenProjectSounds,
  ]);
}

/** The user's tempo and scale, which default to those of `target`'s project. */
export function useTempoAndTonality(target: PlayTarget | null): {
  tempo: Bpm;
  tonality: Tonality;
} {
  const [{ tempo, tonality }] = usePlaySettings();
  const { key, scale } = tonality ?? target?.project ?? CHROMATIC;
  return {
    tempo: tempo ?? target?.project.tempo ?? DEFAULT_TEMPO,
    tonality: { key, scale },
  };
}
