import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { SNAPS } from '../../../../music/notes/grid';

export function useSnapShortcut(): void {
  const [{ snap }, setTools] = useEditorTools();
  const stepSnap = (offset: number): void =>
    setTools({ snap: SNAPS[SNAPS.indexOf(snap) + offset] ?? snap });
  useShortcuts([
    {
      section: 'Tools',
      keys: 'Z',
      label: 'Coarser snap',
      run: () => stepSnap(-1),
    },
    {
      section: 'Tools',
      keys: 'X',
      label: 'Finer snap',
      run: () => stepSnap(1),
    },
  ]);
}
