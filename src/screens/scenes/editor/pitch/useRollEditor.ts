import { useMemo, useState } from 'react';
import { OverlayStore } from '../../../../components/timeline/overlayStore';
import { useAuditionNote } from '../../../../hooks/useAuditionNote';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useStage } from '../../../../hooks/useStage';
import { useAppDispatch } from '../../../../hooks/useStore';
import { DEFAULT_VELOCITY } from '../../../../music/limits';
import { getEndTick } from '../../../../music/notes/editScope';
import {
  buildCellGrid,
  buildGrid,
  type Snap,
} from '../../../../music/notes/grid';
import {
  getNoteKey,
  planNoteEdit,
  type NoteEdit,
} from '../../../../music/notes/noteEdit';
import { indexPattern } from '../../../../music/notes/patternIndex';
import { padAt } from '../../../../music/pads';
import { eventsBetween } from '../../../../music/patterns';
import type { Note } from '../../../../music/project';
import { CHROMATIC, listScalePitches } from '../../../../music/scales';
import { editorMoved } from '../../../../state/editor';
import { Listeners } from '../../../../types/Listeners';
import { useActivePad } from '../useActivePad';
import type { Cell, RollEditor, RollOverlay } from './RollEditor';

export function useRollEditor(target: EditorTarget): RollEditor {
  const { group, patternId, pattern } = target;
  const { signature } = target.scene;
  const project = target.draft.staged;
  const dispatch = useAppDispatch();
  const stage = useStage();
  const audition = useAuditionNote();
  const pad = useActivePad(target);
  const [{ snap, tonality: chosenTonality, isScaleLocked }] = useEditorTools();
  const [overlay] = useState(() => new OverlayStore<RollOverlay>());
  const [revealRequests] = useState(() => new Listeners<[Cell]>());
  // Keys, unlike object references, survive a commit or a refresh.
  const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<number>>(
    new Set(),
  );
  const [cursor, setCursor] = useState<Cell | null>(null);
  const [lastUsed, setLastUsed] = useState<{ note: Note; snap: Snap } | null>(
    null,
  );

  const padId = { group, pad };
  const endTick = getEndTick(pattern, signature);
  const cellGrid = buildCellGrid(snap, signature);
  const notes = useMemo(
    () => eventsBetween(indexPattern(pattern).notesByPad[pad - 1], 0, endTick),
    [pattern, pad, endTick],
  );
  const selection = useMemo(
    () => notes.filter(note => selectedKeys.has(getNoteKey(note))),
    [notes, selectedKeys],
  );
  const tonality = useMemo(
    () => chosenTonality ?? { key: project.key, scale: project.scale },
    [chosenTonality, project.key, project.scale],
  );

  function selectNotes(selected: readonly Note[]): void {
    setSelectedKeys(new Set(selected.map(getNoteKey)));
    setCursor(null);
    if (selected.length === 1) {
      setLastUsed({ note: selected[0], snap });
    }
  }

  function createNote({ tick, pitch }: Cell): Note {
    const template =
      lastUsed?.snap === snap && lastUsed.note.pad === pad
        ? lastUsed.note
        : null;
    const velocity = template?.velocity ?? DEFAULT_VELOCITY;
    return {
      kind: 'note',
      tick,
      pad,
      pitch,
      velocity,
      length: template?.length || cellGrid.step,
      spare: 0,
    };
  }

  function stageEdit(edit: NoteEdit): void {
    stage(current => planNoteEdit(current, { patternId, signature }, edit));
    selectNotes(edit.after);
    const [firstNote] = [...edit.after, ...edit.before];
    if (firstNote) {
      // Pins the default pad, which the edit could change, and makes other tabs open here.
      dispatch(editorMoved({ pad, tick: firstNote.tick }));
    }
  }

  return {
    padId,
    rootPitch: padAt(project, padId).root,
    signature,
    endTick,
    notes,
    selection,
    cursor,
    grid: buildGrid(snap, signature),
    cellGrid,
    tonality,
    allowedPitches: listScalePitches(isScaleLocked ? tonality : CHROMATIC),
    overlay,
    revealRequests,
    selectNotes,
    setCursor: cell => {
      selectNotes([]);
      setCursor(cell);
      revealRequests.emit(cell);
    },
    createNote,
    stageEdit,
    auditionNote: (pitch, velocity = DEFAULT_VELOCITY) =>
      audition(padId, pitch, velocity),
  };
}
