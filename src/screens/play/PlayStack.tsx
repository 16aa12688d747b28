import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { STACK_PROPS } from '../navigation/stackProps';
import { PlayScreen } from './PlayScreen';
import type { PlayRoutes } from './routes';

const Stack = createNativeStackNavigator<PlayRoutes>();

export function PlayStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Play" component={PlayScreen} />
    </Stack.Navigator>
  );
}
