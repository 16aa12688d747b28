import type { ComponentType, ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { BackUpEverythingRow } from '../backups/BackUpEverythingRow';
import { EarlierVersionsRow } from '../scenes/versions/EarlierVersionsRow';

/** Each renders one `Row`. */
const ROWS: ComponentType[] = [BackUpEverythingRow, EarlierVersionsRow];

export function SafetySection(): ReactElement {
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
