import type { ReactElement } from 'react';
import type { Option } from '../../src/components/Option';
import { RowGroup } from '../../src/components/RowGroup';
import { Switch } from '../../src/components/Switch';
import { MODEL_NAMES } from '../../src/music/models';
import { MODELS } from '../../src/types/ids';
import type { DevConfig } from '../rig/config';
import { Choice } from './Choice';
import type { SectionProps } from './SectionProps';

type Options<Key extends keyof DevConfig> = Option<DevConfig[Key]>[];

const MODEL_OPTIONS: Options<'model'> = [
  ...MODELS.map(model => ({ value: model, label: MODEL_NAMES[model] })),
  { value: 'unknown', label: 'Unknown' },
];
const FIRMWARE_OPTIONS: Options<'firmware'> = [
  { value: null, label: 'Default' },
  ...['1.2.2', '2.0.5', '3.0.0'].map(value => ({ value, label: value })),
];
const MEMORY_OPTIONS: Options<'freeBytes'> = [
  { value: null, label: 'Actual' },
  { value: 5_000_000, label: '5 MB' },
  { value: 200_000, label: '200 kB' },
  { value: 0, label: 'None' },
];
const TIMING_OPTIONS: Options<'timing'> = [
  { value: 'instant', label: 'Instant' },
  { value: 'measured', label: 'Like a real unit' },
];

export function HardwareSection({ rig, config }: SectionProps): ReactElement {
  return (
    <>
      <Choice
        label="Model"
        options={MODEL_OPTIONS}
        value={config.model}
        onChange={model => rig.changeHardware({ model })}
      />
      <Choice
        label="Firmware"
        options={FIRMWARE_OPTIONS}
        value={config.firmware}
        onChange={firmware => rig.changeHardware({ firmware })}
      />
      <Choice
        label="Free memory"
        options={MEMORY_OPTIONS}
        value={config.freeBytes}
        onChange={freeBytes => rig.changeHardware({ freeBytes })}
      />
      <Choice
        label="Timing"
        options={TIMING_OPTIONS}
        value={config.timing}
        onChange={timing => rig.changeRuntime({ timing })}
      />
      <RowGroup>
        <Switch
          label="Second unit"
          detail="Plugs in an EP-40 as well"
          value={config.hasSecondUnit}
          onChange={hasSecondUnit => rig.changeHardware({ hasSecondUnit })}
        />
      </RowGroup>
    </>
  );
}
