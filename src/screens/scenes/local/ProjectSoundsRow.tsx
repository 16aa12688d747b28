import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useProjectRecord } from '../../../hooks/useProject';
import { ALL_PADS, listAssignedPads } from '../../../music/pads';
import type { Project } from '../../../music/project';
import type { ScenesRoutes } from '../../navigation/routes';

interface Props {
  project: Project;
}

/** Opens the pads of the chosen project. */
export function ProjectSoundsRow({ project }: Props): ReactElement {
  const navigation = useNavigation<NativeStackNavigationProp<ScenesRoutes>>();
  const isOnUnit = Boolean(useProjectRecord()?.home);
  const filledCount = listAssignedPads(project).length;
  return (
    <RowGroup>
      <Row
        icon={AudioWaveform}
        title="Sounds"
        detail={
          filledCount === 0
            ? 'Start here: fill some pads'
            : `${filledCount} of ${ALL_PADS.length} pads filled`
        }
        onPress={() => navigation.navigate(isOnUnit ? 'Pads' : 'ProjectSounds')}
      />
    </RowGroup>
  );
}
