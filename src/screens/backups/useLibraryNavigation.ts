import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useLayout } from '../../hooks/useLayout';
import type { BackupsRoutes, LibraryTarget } from '../navigation/routes';

interface LibraryNavigation {
  /** Whether details are shown in a pane beside the list, instead of on their own screen. */
  isSplitView: boolean;
  openDetail(target: LibraryTarget): void;
}

export function useLibraryNavigation(): LibraryNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<BackupsRoutes>>();
  const route = useRoute();
  const isSplitView = useLayout().size !== 'phone' && route.name === 'Backups';
  return {
    isSplitView,
    openDetail: target =>
      isSplitView
        ? navigation.setParams({ target })
        : navigation.push('LibraryDetail', { target }),
  };
}
