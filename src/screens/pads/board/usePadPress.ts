import { useCallback, useLayoutEffect, useRef } from 'react';
import { useHost } from '../../../hooks/useWorkflows';
import { padAt } from '../../../music/pads';
import type { PadId } from '../../../types/ids';
import type { PadEditor } from '../usePadEditor';

/** The tiles' press handler. It keeps its identity, so that a change renders only the tiles that it affects. */
export function usePadPress(editor: PadEditor): (id: PadId) => void {
  const host = useHost();
  const editorRef = useRef(editor);
  useLayoutEffect(() => {
    editorRef.current = editor;
  });

  return useCallback(
    id => {
      const { bank, selection, setSheet } = editorRef.current;
      const { command, shift } = host.modifiers();
      const hasModifier = command || shift;
      const isDeselecting =
        selection.isMultiSelect && selection.pads.includes(id);
      host.haptic();
      selection.pressPad(id, hasModifier);
      if (hasModifier || isDeselecting) {
        return;
      }
      if (padAt(bank.project, id).slot > 0) {
        bank.playPad(id);
      } else if (!bank.blockedReason && !selection.isMultiSelect) {
        setSheet({ kind: 'sound', pad: id });
      }
    },
    [host],
  );
}
