import { act, renderHook } from '@testing-library/react-native';
import { EMPTY_BANK } from '../../src/screens/pads/PadBank';
import { usePadEditor } from '../../src/screens/pads/usePadEditor';
import { createProjectUsingSlot } from '../support/backups/apps';
import { noiseSound } from '../support/backups/sounds';

function renderEditor() {
  return renderHook(
    (id: string) => usePadEditor({ ...EMPTY_BANK, id }, false),
    {
      initialProps: 'first',
    },
  );
}

test.each([
  ['first', 1],
  ['second', 0],
])(
  'a write to the first bank that ends while the %s is shown calls onApplied %i times',
  async (shownBankId, expectedCallCount) => {
    const { result, rerender } = renderEditor();
    const onApplied = jest.fn();
    const write = result.current.applyOperation(
      { kind: 'clear', pads: [] },
      onApplied,
    );
    rerender(shownBankId);
    await write;
    expect(onApplied).toHaveBeenCalledTimes(expectedCallCount);
  },
);

test('a late close of one sheet leaves the next sheet open', () => {
  const { result } = renderEditor();
  act(() => result.current.setSheet({ kind: 'menu', pads: [] }));
  const closeMenu = result.current.closeSheet;
  act(() => result.current.setSheet({ kind: 'bulk' }));
  act(closeMenu);
  expect(result.current.sheet).toEqual({ kind: 'bulk' });
});

test('only the trim of unsaved changes lapses when the sound is replaced', () => {
  const id = { group: 'A', pad: 1 } as const;
  const project = createProjectUsingSlot(1);
  const { result, rerender } = renderHook(
    (seed: number) =>
      usePadEditor(
        { ...EMPTY_BANK, project, soundInfos: { 1: noiseSound(seed) } },
        false,
      ),
    { initialProps: 1 },
  );
  act(() =>
    result.current.setUnsavedChanges(id, {
      trimStart: 20,
      trimLength: 30,
      pan: 4,
    }),
  );
  rerender(2);
  expect(result.current.getUnsavedChanges(id)).toEqual({ pan: 4 });
});
