import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import type { SamplesRoutes } from '../navigation/routes';
import { SampleEditorScreen } from '../samples/editor/SampleEditorScreen';
import { SamplesScreen } from '../samples/SamplesScreen';
import { STACK_PROPS } from './stackProps';

const Stack = createNativeStackNavigator<SamplesRoutes>();

export function SamplesStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Samples" component={SamplesScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
