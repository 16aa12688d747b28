import { useNavigation } from '@react-navigation/native';
import { useProjectRecord } from '../../../hooks/useProject';

/** Opens the screen that fills the chosen project's pads: Pads for a unit's project, and otherwise Sounds. */
export function useOpenSounds(): () => void {
  const navigation = useNavigation();
  const isOnUnit = Boolean(useProjectRecord()?.home);
  return () =>
    navigation.navigate(
      'Tabs',
      isOnUnit
        ? {
            screen: 'DeviceTab',
            params: { screen: 'Pads', initial: false, pop: true },
          }
        : { screen: 'ScenesTab', params: { screen: 'ProjectSounds' } },
    );
}
