import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BackupsScreen } from '../backups/BackupsScreen';
import { LibraryDetailScreen } from '../backups/LibraryDetail';
import { BounceScreen } from '../bounce/BounceScreen';
import { BounceResultScreen } from '../bounce/result/BounceResultScreen';
import type { BackupsRoutes } from '../navigation/routes';
import { SampleEditorScreen } from '../samples/editor/SampleEditorScreen';
import { STACK_PROPS } from './stackProps';

const Stack = createNativeStackNavigator<BackupsRoutes>();

export function BackupsStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Backups" component={BackupsScreen} />
      <Stack.Screen name="Bounce" component={BounceScreen} />
      <Stack.Screen name="BounceResult" component={BounceResultScreen} />
      <Stack.Screen name="LibraryDetail" component={LibraryDetailScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
