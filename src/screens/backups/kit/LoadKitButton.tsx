import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { GroupPicker } from '../../../components/GroupPicker';
import { Section } from '../../../components/Section';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { hasMusic } from '../../../music/backup';
import { buildKitProject, listKitGroups } from '../../../music/kit';
import { selectUnit } from '../../../state/connection/slice';
import { toastingFailure } from '../../../state/toast';
import type { KitRecord } from '../../../storage/KitStore';
import {
  createKitSource,
  SOURCE_PROJECT_NUMBER,
} from '../../../workflows/kits/kitSources';
import type { RestoreSource } from '../../../workflows/restore/RestoreSource';
import type { OptionsProps } from '../../restore/DestinationOptions';
import { RestoreSourceSheet } from '../../restore/RestoreSourceSheet';

function GroupOption({
  request,
  onChange,
  disabled,
}: OptionsProps): ReactElement | null {
  if (request.kind !== 'parts') {
    return null;
  }
  return (
    <Section title="Group">
      <GroupPicker
        value={request.groups?.[0] ?? 'A'}
        onChange={group =>
          !disabled && onChange({ ...request, groups: [group] })
        }
      />
    </Section>
  );
}

interface Props {
  kit: KitRecord;
  variant: 'primary' | 'quiet';
}

/** Opens the plan for loading `kit`. It is a restore, so it reuses sounds, checks memory and can be undone. */
export function LoadKitButton({ kit, variant }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const context = useWorkflows();
  const projectNumber = useAppSelector(
    state =>
      state.projects.chosen?.home?.number ?? selectUnit(state)?.openProject,
  );
  const [source, setSource] = useState<RestoreSource | null>(null);

  async function openPlan(): Promise<void> {
    setSource(await createKitSource(context, kit));
  }

  return (
    <>
      <Button
        label="Load onto the sampler"
        icon={Upload}
        variant={variant}
        disabled={!hasMusic(buildKitProject(kit))}
        onPress={() => dispatch(toastingFailure(openPlan))}
      />
      {source && (
        <RestoreSourceSheet
          source={source}
          selection={{
            kind: 'parts',
            from: SOURCE_PROJECT_NUMBER,
            to: projectNumber,
            groups: listKitGroups(kit.kind),
          }}
          title={`Load this ${kit.kind}`}
          confirmLabel="Load"
          ExtraOptions={kit.kind === 'kit' ? GroupOption : undefined}
          onClose={() => setSource(null)}
        />
      )}
    </>
  );
}
