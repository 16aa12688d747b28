import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useInstrument } from '../../hooks/useInstrument';
import { useLayout } from '../../hooks/useLayout';
import { useOnLeave } from '../../hooks/useOnLeave';
import { usePlayTarget, useTempoAndTonality } from '../../hooks/usePlayTarget';
import { useIsPreviewActive } from '../../hooks/usePreview';
import { useAppSelector } from '../../hooks/useStore';
import { useHost } from '../../hooks/useWorkflows';
import { selectBackups } from '../../state/backups/slice';
import { selectUnit } from '../../state/connection/slice';
import { selectCanRedo } from '../../state/projects/history';
import { selectChosenView } from '../../state/projects/slice';
import type { RootState } from '../../state/store';
import { SPACE } from '../../theme';
import type { PlayRoutes } from '../navigation/routes';
import { Screen } from '../navigation/Screen';
import { STAGED_BAR_JOB_KINDS } from '../staging/StagedBar';
import { ChordDisplay } from './chords/ChordDisplay';
import { FirstRunFooter } from './FirstRunFooter';
import { ControlStrip } from './keyboard/ControlStrip';
import { Keyboard } from './keyboard/Keyboard';
import { TypingLegend } from './keyboard/TypingLegend';
import { useMusicalTyping } from './keyboard/useMusicalTyping';
import { PadStatusButton } from './pad/PadStatusButton';
import { PlayControls } from './PlayControls';
import { PlaySheets, type SheetName } from './PlaySheets';
import { RecordButton } from './record/RecordButton';
import { TakeFooter } from './record/TakeFooter';
import { useKeyRecorder } from './record/useKeyRecorder';
import { useTargetUnit } from './useTargetUnit';

/** Below this window height the keys need the room, and only the pad sheet has the first-run actions. */
const MIN_HEIGHT_FOR_FIRST_RUN_FOOTER = 760;

function selectIsFirstRun(state: RootState): boolean {
  return (
    !selectUnit(state) &&
    Object.keys(state.projects.views).length === 0 &&
    selectBackups(state).length === 0
  );
}

export function PlayScreen({
  navigation,
  route,
}: NativeStackScreenProps<PlayRoutes, 'Play'>): ReactElement {
  const { deviceClass } = useHost();
  const { size, short } = useLayout();
  const { height } = useWindowDimensions();
  const target = usePlayTarget();
  const { tonality } = useTempoAndTonality(target);
  const recorder = useKeyRecorder(target?.pad ?? null);
  const isPreviewActive = useIsPreviewActive();
  const hasEdits = useAppSelector(state =>
    Boolean(selectChosenView(state)?.draft?.edits.length),
  );
  const canRedo = useAppSelector(selectCanRedo);
  const isFirstRun = useAppSelector(selectIsFirstRun);
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = useCallback(() => setSheetName(null), []);
  useOnLeave(closeSheet);
  useInstrument(target);
  useTargetUnit(target?.readiness ? target.record.home : null);
  useMusicalTyping();

  useEffect(() => {
    if (route.params?.opensPadSheet) {
      setSheetName('pad');
      navigation.setParams({ opensPadSheet: false });
    }
  }, [navigation, route.params]);

  const hasStagedTake = recorder.lastTake !== null && (hasEdits || canRedo);
  const hasFooter =
    recorder.state.status !== 'idle' || hasStagedTake || isPreviewActive;
  const idleFooter = isFirstRun &&
    height >= MIN_HEIGHT_FOR_FIRST_RUN_FOOTER && <FirstRunFooter />;
  const isCompact = size === 'phone' || short;
  const showsTyping = deviceClass !== 'phone' && !isCompact;
  const spacing = isCompact ? SPACE.s : SPACE.m;

  return (
    <Screen
      title="Play"
      scrolls={false}
      actions={
        <>
          {short && <ChordDisplay size="small" />}
          {short && (
            <PadStatusButton
              target={target}
              isCompact
              onPress={() => setSheetName('pad')}
            />
          )}
          <RecordButton target={target} recorder={recorder} />
        </>
      }
      footer={hasFooter ? <TakeFooter recorder={recorder} /> : idleFooter}
      inlineJobKinds={hasFooter ? STAGED_BAR_JOB_KINDS : []}
      hasFixedControls
      contentStyle={{ gap: spacing, paddingBottom: spacing }}
    >
      <View style={styles.controls}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{ gap: spacing, paddingHorizontal: SPACE.m }}
        >
          <PlayControls
            target={target}
            hasFooter={hasFooter || isFirstRun}
            onOpenSheet={setSheetName}
          />
        </ScrollView>
      </View>
      <View style={[styles.instrument, short && styles.shortInstrument]}>
        <ControlStrip control="pitchBend" />
        <ControlStrip control="modulation" />
        <Keyboard tonality={tonality} showsTypingLabels={showsTyping} />
      </View>
      {showsTyping && <TypingLegend />}
      {sheetName && (
        <PlaySheets name={sheetName} target={target} onClose={closeSheet} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1, marginHorizontal: -SPACE.m },
  instrument: { flex: 1, minHeight: 136, flexDirection: 'row', gap: SPACE.xs },
  shortInstrument: { minHeight: 104 },
});
