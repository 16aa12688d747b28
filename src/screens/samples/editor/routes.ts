import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SoundReference } from '../../../workflows/sampleEditor/loadSource';

/** Registered in the Device, Samples and Backups stacks, so that Back returns to the caller. */
export type SampleEditorRoutes = {
  /** Without `source`, the screen asks for a file or a sound. */
  SampleEditor: { source?: SoundReference };
};

export function useOpenSampleEditor(): (source?: SoundReference) => void {
  const navigation = useNavigation();
  return useCallback(
    source =>
      navigation.dispatch(StackActions.push('SampleEditor', { source })),
    [navigation],
  );
}
