import type { ReactElement } from 'react';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { Text } from '../../components/Text';
import { getNumbering, type RestoreRequest } from '../../music/restore/request';
import type { Serial } from '../../types/ids';
import { UnitProjectPicker } from '../projects/UnitProjectPicker';

const NUMBERING_OPTIONS = [
  { value: 'own', label: 'Same number' },
  { value: 'free', label: 'A free number' },
] as const;

const MODE_OPTIONS = [
  { value: 'add', label: 'Keep the rest' },
  { value: 'replace', label: 'Replace all' },
] as const;

const MODE_HINTS = {
  add: 'The backup’s projects go back to their numbers. Other projects and all sounds on the sampler stay.',
  replace:
    'The sampler ends up just like the backup. Padloft backs up everything on it first.',
};

export interface OptionsProps {
  request: RestoreRequest;
  onChange: (request: RestoreRequest) => void;
  disabled: boolean;
}

interface Props extends OptionsProps {
  serial: Serial;
}

export function DestinationOptions({
  serial,
  request,
  onChange,
  disabled,
}: Props): ReactElement | null {
  if (request.kind === 'sounds') {
    return null;
  }
  if (request.kind === 'everything') {
    const mode = request.replace ? 'replace' : 'add';
    return (
      <Section title="On the sampler">
        <Segmented
          label="What happens to the sampler’s contents"
          role="radio"
          options={MODE_OPTIONS}
          value={mode}
          disabled={disabled}
          onChange={value =>
            onChange({ ...request, replace: value === 'replace' })
          }
        />
        <Text variant="small" tone="soft">
          {MODE_HINTS[mode]}
        </Text>
      </Section>
    );
  }
  const hasNumberedParts =
    request.kind === 'parts' &&
    Boolean(request.patterns?.length || request.scenes?.length);
  return (
    <Section title="Goes to">
      <UnitProjectPicker
        serial={serial}
        value={request.to ?? request.from}
        disabled={disabled}
        onChange={to => onChange({ ...request, to })}
      />
      {hasNumberedParts && (
        <Segmented
          label="Pattern and scene numbers"
          role="radio"
          options={NUMBERING_OPTIONS}
          value={getNumbering(request)}
          disabled={disabled}
          onChange={numbers => onChange({ ...request, numbers })}
        />
      )}
    </Section>
  );
}
