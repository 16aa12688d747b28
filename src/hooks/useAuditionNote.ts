import { useCallback } from 'react';
import { auditionNote } from '../state/preview';
import type { PadId } from '../types/ids';
import type { MidiPitch } from '../types/units';
import { useOnLeave } from './useOnLeave';
import { useAppDispatch } from './useStore';
import { useWorkflows } from './useWorkflows';

/** `pitch` defaults to the pad's root and `velocity` to the maximum. */
type AuditionNote = (pad: PadId, pitch?: MidiPitch, velocity?: number) => void;

/** Plays one short note of the chosen project: on the unit if it can, otherwise from the app. */
export function useAuditionNote(): AuditionNote {
  const { noteAudition } = useWorkflows();
  const dispatch = useAppDispatch();
  useOnLeave(useCallback(() => noteAudition.stop(), [noteAudition]));
  return useCallback(
    (pad, pitch, velocity) => {
      dispatch(auditionNote({ pad, pitch, velocity }));
    },
    [dispatch],
  );
}
