import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { useLayout } from '../../hooks/useLayout';
import {
  useTempoAndTonality,
  type PlayTarget,
} from '../../hooks/usePlayTarget';
import { makeStyles, SPACE } from '../../theme';
import { ModePicker, TimingControls } from './arpeggio/ArpeggioControls';
import { ArpeggioPanel } from './arpeggio/ArpeggioPanel';
import { ChordButtons } from './chords/ChordButtons';
import { ChordDisplay } from './chords/ChordDisplay';
import { PadStatusButton } from './pad/PadStatusButton';
import type { SheetName } from './PlaySheets';
import { PlayToolbar } from './PlayToolbar';

/** Below this window height, a phone leaves the arpeggio modes to their sheet. */
const MIN_HEIGHT_FOR_MODES = 800;
/** Below this window height, a phone's controls are denser, so that all of them fit above the keys. */
const MIN_HEIGHT_FOR_FULL_SPACING = 640;
/** Below this window height, the two full panels do not fit above the keys if they are stacked. */
const MIN_HEIGHT_FOR_STACKED_PANELS = 1050;
const CHORD_PANEL_WIDTH = 400;
const ARPEGGIO_PANEL_WIDTH = 490;
const MIN_WIDTH_FOR_TWO_PANELS =
  CHORD_PANEL_WIDTH + ARPEGGIO_PANEL_WIDTH + 3 * SPACE.m;

interface Props {
  target: PlayTarget | null;
  hasFooter: boolean;
  onOpenSheet: (name: SheetName) => void;
}

/** Everything above the keys. In a short window the chord and the pad are in the header instead. */
export const PlayControls = memo(function PlayControlsView({
  target,
  hasFooter,
  onOpenSheet,
}: Props): ReactElement {
  const styles = useStyles();
  const { size, short, narrow } = useLayout();
  const { width, height } = useWindowDimensions();
  const { tempo, tonality } = useTempoAndTonality(target);
  const openArpeggioSheet = (): void => onOpenSheet('arpeggio');
  const toolbar = (
    <PlayToolbar
      tonality={tonality}
      isExpanded={size === 'desktop' && !short}
      onOpenSheet={onOpenSheet}
    />
  );

  if (short) {
    return (
      <>
        <View style={styles.row}>
          <ChordButtons rowStyle={styles.fill} />
        </View>
        <View style={styles.row}>
          {toolbar}
          <ArpeggioPanel onOpenSheet={openArpeggioSheet} style={styles.fill} />
        </View>
      </>
    );
  }

  const fitsFullPanels =
    width >= MIN_WIDTH_FOR_TWO_PANELS ||
    height >= MIN_HEIGHT_FOR_STACKED_PANELS;
  const isCompact = size === 'phone' || !fitsFullPanels;
  const isDense = isCompact && height < MIN_HEIGHT_FOR_FULL_SPACING;
  const stackStyle = isDense ? styles.denseStack : styles.stack;
  const hasModePicker = height >= MIN_HEIGHT_FOR_MODES && !hasFooter && !narrow;
  return (
    <>
      <View style={isCompact ? stackStyle : styles.panels}>
        <View style={[stackStyle, !isCompact && styles.chordPanel]}>
          <Card variant="well" padding="none" style={styles.display}>
            <ChordDisplay
              size={isCompact ? 'medium' : 'large'}
              isDense={isDense}
            />
            <PadStatusButton
              target={target}
              onPress={() => onOpenSheet('pad')}
              style={styles.padStatus}
            />
          </Card>
          <ChordButtons />
        </View>
        {isCompact ? (
          <ArpeggioPanel onOpenSheet={openArpeggioSheet}>
            {hasModePicker && <ModePicker />}
          </ArpeggioPanel>
        ) : (
          <ArpeggioPanel style={styles.arpeggioPanel}>
            <ModePicker />
            <TimingControls tempo={tempo} />
          </ArpeggioPanel>
        )}
      </View>
      {toolbar}
    </>
  );
});

const useStyles = makeStyles(({ colours }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: SPACE.s },
  stack: { gap: SPACE.s },
  denseStack: { gap: SPACE.xs },
  panels: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.m },
  chordPanel: { flexGrow: 3, flexBasis: CHORD_PANEL_WIDTH },
  arpeggioPanel: {
    flexGrow: 2,
    flexBasis: ARPEGGIO_PANEL_WIDTH,
    justifyContent: 'space-evenly',
  },
  display: { flexGrow: 1 },
  padStatus: { borderTopWidth: 1, borderColor: colours.line },
}));
