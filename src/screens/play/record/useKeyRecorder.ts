import { useEffect } from 'react';
import { useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { PadId } from '../../../types/ids';
import {
  useNoteRecorder,
  type RecorderController,
} from '../../recording/useNoteRecorder';

/** Records the instrument's notes onto `pad`, in the editor's scene. */
export function useKeyRecorder(pad: PadId | null): RecorderController {
  const { instrument } = useWorkflows();
  const sceneNumber = useAppSelector(state => state.editor.scene);
  const options = useAppSelector(state => state.recordingOptions);
  const controller = useNoteRecorder({
    sceneNumber,
    group: pad?.group ?? 'A',
    options,
  });
  const { noteRecorder } = controller;

  useEffect(() => {
    if (!pad) {
      return;
    }
    return instrument.output.onNote(({ pitch, velocity, time }) => {
      if (velocity > 0) {
        noteRecorder.pressPad(pad, velocity, time, pitch);
      } else {
        noteRecorder.releasePad(pad, time, pitch);
      }
    });
  }, [instrument, noteRecorder, pad]);
  return controller;
}
