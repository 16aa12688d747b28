import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { editorMoved, type EditorPlace } from '../../../state/editor';
import type { ScenesRoutes } from '../../navigation/routes';

export function useOpenScene(): (location: Partial<EditorPlace>) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
  return useCallback(
    location => {
      dispatch(editorMoved(location));
      navigation.navigate('Scene');
    },
    [dispatch, navigation],
  );
}
