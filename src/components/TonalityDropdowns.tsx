import type { ReactElement } from 'react';
import { KEY_NAMES, SCALES, type Tonality } from '../music/scales';
import { Dropdown } from './Dropdown';

const KEY_OPTIONS = KEY_NAMES.map((label, value) => ({ label, value }));
const SCALE_OPTIONS = SCALES.map(({ name }, value) => ({ label: name, value }));

interface Props {
  /** The key dropdown's accessibility label. */
  keyLabel: string;
  /** Shown before the key's name. */
  keyPrefix: string;
  value: Tonality;
  onChange: (tonality: Tonality) => void;
}

/** A key dropdown and a scale dropdown. The parent lays them out. */
export function TonalityDropdowns({
  keyLabel,
  keyPrefix,
  value,
  onChange,
}: Props): ReactElement {
  return (
    <>
      <Dropdown
        label={keyLabel}
        prefix={keyPrefix}
        options={KEY_OPTIONS}
        value={value.key}
        onChange={key => onChange({ ...value, key })}
      />
      <Dropdown
        label="Scale"
        options={SCALE_OPTIONS}
        value={value.scale}
        onChange={scale => onChange({ ...value, scale })}
      />
    </>
  );
}
