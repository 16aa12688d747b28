import type { ComponentType } from 'react';
import type { Option } from '../../../components/Option';
import type { EditorTab } from '../../../state/editor';
import { FaderTab } from './fader/FaderTab';
import { NotesTab } from './notes/NotesTab';
import { PitchTab } from './pitch/PitchTab';
import { StepsTab } from './steps/StepsTab';

interface TabDefinition extends Option<EditorTab> {
  Component: ComponentType;
}

/** In display order: Notes, Pitch, Steps, Fader. */
export const EDITOR_TABS: readonly TabDefinition[] = [
  { value: 'notes', label: 'Notes', Component: NotesTab },
  { value: 'pitch', label: 'Pitch', Component: PitchTab },
  { value: 'steps', label: 'Steps', Component: StepsTab },
  { value: 'fader', label: 'Fader', Component: FaderTab },
];
