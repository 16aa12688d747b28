import type { ReactElement } from 'react';
import type { Option } from '../../src/components/Option';
import { Section } from '../../src/components/Section';
import { Segmented } from '../../src/components/Segmented';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A segmented control under its caption. */
export function Choice<Value>(props: Props<Value>): ReactElement {
  return (
    <Section title={props.label}>
      <Segmented role="radio" {...props} />
    </Section>
  );
}
