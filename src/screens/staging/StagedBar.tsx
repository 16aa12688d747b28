import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../components/ButtonRow';
import { CompactButton } from '../../components/CompactButton';
import { FooterBar } from '../../components/FooterBar';
import { IconButton } from '../../components/IconButton';
import { JobProgress } from '../../components/JobProgress';
import { useJob } from '../../hooks/useJobs';
import { useLayout } from '../../hooks/useLayout';
import { useDraft, useProjectRecord } from '../../hooks/useProject';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useSize } from '../../hooks/useSize';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWorkflows } from '../../hooks/useWorkflows';
import { hasMusic } from '../../music/backup';
import { playPreview } from '../../state/preview';
import { COMMIT_JOB } from '../../state/projects/committing';
import { selectCanRedo, selectCanUndo } from '../../state/projects/history';
import { discard, redo, undo } from '../../state/projects/staging';
import { SPACE, TOUCH_TARGET } from '../../theme';
import type { PreviewTarget } from '../../workflows/preview/PreviewState';
import { PreviewButton } from '../preview/PreviewButton';
import { PreviewControls } from '../preview/PreviewControls';
import { PreviewStatus } from '../preview/PreviewStatus';
import { CommitButton } from './CommitButton';
import { CommitNotices } from './CommitNotices';
import { LocalCommitButton } from './LocalCommitButton';
import { ReviewSheet } from './ReviewSheet';
import { StagedSummary } from './StagedSummary';

/** Pass this as `inlineJobKinds` to the `Screen` whose footer is a `StagedBar`. */
export const STAGED_BAR_JOB_KINDS = [COMMIT_JOB];

const STACKED_CONTROLS_HEIGHT = 86;

/** The footer of every screen that edits the chosen project. Its props say what Preview plays. */
export function StagedBar(previewTarget: PreviewTarget): ReactElement | null {
  const dispatch = useAppDispatch();
  const { size, short } = useLayout();
  const isCompact = size === 'phone' || short;
  const isStacked = size === 'phone' && !short;
  const { preview } = useWorkflows();
  const draft = useDraft();
  const record = useProjectRecord();
  const commitJob = useJob(COMMIT_JOB);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  const [isReviewOpen, setIsReviewOpen] = useState(false);
  // One for each layout, because a phone can rotate during a commit.
  const stackedSize = useSize();
  const inlineSize = useSize();
  const controlsSize = isStacked ? stackedSize : inlineSize;
  // A bar that mounts during a commit has not measured its controls.
  const controlsHeight =
    controlsSize.height || (isStacked ? STACKED_CONTROLS_HEIGHT : TOUCH_TARGET);
  const openReview = (): void => setIsReviewOpen(true);

  function togglePreview(): void {
    if (preview.getState().request) {
      preview.stop();
    } else {
      dispatch(playPreview(previewTarget));
    }
  }

  const section = 'Staged edits';
  useShortcuts([
    {
      section,
      keys: 'Space',
      label: 'Start or stop Preview',
      run: togglePreview,
    },
    { section, keys: 'Mod+Z', label: 'Undo', run: () => dispatch(undo()) },
    {
      section,
      keys: ['Mod+Shift+Z', 'Mod+Y'],
      label: 'Redo',
      run: () => dispatch(redo()),
    },
    { section, keys: 'Shift+R', label: 'Review', run: openReview },
    {
      section,
      keys: 'Mod+Backspace',
      label: 'Discard',
      run: () => dispatch(discard()),
    },
  ]);

  if (!draft || !record) {
    return null;
  }
  return (
    <FooterBar>
      {commitJob ? (
        // As high as the controls that it replaces, so that the editor above keeps its size.
        <View style={[styles.progress, { height: controlsHeight }]}>
          <JobProgress job={commitJob} />
        </View>
      ) : (
        <>
          {record.home && (
            <CommitNotices
              home={record.home}
              failure={record.notWritten}
              conflictCount={draft.conflicts.length}
              onReview={openReview}
            />
          )}
          <PreviewStatus isCompact={isCompact} />
          <View
            onLayout={controlsSize.onLayout}
            style={!isStacked && styles.row}
          >
            <View
              style={[
                styles.history,
                isStacked ? styles.stackedHistory : styles.inlineHistory,
              ]}
            >
              <StagedSummary
                editCount={draft.edits.length}
                record={record}
                onPress={openReview}
              />
              {isCompact && <PreviewControls isCompact />}
              <IconButton
                icon={Undo2}
                label="Undo edit"
                disabled={!canUndo}
                onPress={() => dispatch(undo())}
              />
              <IconButton
                icon={Redo2}
                label="Redo edit"
                disabled={!canRedo}
                onPress={() => dispatch(redo())}
              />
            </View>
            <ButtonRow>
              <CompactButton
                label="Discard"
                disabled={draft.edits.length === 0}
                onPress={() => dispatch(discard())}
              />
              <PreviewButton {...previewTarget} />
              {record.home ? (
                <CommitButton
                  home={record.home}
                  disabled={draft.edits.length === 0}
                />
              ) : (
                <LocalCommitButton
                  projectId={record.id}
                  disabled={!hasMusic(draft.staged)}
                />
              )}
            </ButtonRow>
          </View>
        </>
      )}
      {isReviewOpen && (
        <ReviewSheet draft={draft} onClose={() => setIsReviewOpen(false)} />
      )}
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  progress: { justifyContent: 'center' },
  history: { flexDirection: 'row', alignItems: 'center' },
  stackedHistory: { marginTop: -6, marginBottom: SPACE.xs },
  inlineHistory: { flex: 1 },
});
