import { useNavigation, type NavigationProp } from '@react-navigation/native';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import type { ReactElement } from 'react';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { ALL_PADS, padAt } from '../../../music/pads';
import type { Project } from '../../../music/project';
import type { ScenesRoutes } from '../routes';

interface Props {
  project: Project;
}

/** Opens the pads of an app-only project. */
export function ProjectSoundsRow({ project }: Props): ReactElement {
  const navigation = useNavigation<NavigationProp<ScenesRoutes>>();
  const filledCount = ALL_PADS.filter(id => padAt(project, id).slot > 0).length;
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
        onPress={() => navigation.navigate('ProjectSounds')}
      />
    </RowGroup>
  );
}
