import { useCallback, useState } from 'react';
import { useAsyncValue, type AsyncValue } from '../../../hooks/useAsyncValue';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { BLANK_PAD } from '../../../music/pads';
import type { DetectedKey } from '../../../music/processing/analysis';
import { getClipAudio } from '../../../music/sampleEdit/clip';
import { createSampleEdit } from '../../../music/sampleEdit/createSampleEdit';
import {
  createHistory,
  pushChanges,
  redoEdit,
  undoEdit,
} from '../../../music/sampleEdit/history';
import { buildOutputSettings } from '../../../music/sampleEdit/outputSettings';
import type { RenderPlan } from '../../../music/sampleEdit/renderPlan';
import type {
  EditableSound,
  SampleEdit,
} from '../../../music/sampleEdit/SampleEdit';
import {
  getReliableKey,
  type SoundKey,
} from '../../../music/sampleEdit/soundKey';
import { getExplicitRoot } from '../../../music/soundPad';
import type { MidiPitch } from '../../../types/units';
import type { WorkOptions } from '../../../types/work';
import {
  renderEdit,
  type RenderedEdit,
} from '../../../workflows/sampleEditor/renderEdit';

export interface SampleEditor {
  original: EditableSound;
  edit: SampleEdit;
  plan: RenderPlan;
  rendered: AsyncValue<RenderedEdit>;
  detectedKey: AsyncValue<DetectedKey>;
  /** The user's correction, or else the detected key. */
  key: SoundKey | null;
  rootNote: MidiPitch;
  /** The sound to save. Null while it is being rendered. */
  result: EditableSound | null;
  isMultiSample: boolean;
  isUnsaved: boolean;
  canUndo: boolean;
  canRedo: boolean;
  /** Each call is one undo step. */
  applyChanges(changes: Partial<SampleEdit>): void;
  undo(): void;
  redo(): void;
  markSaved(): void;
}

/** `original` must not change while the caller is mounted. */
export function useSampleEditor(original: EditableSound): SampleEditor {
  const context = useWorkflows();
  const [history, setHistory] = useState(() =>
    createHistory(createSampleEdit(original)),
  );
  const { present: edit, plan } = history;
  const [savedEdit, setSavedEdit] = useState(edit);
  const rendered = useAsyncValue(
    useCallback(
      (options: WorkOptions) => renderEdit(context, plan, options),
      [context, plan],
    ),
  );
  const detectedKey = useAsyncValue(
    useCallback(
      ({ signal }: WorkOptions) =>
        context.services.audioEngine.detectKey(getClipAudio(edit.clip), {
          signal,
        }),
      [context, edit.clip],
    ),
  );
  const key = edit.key ?? getReliableKey(detectedKey.current);
  const rootNote =
    edit.rootNote ??
    getExplicitRoot(original.settings) ??
    detectedKey.current?.pitch?.rootNote ??
    BLANK_PAD.root;
  const settings = {
    ...buildOutputSettings(original, edit, plan),
    'sound.rootnote': rootNote,
  };
  const audio = detectedKey.isPending ? undefined : rendered.current?.audio;

  return {
    original,
    edit,
    plan,
    rendered,
    detectedKey,
    key,
    rootNote,
    result: audio ? { name: original.name, audio, settings, key } : null,
    isMultiSample: edit.zones.length > 0,
    isUnsaved: edit !== savedEdit,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    applyChanges: changes =>
      setHistory(previous => pushChanges(previous, changes)),
    undo: () => setHistory(undoEdit),
    redo: () => setHistory(redoEdit),
    markSaved: () => setSavedEdit(edit),
  };
}
