import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { BounceRoutes } from '../navigation/routes';

export function useBounceNavigation(): NavigationProp<BounceRoutes> {
  return useNavigation<NavigationProp<BounceRoutes>>();
}
