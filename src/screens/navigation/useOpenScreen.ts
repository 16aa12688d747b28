import {
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { TabRoutes } from './routes';

type ScreenName = 'Device' | 'Scenes' | 'Scene' | 'Samples' | 'Backups';

/** Returns new objects on each call, because a navigator ignores params that it has already handled. */
function buildTabParams(screen: ScreenName): NavigatorScreenParams<TabRoutes> {
  switch (screen) {
    case 'Device':
      return { screen: 'DeviceTab', params: { screen, pop: true } };
    case 'Scenes':
      return { screen: 'ScenesTab', params: { screen, pop: true } };
    case 'Scene':
      return {
        screen: 'ScenesTab',
        params: { screen, initial: false, pop: true },
      };
    case 'Samples':
      return { screen: 'SamplesTab', params: { screen, pop: true } };
    case 'Backups':
      return { screen: 'BackupsTab', params: { screen, pop: true } };
  }
}

/** Opens a screen in its own tab from anywhere, and closes the screens above it. */
export function useOpenScreen(): (screen: ScreenName) => void {
  const navigation = useNavigation();
  return screen =>
    navigation.navigate('Tabs', buildTabParams(screen), { pop: true });
}
