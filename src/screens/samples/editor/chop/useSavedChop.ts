import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { Action } from '../../../../components/Button';
import { useConnection } from '../../../../hooks/useConnection';
import { useKits } from '../../../../hooks/useKits';
import { useAppDispatch, useAppSelector } from '../../../../hooks/useStore';
import { hasAssignedSlices } from '../../../../music/chop/slicePads';
import { changePlaySettings } from '../../../../state/play/thunks';
import type { SaveResult } from '../../../../state/sampleEditor/SaveRequest';
import { selectLibraryProjects } from '../../../../state/samples/selectors';
import type { PadId } from '../../../../types/ids';
import type { ChopRequest } from '../../../../workflows/sampleEditor/chopToPads';
import type { SampleEditor } from '../useSampleEditor';
import type { Chop } from './useChop';

export interface SavedChop {
  /** Where the slices are, in the user's words. */
  message: string;
  /** Null if the next step has to be taken on the unit. */
  nextAction: Action | null;
}

export interface SavedChopControls {
  /** Null until the current edit is saved as slices, and again once that save is undone. */
  savedChop: SavedChop | null;
  recordSave(result: SaveResult): void;
}

export function useSavedChop(
  { edit }: SampleEditor,
  { selectedIndex }: Chop,
): SavedChopControls {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { unit } = useConnection();
  const projects = useAppSelector(selectLibraryProjects);
  const kits = useKits();
  const [lastSave, setLastSave] = useState<{
    edit: typeof edit;
    result: SaveResult;
  } | null>(null);

  function openKit(id: string): void {
    navigation.navigate('Tabs', {
      screen: 'BackupsTab',
      params: {
        screen: 'LibraryDetail',
        params: { target: { kind: 'kit', id } },
        initial: false,
      },
    });
  }

  function openPlayTab(pad: PadId): void {
    dispatch(changePlaySettings({ pad }));
    navigation.navigate('Tabs', {
      screen: 'PlayTab',
      params: { screen: 'Play', params: { opensPadSheet: true } },
    });
  }

  function describeKit(kitId: string | null): SavedChop | null {
    const kit = kits.find(({ id }) => id === kitId);
    if (!kit) {
      return null;
    }
    return {
      message: `The slices are in the kit “${kit.name}”, in Backups.`,
      nextAction: { label: 'Open kit', onPress: () => openKit(kit.id) },
    };
  }

  function describePads({
    projectNumber,
    assignment,
  }: ChopRequest): SavedChop | null {
    const project = projects[projectNumber];
    if (!project || !hasAssignedSlices(project, assignment)) {
      return null;
    }
    const sliceIndex = selectedIndex ?? 0;
    const pad = assignment.pads[sliceIndex];
    const location = `The slices are on group ${pad.group} of Project ${projectNumber}.`;
    if (unit?.openProject !== projectNumber) {
      return {
        message: `${location} Open it on the sampler to play them.`,
        nextAction: null,
      };
    }
    return {
      message: `${location} Play chords with slice ${sliceIndex + 1}, or pick another.`,
      nextAction: { label: 'Play chords', onPress: () => openPlayTab(pad) },
    };
  }

  function describeSave({ destination, kitId }: SaveResult): SavedChop | null {
    switch (destination.kind) {
      case 'pads':
        return describePads(destination);
      case 'slicedKit':
        return describeKit(kitId);
      default:
        return null;
    }
  }

  return {
    savedChop: lastSave?.edit === edit ? describeSave(lastSave.result) : null,
    recordSave: result => setLastSave({ edit, result }),
  };
}
