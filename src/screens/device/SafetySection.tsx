import type { ReactElement } from 'react';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { BackUpEverythingRow } from '../backups/BackUpEverythingRow';
import { RecentRestoresRow } from '../restore/RecentRestoresRow';
import { EarlierVersionsRow } from '../scenes/versions/EarlierVersionsRow';

export function SafetySection(): ReactElement {
  return (
    <Section title="Keep it safe">
      <RowGroup>
        <BackUpEverythingRow />
        <EarlierVersionsRow />
        <RecentRestoresRow />
      </RowGroup>
    </Section>
  );
}
