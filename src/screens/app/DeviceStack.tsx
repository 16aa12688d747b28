import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BounceScreen } from '../bounce/BounceScreen';
import { BounceResultScreen } from '../bounce/result/BounceResultScreen';
import { DeviceScreen } from '../device/DeviceScreen';
import type { DeviceRoutes } from '../navigation/routes';
import { PadsScreen } from '../pads/PadsScreen';
import { SampleEditorScreen } from '../samples/editor/SampleEditorScreen';
import { STACK_PROPS } from './stackProps';

const Stack = createNativeStackNavigator<DeviceRoutes>();

export function DeviceStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Device" component={DeviceScreen} />
      <Stack.Screen name="Pads" component={PadsScreen} />
      <Stack.Screen name="Bounce" component={BounceScreen} />
      <Stack.Screen name="BounceResult" component={BounceResultScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
