import { useState } from 'react';
import type { WaveformHandle } from '../../../components/waveform/WaveformHandle';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppSelector } from '../../../hooks/useStore';
import type { EditableSound } from '../../../music/sampleEdit/SampleEdit';
import { hasMultiSamples } from '../../../music/soundLimits';
import { selectUnit } from '../../../state/connection/slice';
import { selectEditorTarget } from '../../../state/sampleEditor/saveSounds';
import type { Failure } from '../../../types/errors';
import { useChop, type Chop } from './chop/useChop';
import { useSavedChop, type SavedChopControls } from './chop/useSavedChop';
import { useCrop, type Crop } from './edit/useCrop';
import { useStems, type StemControls } from './stems/useStems';
import { useEditorPlayback, type EditorPlayback } from './useEditorPlayback';
import { useSampleEditor, type SampleEditor } from './useSampleEditor';
import { useZones, type ZoneControls } from './zones/useZones';

export type Tool = 'edit' | 'effects' | 'chop' | 'stems' | 'multiSample';

const COMMON_TOOLS: Tool[] = ['edit', 'effects', 'chop', 'stems'];

/** The state of every tool. It lives above the panels, so that it survives a change of tool or layout. */
export interface Workspace extends SavedChopControls {
  editor: SampleEditor;
  playback: EditorPlayback;
  crop: Crop;
  chop: Chop;
  stems: StemControls;
  zones: ZoneControls;
  tools: Tool[];
  tool: Tool;
  /** Those of the current tool. */
  handles: WaveformHandle[];
  /** The failure of the current tool's latest action. */
  toolFailure: Failure | null;
  selectTool(tool: Tool): void;
}

export function useWorkspace(sound: EditableSound): Workspace {
  const editor = useSampleEditor(sound);
  const crop = useCrop(editor);
  const chop = useChop(editor);
  const { savedChop, recordSave } = useSavedChop(editor, chop);
  const stems = useStems(editor);
  const zones = useZones(editor);
  const canEditZones = useAppSelector(
    state =>
      hasMultiSamples(selectEditorTarget(state).model) ||
      (!selectUnit(state) && editor.isMultiSample),
  );
  const tools: Tool[] = canEditZones
    ? [...COMMON_TOOLS, 'multiSample']
    : COMMON_TOOLS;
  const [requestedTool, setRequestedTool] = useState<Tool>(
    editor.isMultiSample ? 'multiSample' : 'edit',
  );
  const tool = tools.includes(requestedTool) ? requestedTool : 'edit';
  const playback = useEditorPlayback(editor, crop.selection);
  const handlesByTool: Record<Tool, WaveformHandle[]> = {
    edit: crop.handles,
    effects: [],
    chop: editor.isMultiSample ? [] : chop.handles,
    stems: [],
    multiSample: zones.handles,
  };
  const failuresByTool: Partial<Record<Tool, Failure | null>> = {
    stems: stems.failure,
    multiSample: zones.failure,
  };

  const section = 'Sample Editor';
  useShortcuts([
    {
      section,
      keys: 'Space',
      label: 'Play or stop',
      run: playback.togglePlayback,
    },
    {
      section,
      keys: 'B',
      label: 'Before or after',
      run: () =>
        playback.setVersion(playback.version === 'after' ? 'before' : 'after'),
    },
    { section, keys: 'C', label: 'Crop to the handles', run: crop.applyCrop },
    { section, keys: 'Mod+Z', label: 'Undo', run: editor.undo },
    { section, keys: 'Mod+Shift+Z', label: 'Redo', run: editor.redo },
  ]);

  function selectTool(next: Tool): void {
    // The other tools hide the handles, so a selection must not stay pending.
    crop.applyCrop();
    setRequestedTool(next);
  }

  return {
    editor,
    playback,
    crop,
    chop,
    savedChop,
    stems,
    zones,
    tools,
    tool,
    handles: handlesByTool[tool],
    toolFailure: failuresByTool[tool] ?? null,
    selectTool,
    recordSave,
  };
}
