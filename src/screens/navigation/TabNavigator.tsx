import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import { BackupsStack } from '../backups/BackupsStack';
import { DeviceStack } from '../device/DeviceStack';
import { PlayStack } from '../play/PlayStack';
import { SamplesStack } from '../samples/SamplesStack';
import { ScenesStack } from '../scenes/ScenesStack';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const tabBarPosition = useLayout().size === 'desktop' ? 'left' : 'bottom';
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tabs.Screen name="DeviceTab" component={DeviceStack} />
      <Tabs.Screen name="ScenesTab" component={ScenesStack} />
      <Tabs.Screen name="PlayTab" component={PlayStack} />
      <Tabs.Screen name="SamplesTab" component={SamplesStack} />
      <Tabs.Screen name="BackupsTab" component={BackupsStack} />
    </Tabs.Navigator>
  );
}
