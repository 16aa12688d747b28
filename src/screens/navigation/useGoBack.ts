import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

/** Leaves this screen. Undefined on the first screen of a stack. */
export function useGoBack(): (() => void) | undefined {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirst = useNavigationState(state => state.routes[0].key === key);
  return isFirst ? undefined : () => navigation.goBack();
}
