import type { ReactElement } from 'react';
import { FieldStepper } from '../../../../components/FieldStepper';
import { GroupPicker } from '../../../../components/GroupPicker';
import { Notice } from '../../../../components/Notice';
import { useAppSelector } from '../../../../hooks/useStore';
import { listPadsInNoteOrder } from '../../../../music/chop/slicePads';
import { PADS_PER_GROUP, PROJECT_COUNT } from '../../../../music/limits';
import { padAt, padName } from '../../../../music/pads';
import { selectLibraryProjects } from '../../../../state/samples/selectors';
import { listed } from '../../../../text/quantities';
import type { PadId } from '../../../../types/ids';
import type { SaveForm } from './saveForm';

interface Props {
  form: SaveForm;
  pads: readonly PadId[];
  onChange: (changes: Partial<SaveForm>) => void;
}

export function PadOptions({ form, pads, onChange }: Props): ReactElement {
  const project = useAppSelector(selectLibraryProjects)[form.projectNumber];
  const usedPads = pads.filter(id => !project || padAt(project, id).slot > 0);
  return (
    <>
      <FieldStepper
        label="Project"
        value={form.projectNumber}
        min={1}
        max={PROJECT_COUNT}
        onChange={projectNumber => onChange({ projectNumber })}
      />
      <GroupPicker value={form.group} onChange={group => onChange({ group })} />
      <FieldStepper
        label="First pad"
        value={form.firstPadIndex}
        min={0}
        max={PADS_PER_GROUP - pads.length}
        format={index => padName(listPadsInNoteOrder(form.group)[index])}
        onChange={firstPadIndex => onChange({ firstPadIndex })}
      />
      {usedPads.length > 0 ? (
        <Notice
          tone="warning"
          message={`This replaces what is on ${listed(usedPads.map(padName))}, and stops playback. Those sounds stay on the sampler, and you can undo it.`}
        />
      ) : (
        <Notice message="These pads are empty. The sound is uploaded once, and playback stops." />
      )}
    </>
  );
}
