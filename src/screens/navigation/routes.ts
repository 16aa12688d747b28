import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ProjectHome } from '../../storage/ProjectStore';
import type { BackupsRoutes } from '../backups/routes';
import type { DeviceRoutes } from '../device/routes';
import type { PlayRoutes } from '../play/routes';
import type { SamplesRoutes } from '../samples/routes';
import type { ScenesRoutes } from '../scenes/routes';

/** To open another tab's detail screen, pass `initial: false`, so that Back leads to that tab's first. */
export type TabRoutes = {
  DeviceTab: NavigatorScreenParams<DeviceRoutes> | undefined;
  ScenesTab: NavigatorScreenParams<ScenesRoutes> | undefined;
  PlayTab: NavigatorScreenParams<PlayRoutes> | undefined;
  SamplesTab: NavigatorScreenParams<SamplesRoutes> | undefined;
  BackupsTab: NavigatorScreenParams<BackupsRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Settings: undefined;
  /** Without `home` it lists the versions of every project. */
  EarlierVersions: { home: ProjectHome } | undefined;
};

// Types `useNavigation()` everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
