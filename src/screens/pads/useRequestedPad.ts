import {
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useEffectEvent } from 'react';
import type { PadId } from '../../types/ids';
import type { PadsRoutes } from '../navigation/routes';
import type { PadEditor } from './usePadEditor';

/** Once `isLoaded`, selects the route's `padToFill` and opens its sound picker. */
export function useRequestedPad(editor: PadEditor, isLoaded: boolean): void {
  const navigation =
    useNavigation<NativeStackNavigationProp<PadsRoutes, 'Pads'>>();
  const { params } = useRoute<RouteProp<PadsRoutes, 'Pads'>>();
  const padToFill = params?.padToFill;

  const openPad = useEffectEvent((pad: PadId) => {
    navigation.setParams({ padToFill: undefined });
    editor.selection.followPad(pad);
    if (!editor.bank.blockedReason) {
      editor.setSheet({ kind: 'sound', pad });
    }
  });

  useEffect(() => {
    if (padToFill && isLoaded) {
      openPad(padToFill);
    }
  }, [isLoaded, padToFill]);
}
