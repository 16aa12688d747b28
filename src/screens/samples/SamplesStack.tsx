import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { STACK_PROPS } from '../navigation/stackProps';
import { SampleEditorScreen } from './editor/SampleEditorScreen';
import { SamplesScreen } from './SamplesScreen';
import type { SamplesRoutes } from './routes';

const Stack = createNativeStackNavigator<SamplesRoutes>();

export function SamplesStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Samples" component={SamplesScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
