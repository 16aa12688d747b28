import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../../hooks/useStore';
import { editorMoved } from '../../../../state/editor';
import { GROUPS } from '../../../../types/ids';
import { EDITOR_TABS } from '../editorTabs';
import type { EditorSheet } from './EditorSheet';
import { useSceneCommands } from './useSceneCommands';

const TAB_KEYS = EDITOR_TABS.map((_, index) => String(index + 1));
const GROUP_KEYS = ['5', '6', '7', '8'];

export function useEditorShortcuts(
  target: EditorTarget,
  openSheet: (sheet: EditorSheet) => void,
): void {
  const dispatch = useAppDispatch();
  const { openAdjacentScene, makeUnique, clearPattern } =
    useSceneCommands(target);
  const section = 'Scene';
  useShortcuts([
    {
      section,
      keys: TAB_KEYS,
      label: EDITOR_TABS.map(({ label }) => label).join(', '),
      run: ({ key }) =>
        dispatch(
          editorMoved({ tab: EDITOR_TABS[TAB_KEYS.indexOf(key)].value }),
        ),
    },
    {
      section,
      keys: GROUP_KEYS,
      label: 'Group A, B, C, D',
      run: ({ key }) =>
        dispatch(editorMoved({ group: GROUPS[GROUP_KEYS.indexOf(key)] })),
    },
    {
      section,
      keys: ['PageUp', 'PageDown'],
      label: 'Previous or next scene',
      run: ({ key }) => openAdjacentScene(key === 'PageUp' ? -1 : 1),
    },
    {
      section,
      keys: 'Shift+P',
      label: 'Choose pattern',
      run: () => openSheet('choosePattern'),
    },
    {
      section,
      keys: 'Shift+C',
      label: 'Copy pattern',
      run: () => openSheet('copyPattern'),
    },
    { section, keys: 'Shift+X', label: 'Clear pattern', run: clearPattern },
    { section, keys: 'Shift+U', label: 'Make unique', run: makeUnique },
    { section, keys: 'Shift+B', label: 'Bars', run: () => openSheet('bars') },
    {
      section,
      keys: 'Shift+T',
      label: 'Tempo and time signature',
      run: () => openSheet('timing'),
    },
  ]);
}
