import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from '../../../components/Grid';
import { Section } from '../../../components/Section';
import { useLayout } from '../../../hooks/useLayout';
import type { Stem } from '../../../storage/BounceRecord';
import { SPACE } from '../../../theme';
import { GROUPS } from '../../../types/ids';
import { StemCell } from './StemCell';

interface Props {
  stems: readonly Stem[];
  describeMixdown?: (stem: Stem) => string;
  /** From 0 to 1. Absent before the bounce starts. */
  getProgress?: (stem: Stem) => number;
}

const KEYPAD_COLUMN_COUNT = 3;

/** The files of a planned or running bounce. Pad stems are laid out as the four keypads. */
export function StemPreview({
  stems,
  describeMixdown,
  getProgress,
}: Props): ReactElement {
  const { narrow } = useLayout();
  const mainStems = stems.filter(stem => !stem.isExtra);
  const extraStems = stems.filter(stem => stem.isExtra);
  const hasPadStems = mainStems.length > GROUPS.length;

  function renderCell(stem: Stem): ReactElement {
    return (
      <StemCell
        key={stem.label}
        stem={stem}
        isCompact={hasPadStems && !stem.isExtra}
        contents={
          hasPadStems || stem.isExtra ? undefined : describeMixdown?.(stem)
        }
        progress={getProgress?.(stem)}
      />
    );
  }

  return (
    <>
      <Section title="Files">
        {hasPadStems ? (
          <Grid columnCount={narrow ? 1 : 2} gap={SPACE.m}>
            {GROUPS.map(group => (
              <Grid
                key={group}
                columnCount={KEYPAD_COLUMN_COUNT}
                gap={SPACE.xs}
              >
                {mainStems.filter(stem => stem.group === group).map(renderCell)}
              </Grid>
            ))}
          </Grid>
        ) : (
          <View style={styles.list}>{mainStems.map(renderCell)}</View>
        )}
      </Section>
      {extraStems.length > 0 && (
        <Section title="Extra files">{extraStems.map(renderCell)}</Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
});
