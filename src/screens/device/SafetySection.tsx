import type { ComponentType, ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

/** Each renders one `Row`. */
const ROWS: ComponentType[] = [];

export function SafetySection(): ReactElement | null {
  if (ROWS.length === 0) {
    return null;
  }
  return (
    <Section title="Keep it safe">
      <RowGroup>
        {ROWS.map((SafetyRow, index) => (
          <SafetyRow key={index} />
        ))}
      </RowGroup>
    </Section>
  );
}
