import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { SoundReference } from '../../../workflows/sampleEditor/loadSource';

export function useOpenSampleEditor(): (source?: SoundReference) => void {
  const navigation = useNavigation();
  return useCallback(
    source =>
      navigation.dispatch(StackActions.push('SampleEditor', { source })),
    [navigation],
  );
}
