import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ScenesRoutes } from '../scenes/routes';

/** Opens the Record screen from a screen of the Scenes stack. */
export function useOpenRecorder(): () => void {
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
  return () => navigation.navigate('Record');
}
