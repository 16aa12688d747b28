import { useShortcuts, type Shortcut } from '../../../../hooks/useShortcuts';
import { MAX_RATCHET } from '../../../../music/steps/ratchets';
import type { StepAddress } from '../../../../music/steps/StepMatrix';
import {
  listLengthChoices,
  type StepField,
} from '../../../../music/steps/stepValues';
import { getKeyDirection } from '../tools/keyDirection';
import type { StepEditor } from './StepEditor';

const ARROW_DELTAS: Record<string, StepAddress> = {
  ArrowLeft: { pad: 0, step: -1 },
  ArrowRight: { pad: 0, step: 1 },
  ArrowUp: { pad: -1, step: 0 },
  ArrowDown: { pad: 1, step: 0 },
};
const ARROW_KEYS = Object.keys(ARROW_DELTAS);
const VELOCITY_INCREMENT = 10;

export function useStepShortcuts(editor: StepEditor): void {
  const { cursor, cursorCell: cell, setCursorField } = editor;

  function moveCursor({ pad, step }: StepAddress): void {
    editor.setCursor({ pad: cursor.pad + pad, step: cursor.step + step });
  }

  function adjustField(field: StepField, delta: number): void {
    if (cell) {
      setCursorField(field, cell[field] + delta);
    }
  }

  function adjustLength(indexDelta: number): void {
    if (cell) {
      const lengths = listLengthChoices(cell);
      setCursorField(
        'length',
        lengths[lengths.indexOf(cell.length) + indexDelta] ?? cell.length,
      );
    }
  }

  const shortcuts: Omit<Shortcut, 'section'>[] = [
    {
      keys: ARROW_KEYS,
      label: 'Choose a step',
      run: ({ key }) => moveCursor(ARROW_DELTAS[key]),
    },
    {
      keys: ['Shift+PageUp', 'Shift+PageDown'],
      label: 'Previous or next bar',
      run: ({ key }) =>
        editor.openPage(
          editor.pages.indexOf(editor.page) + (key === 'PageUp' ? -1 : 1),
        ),
    },
    {
      keys: 'Enter',
      label: 'Add or remove its note',
      run: () => editor.toggleStep(cursor),
    },
    {
      keys: ['Delete', 'Backspace'],
      label: 'Remove its note',
      run: () => cell && editor.toggleStep(cursor),
    },
    {
      keys: ARROW_KEYS.map(key => `Shift+${key}`),
      label: 'Move the note',
      run: ({ key }) => editor.moveCursorCell(ARROW_DELTAS[key]),
    },
    {
      keys: ['Alt+ArrowLeft', 'Alt+ArrowRight'],
      label: 'Nudge by a tick',
      run: press => adjustField('offset', getKeyDirection(press)),
    },
    {
      keys: ['Alt+ArrowUp', 'Alt+ArrowDown'],
      label: 'Higher or lower',
      run: press => adjustField('pitch', getKeyDirection(press)),
    },
    {
      keys: ['[', ']'],
      label: 'Softer or louder',
      run: press =>
        adjustField('velocity', getKeyDirection(press) * VELOCITY_INCREMENT),
    },
    {
      keys: [',', '.'],
      label: 'Shorter or longer',
      run: press => adjustLength(getKeyDirection(press)),
    },
    {
      keys: 'R',
      label: 'Next ratchet',
      run: () =>
        cell && setCursorField('ratchet', (cell.ratchet % MAX_RATCHET) + 1),
    },
    { keys: 'F', label: 'Follow the playhead', run: editor.toggleFollowing },
  ];
  useShortcuts(shortcuts.map(shortcut => ({ ...shortcut, section: 'Steps' })));
}
