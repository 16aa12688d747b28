import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BounceScreen } from '../bounce/BounceScreen';
import { BounceResultScreen } from '../bounce/result/BounceResultScreen';
import { STACK_PROPS } from '../navigation/stackProps';
import { RecordScreen } from '../recording/RecordScreen';
import { SceneScreen } from './editor/SceneScreen';
import { ProjectSoundsScreen } from './local/ProjectSoundsScreen';
import type { ScenesRoutes } from './routes';
import { ScenesScreen } from './ScenesScreen';
import { SongScreen } from './song/SongScreen';

const Stack = createNativeStackNavigator<ScenesRoutes>();

export function ScenesStack(): ReactElement {
  return (
    <Stack.Navigator {...STACK_PROPS}>
      <Stack.Screen name="Scenes" component={ScenesScreen} />
      <Stack.Screen name="Scene" component={SceneScreen} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="ProjectSounds" component={ProjectSoundsScreen} />
      <Stack.Screen name="Song" component={SongScreen} />
      <Stack.Screen name="Bounce" component={BounceScreen} />
      <Stack.Screen name="BounceResult" component={BounceResultScreen} />
    </Stack.Navigator>
  );
}
