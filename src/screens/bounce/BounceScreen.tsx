import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { BounceParams, BounceRoutes } from '../navigation/routes';
import { ProjectChooser } from '../projects/ProjectChooser';
import { ProjectPlaceholder } from '../projects/ProjectPlaceholder';
import { BackupBounce } from './BackupBounce';
import { BounceForm } from './form/BounceForm';
import { BounceLayout } from './form/BounceLayout';
import { RefreshButton } from './form/RefreshButton';
import { useChosenSource } from './useChosenSource';

function ProjectBounce({ params }: { params: BounceParams }): ReactElement {
  const source = useChosenSource();
  const projectId = useAppSelector(state => state.projects.chosen?.id);
  const chooser = (
    <ProjectChooser
      actions={
        source?.soundOwner.home && (
          <RefreshButton home={source.soundOwner.home} />
        )
      }
    />
  );
  if (!source) {
    return (
      <BounceLayout>
        {chooser}
        <ProjectPlaceholder purpose="Turn a scene or a song into stems, a mix or MIDI here." />
      </BounceLayout>
    );
  }
  return (
    <BounceForm
      key={projectId}
      source={source}
      params={params}
      sourceRow={chooser}
    />
  );
}

export function BounceScreen({
  route: { params },
}: NativeStackScreenProps<BounceRoutes, 'Bounce'>): ReactElement {
  return params.backup ? (
    <BackupBounce {...params.backup} params={params} />
  ) : (
    <ProjectBounce params={params} />
  );
}
