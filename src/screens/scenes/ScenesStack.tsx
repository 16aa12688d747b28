import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BounceScreen } from '../bounce/BounceScreen';
import { BounceResultScreen } from '../bounce/result/BounceResultScreen';
import { STACK_PROPS } from '../navigation/stackProps';
import { SceneScreen } from './editor/SceneScreen';
import { ScenesScreen } from './ScenesScreen';
import type { ScenesRoutes } from './routes';
import { SongScreen } from './song/SongScreen';

const Stack = createNativeStackNavigator<ScenesRoutes>();

export function ScenesStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Scenes" component={ScenesScreen} />
      <Stack.Screen name="Scene" component={SceneScreen} />
      <Stack.Screen name="Song" component={SongScreen} />
      <Stack.Screen name="Bounce" component={BounceScreen} />
      <Stack.Screen name="BounceResult" component={BounceResultScreen} />
    </Stack.Navigator>
  );
}
