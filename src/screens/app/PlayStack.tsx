import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { PlayRoutes } from '../navigation/routes';
import { PlayScreen } from '../play/PlayScreen';
import { STACK_PROPS } from './stackProps';

const Stack = createNativeStackNavigator<PlayRoutes>();

export function PlayStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Play" component={PlayScreen} />
    </Stack.Navigator>
  );
}
