import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactElement } from 'react';
import { DragPreview } from '../../../components/drag/DragPreview';
import { Text } from '../../../components/Text';
import { useFocusedDraft } from '../../../hooks/useFocusedDraft';
import { useLayout } from '../../../hooks/useLayout';
import { useAppSelector } from '../../../hooks/useStore';
import { getRangeLength } from '../../../music/arrange/indexRange';
import { getPositions } from '../../../music/arrange/songEdits';
import type { Draft } from '../../../music/edits/draft';
import { MAX_SONG_POSITIONS } from '../../../music/limits';
import { buildTimeline } from '../../../music/timeline';
import { selectChosenView } from '../../../state/projects/slice';
import { formatProjectTitle } from '../../../text/projectTitle';
import { ExportMenuButton } from '../../bounce/ExportMenuButton';
import type { ScenesRoutes } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { ProjectChooser } from '../../projects/ProjectChooser';
import { ProjectPlaceholder } from '../../projects/ProjectPlaceholder';
import { STAGED_BAR_JOB_KINDS, StagedBar } from '../../staging/StagedBar';
import { SceneDragPreview } from '../grid/SceneDragPreview';
import { formatLength, SONG_PASSAGE } from './describeSong';
import { PositionSheet, type PositionSheetKind } from './PositionSheet';
import { ScenePalette } from './ScenePalette';
import { SelectionPanel } from './SelectionPanel';
import { SongLayout } from './SongLayout';
import { SongList } from './SongList';
import { SongCommitNotice, SongStorageNotice } from './SongNotices';
import { SongTimeline } from './SongTimeline';
import { usePositionActions } from './usePositionActions';
import { getDraggedRange, useSongDrag, type SongDragItem } from './useSongDrag';
import { useSongPlayback } from './useSongPlayback';
import { useSongSelection } from './useSongSelection';
import { useSongShortcuts } from './useSongShortcuts';

interface EditorProps {
  draft: Draft;
  projectTitle: string;
  initialIndex: number | undefined;
}

function SongEditor({
  draft,
  projectTitle,
  initialIndex,
}: EditorProps): ReactElement {
  const { size, narrow } = useLayout();
  const isPhone = size === 'phone';
  const project = draft.staged;
  const positionCount = getPositions(project).length;
  const timeline = useMemo(
    () => buildTimeline(project, SONG_PASSAGE),
    [project],
  );
  const [sheetKind, setSheetKind] = useState<PositionSheetKind | null>(null);
  const selection = useSongSelection(positionCount, initialIndex);
  const { range } = selection;
  const session = useSongDrag(selection);
  const playback = useSongPlayback(timeline, range);
  const actions = usePositionActions(
    project,
    selection,
    playback,
    setSheetKind,
  );
  useSongShortcuts(positionCount, selection, actions);

  function renderSelection(
    variant: 'toolbar' | 'inspector',
  ): ReactElement | null {
    if (!range || !actions) {
      return null;
    }
    const lengthText = formatLength(
      timeline.sections.slice(range.start, range.end),
      project.tempo,
    );
    return (
      <SelectionPanel
        variant={variant}
        range={range}
        lengthText={lengthText}
        selection={selection}
        actions={actions}
      />
    );
  }

  function renderDraggedItem({
    sceneNumber,
    positionIndex,
  }: SongDragItem): ReactElement {
    const draggedCount =
      positionIndex === null
        ? 1
        : getRangeLength(getDraggedRange(positionIndex, range));
    const title = draggedCount > 1 ? `${draggedCount} positions` : undefined;
    return (
      <SceneDragPreview
        project={project}
        sceneNumber={sceneNumber}
        title={title}
      />
    );
  }

  // The timeline of a project without a song holds scene 1, which is not a position.
  const songLength = formatLength(
    timeline.sections.slice(0, positionCount),
    project.tempo,
  );
  const summary = narrow
    ? songLength
    : `${songLength} · ${positionCount} of ${MAX_SONG_POSITIONS}`;
  const titles =
    size === 'desktop'
      ? { title: projectTitle, subtitle: 'Song' }
      : { title: 'Song', subtitle: isPhone ? summary : undefined };
  return (
    <Screen
      {...titles}
      actions={
        <>
          {!isPhone && <Text variant="mono">{`${summary} positions`}</Text>}
          {project.song && <ExportMenuButton passage={{ kind: 'song' }} />}
        </>
      }
      scrolls={false}
      hasFixedControls
      footer={<StagedBar {...playback.target} />}
      inlineJobKinds={STAGED_BAR_JOB_KINDS}
    >
      {!draft.stored.song && <SongStorageNotice />}
      <SongCommitNotice />
      <SongLayout
        list={
          <SongList
            draft={draft}
            timeline={timeline}
            selection={selection}
            session={session}
          />
        }
        timeline={
          project.song && (
            <SongTimeline
              draft={draft}
              timeline={timeline}
              selectedTicks={playback.selectedTicks}
              selectionActions={selection.actions}
            />
          )
        }
        renderPalette={horizontal => (
          <ScenePalette
            project={project}
            horizontal={horizontal}
            session={session}
            onAdd={selection.actions.reveal}
          />
        )}
        renderSelection={renderSelection}
      />
      <DragPreview session={session} renderItem={renderDraggedItem} />
      {sheetKind && range && (
        <PositionSheet
          kind={sheetKind}
          project={project}
          range={range}
          onClose={() => setSheetKind(null)}
        />
      )}
    </Screen>
  );
}

export function SongScreen({
  route,
}: NativeStackScreenProps<ScenesRoutes, 'Song'>): ReactElement {
  const draft = useFocusedDraft();
  const chosen = useAppSelector(state => state.projects.chosen);
  const projectName = useAppSelector(
    state => selectChosenView(state)?.record.name,
  );
  if (!draft || !chosen) {
    return (
      <Screen title="Song">
        <ProjectChooser />
        <ProjectPlaceholder />
      </Screen>
    );
  }
  return (
    <SongEditor
      key={chosen.id}
      draft={draft}
      projectTitle={formatProjectTitle(chosen.home, projectName)}
      initialIndex={route.params.positionIndex}
    />
  );
}
