import type { ReactElement } from 'react';
import { Grid } from '../../../components/Grid';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { useLayout, type LayoutSize } from '../../../hooks/useLayout';
import type { Stem } from '../../../storage/BounceRecord';
import { SPACE } from '../../../theme';
import { GROUPS } from '../../../types/ids';
import { StemRow, type StemRowProps } from './StemRow';

const GROUP_COLUMN_COUNTS: Record<LayoutSize, number> = {
  phone: 1,
  tablet: 2,
  desktop: 4,
};

function isUsed(stem: Stem): boolean {
  return stem.origin !== 'unused';
}

/** Every file of a bounce, with the silent ones last. Pad stems are in a column per group where there is room. */
export function StemList(rowProps: Omit<StemRowProps, 'stem'>): ReactElement {
  const { record } = rowProps;
  const columnCount = GROUP_COLUMN_COUNTS[useLayout().size];
  const mainStems = record.stems.filter(stem => !stem.isExtra);
  const usedStems = mainStems.filter(isUsed);
  const unusedStems = mainStems.filter(stem => !isUsed(stem));
  const extraStems = record.stems.filter(stem => stem.isExtra);

  function renderSection(title: string, stems: readonly Stem[]): ReactElement {
    return (
      <Section key={title} title={title}>
        <RowGroup>
          {stems.map(stem => (
            <StemRow key={stem.label} stem={stem} {...rowProps} />
          ))}
        </RowGroup>
      </Section>
    );
  }

  const extraSection =
    extraStems.length > 0 && renderSection('Extra files', extraStems);
  if (record.target === 'pads' && columnCount > 1) {
    const sortedStems = [...usedStems, ...unusedStems];
    return (
      <>
        <Grid columnCount={columnCount} gap={SPACE.m}>
          {GROUPS.map(group =>
            renderSection(
              `Group ${group}`,
              sortedStems.filter(stem => stem.group === group),
            ),
          )}
        </Grid>
        {extraSection}
      </>
    );
  }
  return (
    <>
      {renderSection('Files', usedStems)}
      {extraSection}
      {unusedStems.length > 0 && renderSection('Silent files', unusedStems)}
    </>
  );
}
