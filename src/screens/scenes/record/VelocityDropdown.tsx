import type { ReactElement } from 'react';
import { Dropdown } from '../../../components/Dropdown';
import type { Option } from '../../../components/Option';
import { MAX_VELOCITY } from '../../../music/limits';
import {
  DEFAULT_PAD_VELOCITY,
  type PadVelocityMode,
} from '../../../music/recording/padVelocity';

const FIXED_VELOCITIES = [MAX_VELOCITY, DEFAULT_PAD_VELOCITY, 70, 40];
const VELOCITY_OPTIONS: Option<PadVelocityMode>[] = [
  { value: 'position', label: 'by position' },
  ...FIXED_VELOCITIES.map(value => ({ value, label: String(value) })),
];

interface Props {
  value: PadVelocityMode;
  onChange: (value: PadVelocityMode) => void;
}

/** Sets the velocity of the on-screen pads. It stays enabled during a take. */
export function VelocityDropdown(props: Props): ReactElement {
  return (
    <Dropdown
      label="Velocity"
      prefix="Velocity"
      options={VELOCITY_OPTIONS}
      {...props}
    />
  );
}
