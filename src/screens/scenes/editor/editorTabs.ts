import type { ComponentType } from 'react';
import type { Option } from '../../../components/Option';
import type { EditorTab } from '../../../state/editor';
import { StepsTab } from './steps/StepsTab';

interface TabDefinition extends Option<EditorTab> {
  Component: ComponentType;
}

/** In display order: Notes, Pitch, Steps, Fader. */
export const EDITOR_TABS: readonly TabDefinition[] = [
  { value: 'steps', label: 'Steps', Component: StepsTab },
];
