import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useAuditionNote } from '../../hooks/useAuditionNote';
import { useOnLeave } from '../../hooks/useOnLeave';
import { useAppDispatch } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { NoteTake, TakeRequest } from '../../music/recording/take';
import { recordNotes } from '../../state/recording/thunks';
import type { PadId } from '../../types/ids';
import type { Milliseconds } from '../../types/units';
import {
  NoteRecorder,
  type NoteRecorderState,
} from '../../workflows/recording/NoteRecorder';

/** A key or a screen reader reports no release, so its hit has this duration. */
const TAP_DURATION: Milliseconds = 125;

export interface PadHandlers {
  pressPad(pad: PadId, velocity: number): void;
  releasePad(pad: PadId): void;
  tapPad(pad: PadId, velocity: number): void;
}

export interface RecorderController {
  noteRecorder: NoteRecorder;
  state: NoteRecorderState;
  /** The latest take that had notes. */
  lastTake: NoteTake | null;
  /** Keeps its identity between renders. */
  padHandlers: PadHandlers;
  toggleRecording(): void;
}

/** Leaving the screen ends the take and stages it. */
export function useNoteRecorder(request: TakeRequest): RecorderController {
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const playNote = useAuditionNote();
  const [recorder] = useState(() => new NoteRecorder(context));
  const [lastTake, setLastTake] = useState<NoteTake | null>(null);
  const state = useSyncExternalStore(recorder.onChange, recorder.getState);
  useOnLeave(useCallback(() => recorder.stopTake(), [recorder]));

  const padHandlers = useMemo((): PadHandlers => {
    const { clock, host } = context.services;
    function pressPad(pad: PadId, velocity: number): void {
      recorder.pressPad(pad, velocity, clock.now());
      playNote(pad, undefined, velocity);
      host.haptic();
    }
    return {
      pressPad,
      releasePad: pad => recorder.releasePad(pad, clock.now()),
      tapPad(pad, velocity) {
        pressPad(pad, velocity);
        recorder.releasePad(pad, clock.now() + TAP_DURATION);
      },
    };
  }, [context, playNote, recorder]);

  async function startTake(): Promise<void> {
    const take = await dispatch(recordNotes(recorder, request));
    if (take) {
      setLastTake(take);
    }
  }

  return {
    noteRecorder: recorder,
    state,
    lastTake,
    padHandlers,
    toggleRecording: () =>
      state.status === 'idle' ? startTake() : recorder.stopTake(),
  };
}
