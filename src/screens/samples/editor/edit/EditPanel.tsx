import type { ReactElement } from 'react';
import { Dropdown } from '../../../../components/Dropdown';
import { PanelColumns } from '../../../../components/PanelColumns';
import { Row } from '../../../../components/Row';
import { RowGroup } from '../../../../components/RowGroup';
import { Section } from '../../../../components/Section';
import { Stepper } from '../../../../components/Stepper';
import { Switch } from '../../../../components/Switch';
import {
  getMaxRepitchOctaves,
  listSampleRates,
} from '../../../../music/sampleEdit/sampleRates';
import { listClips } from '../../../../music/sampleEdit/renderPlan';
import { formatSampleRate } from '../../sampleText';
import type { SampleEditor } from '../useSampleEditor';
import { CropRow } from './CropRow';
import type { Crop } from './useCrop';

interface Props {
  editor: SampleEditor;
  crop: Crop;
}

export function EditPanel({ editor, crop }: Props): ReactElement {
  const { edit, applyChanges } = editor;
  const isStereo = listClips(edit).some(
    ({ audio }) => audio.channels.length > 1,
  );
  const rateOptions = listSampleRates(edit).map(value => ({
    value,
    label: formatSampleRate(value),
  }));
  return (
    <PanelColumns>
      <Section title="Shape">
        <RowGroup>
          <CropRow editor={editor} crop={crop} />
          <Switch
            label="Normalize"
            detail="Peak at −0.1 dBFS"
            value={edit.isNormalized}
            onChange={isNormalized => applyChanges({ isNormalized })}
          />
          <Switch
            label="Reverse"
            detail="Plays backwards"
            value={edit.isReversed}
            onChange={isReversed => applyChanges({ isReversed })}
          />
        </RowGroup>
      </Section>
      <Section title="Size">
        <RowGroup>
          <Switch
            label="Mono"
            detail={
              isStereo
                ? 'Half the size of stereo'
                : 'This sound is mono already'
            }
            value={edit.isMono || !isStereo}
            disabled={!isStereo}
            onChange={isMono => applyChanges({ isMono })}
          />
          <Row
            title="Sample rate"
            detail="Lower is smaller and darker"
            actions={
              <Dropdown
                label="Sample rate"
                options={rateOptions}
                value={edit.sampleRate}
                onChange={sampleRate => applyChanges({ sampleRate })}
              />
            }
          />
          <Row
            title="Repitch"
            detail="Each octave halves the size. It plays at the same pitch"
            actions={
              <Stepper
                label="Repitch"
                value={edit.repitchOctaves}
                min={0}
                max={getMaxRepitchOctaves(edit.sampleRate)}
                format={octaves => (octaves === 0 ? 'Off' : `${octaves} oct`)}
                onChange={repitchOctaves => applyChanges({ repitchOctaves })}
              />
            }
          />
        </RowGroup>
      </Section>
    </PanelColumns>
  );
}
