import { toolsChanged, type EditorTools } from '../state/editorTools';
import { useAppDispatch, useAppSelector } from './useStore';

export function useEditorTools(): [
  EditorTools,
  (changes: Partial<EditorTools>) => void,
] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector(state => state.editorTools),
    changes => dispatch(toolsChanged(changes)),
  ];
}
