import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tile } from '../../components/Tile';
import { useAppSelector } from '../../hooks/useStore';
import { ALL_PADS, listAssignedPads } from '../../music/pads';
import { selectChosenView } from '../../state/projects/slice';
import type { DeviceRoutes } from '../navigation/routes';

export function PadsTile({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<DeviceRoutes>>();
  const usedCount = useAppSelector(state => {
    const project = selectChosenView(state)?.draft?.staged;
    return project && listAssignedPads(project).length;
  });
  return (
    <Tile
      icon={Grid3x3}
      title="Pads"
      detail={
        usedCount === undefined
          ? 'Sounds and settings'
          : `${usedCount} of ${ALL_PADS.length} in use`
      }
      style={style}
      onPress={() => navigation.navigate('Pads')}
    />
  );
}
