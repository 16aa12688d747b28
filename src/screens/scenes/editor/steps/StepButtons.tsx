import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewKeyEvent } from '../../../../components/keyboard';
import { spokenName } from '../../../../components/spokenName';
import type { CellLayout } from './cellLayout';
import { describeCell } from './describeStep';
import type { StepEditor } from './StepEditor';

interface Props {
  editor: StepEditor;
  layout: CellLayout;
}

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'select', label: 'Select step' },
];

/** The active pad's steps for keyboards and screen readers. The parent's gesture handles pointers. */
export function StepButtons({ editor, layout }: Props): ReactElement[] {
  const { cursor, matrix } = editor;
  const cursorViewRef = useRef<View>(null);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    if (hasFocusRef.current) {
      cursorViewRef.current?.focus();
    }
  }, [cursor.step]);

  function handleKeyDown(event: ViewKeyEvent): void {
    if (['Enter', ' '].includes(event.nativeEvent.key)) {
      event.preventDefault();
      editor.toggleStep(cursor);
    }
  }

  return layout.boxes
    .filter(({ address }) => address.pad === cursor.pad)
    .map(({ address, rect }, index) => {
      const isCursor = address.step === cursor.step;
      return (
        <View
          key={index}
          ref={isCursor ? cursorViewRef : undefined}
          accessible
          role="button"
          aria-label={spokenName(
            `Step ${address.step + 1}`,
            ...describeCell(matrix.getCell(address)),
          )}
          tabIndex={isCursor ? 0 : -1}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'activate'
              ? editor.toggleStep(address)
              : editor.setCursor(address)
          }
          onFocus={() => {
            hasFocusRef.current = true;
          }}
          onBlur={() => {
            hasFocusRef.current = false;
          }}
          onKeyDown={handleKeyDown}
          style={[styles.button, rect]}
        />
      );
    });
}

const styles = StyleSheet.create({
  button: { position: 'absolute', borderRadius: 4 },
});
