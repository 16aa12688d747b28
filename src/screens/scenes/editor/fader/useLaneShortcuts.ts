import { useShortcuts, type Shortcut } from '../../../../hooks/useShortcuts';
import { FADER_PARAMETERS } from '../../../../music/faders';
import { clamp } from '../../../../music/limits';
import type { KeyPress } from '../../../../services/Host';
import { getKeyDirection } from '../tools/keyDirection';
import { useSnapShortcut } from '../tools/useSnapShortcut';
import { getCellRange } from './gestures/pointerSample';
import {
  buildLineEdit,
  buildOffsetEdit,
  getActiveRange,
  getLevelAtTick,
} from './rangeEdits';
import type { LaneEditor } from './useLaneEditor';

const LEVEL_STEP = 8;

export function useLaneShortcuts(editor: LaneEditor): void {
  const { range, endTick, lane } = editor;
  const activeRange = getActiveRange(editor);

  function moveRange(press: KeyPress): void {
    const { from, to } = range ?? { from: 0, to: 0 };
    const tick = getKeyDirection(press) > 0 ? to : from - 1;
    editor.setRange(getCellRange(editor, clamp(tick, 0, endTick - 1)));
  }

  function resizeRange(press: KeyPress): void {
    const { from, to } = range ?? getCellRange(editor, 0);
    const nextTo =
      getKeyDirection(press) > 0
        ? getCellRange(editor, to).to
        : getCellRange(editor, to - 1).from;
    editor.setRange({ from, to: nextTo > from ? nextTo : to });
  }

  function tiltRange(press: KeyPress): void {
    const endLevel =
      getLevelAtTick(editor, activeRange.to - 1) +
      getKeyDirection(press) * LEVEL_STEP;
    editor.stageEdit(
      buildLineEdit(
        activeRange,
        getLevelAtTick(editor, activeRange.from),
        endLevel,
      ),
    );
  }

  const shortcuts: Omit<Shortcut, 'section'>[] = [
    {
      keys: ['ArrowLeft', 'ArrowRight'],
      label: 'Choose a step',
      run: moveRange,
    },
    {
      keys: ['Shift+ArrowLeft', 'Shift+ArrowRight'],
      label: 'Shorten or extend the range',
      run: resizeRange,
    },
    {
      keys: ['Mod+A', 'Escape'],
      label: 'Choose the whole pattern',
      run: () => editor.setRange(null),
    },
    {
      keys: ['ArrowUp', 'ArrowDown'],
      label: 'Raise or lower the range',
      run: press =>
        editor.stageEdit(
          buildOffsetEdit(editor, getKeyDirection(press) * LEVEL_STEP),
        ),
    },
    {
      keys: ['Shift+ArrowUp', 'Shift+ArrowDown'],
      label: 'Ramp up or down over the range',
      run: tiltRange,
    },
    {
      keys: ['Delete', 'Backspace'],
      label: 'Erase the range',
      run: () => editor.stageEdit({ kind: 'erase', ...activeRange }),
    },
    {
      keys: ['Alt+ArrowUp', 'Alt+ArrowDown'],
      label: 'Previous or next parameter',
      run: press =>
        editor.selectParameter(
          clamp(
            lane.parameter - getKeyDirection(press),
            0,
            FADER_PARAMETERS.length - 1,
          ),
        ),
    },
  ];
  useShortcuts(shortcuts.map(shortcut => ({ ...shortcut, section: 'Fader' })));
  useSnapShortcut();
}
