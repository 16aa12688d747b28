import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { PlayRoutes } from '../navigation/routes';
import { PadsScreen } from '../pads/PadsScreen';
import { PlayScreen } from '../play/PlayScreen';
import { SampleEditorScreen } from '../samples/editor/SampleEditorScreen';
import { STACK_PROPS } from './stackProps';

const Stack = createNativeStackNavigator<PlayRoutes>();

export function PlayStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Play" component={PlayScreen} />
      <Stack.Screen name="Pads" component={PadsScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
