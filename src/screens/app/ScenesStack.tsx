import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { BounceScreen } from '../bounce/BounceScreen';
import { BounceResultScreen } from '../bounce/result/BounceResultScreen';
import type { ScenesRoutes } from '../navigation/routes';
import { PadsScreen } from '../pads/PadsScreen';
import { SampleEditorScreen } from '../samples/editor/SampleEditorScreen';
import { SceneScreen } from '../scenes/editor/SceneScreen';
import { ProjectSoundsScreen } from '../scenes/local/ProjectSoundsScreen';
import { RecordScreen } from '../scenes/record/RecordScreen';
import { ScenesScreen } from '../scenes/ScenesScreen';
import { SongScreen } from '../scenes/song/SongScreen';
import { STACK_PROPS } from './stackProps';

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
      <Stack.Screen name="Pads" component={PadsScreen} />
      <Stack.Screen name="SampleEditor" component={SampleEditorScreen} />
    </Stack.Navigator>
  );
}
