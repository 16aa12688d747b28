import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useLayout } from '../../hooks/useLayout';
import type { TabRoutes } from '../navigation/routes';
import { BackupsStack } from './BackupsStack';
import { DeviceStack } from './DeviceStack';
import { PlayStack } from './PlayStack';
import { SamplesStack } from './SamplesStack';
import { ScenesStack } from './ScenesStack';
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
