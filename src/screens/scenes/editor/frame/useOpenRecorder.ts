import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useAppDispatch } from '../../../../hooks/useStore';
import { toastDismissed } from '../../../../state/toastSlice';
import type { ScenesRoutes } from '../../../navigation/routes';

/** Opens the Record screen from a screen of the Scenes stack. */
export function useOpenRecorder(): () => void {
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
  const dispatch = useAppDispatch();
  return () => {
    // A toast would cover the bottom pads, where a hit could press its Undo.
    dispatch(toastDismissed());
    navigation.navigate('Record');
  };
}
