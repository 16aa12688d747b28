import {
  DefaultTheme,
  NavigationContainer,
  type DocumentTitleOptions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useTheme, type Theme } from '../../theme';
import { DropTarget } from '../backups/library/DropTarget';
import type { RootRoutes } from '../navigation/routes';
import { NewProjectSheet } from '../scenes/local/NewProjectSheet';
import { EarlierVersionsScreen } from '../scenes/versions/EarlierVersionsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { STACK_PROPS } from './stackProps';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const DOCUMENT_TITLE: DocumentTitleOptions = {
  formatter: options =>
    options?.title ? `${options.title} · Padloft` : 'Padloft',
};

function toNavigationTheme({ dark, colours }: Theme): NavigationTheme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colours.accent,
      background: colours.page,
      card: colours.bar,
      text: colours.text,
      border: colours.line,
      notification: colours.accent,
    },
  };
}

export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        {...STACK_PROPS}
        screenOptions={{
          ...STACK_PROPS.screenOptions,
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen
          name="EarlierVersions"
          component={EarlierVersionsScreen}
        />
      </Stack.Navigator>
      <DropTarget />
      <NewProjectSheet />
    </NavigationContainer>
  );
}
