import { act, fireEvent, screen } from '@testing-library/react-native';
import { ActionMenu } from '../../../src/components/ActionMenu';
import { ConfirmDialog } from '../../../src/components/ConfirmDialog';
import { ErrorBoundary } from '../../../src/components/ErrorBoundary';
import { Text } from '../../../src/components/Text';
import { Toast } from '../../../src/components/Toast';
import { renderInFrame } from '../../support/screens/render';
import { setWindow } from '../../support/screens/window';

const calls: string[] = [];
const record = (name: string) => () => {
  calls.push(name);
};

beforeEach(() => {
  calls.length = 0;
  jest.useFakeTimers();
});

describe.each(['phone', 'desktop'] as const)('on a %s', window => {
  beforeEach(() => setWindow(window));

  test('a question is asked only while visible, and gets one answer', () => {
    const question = (visible: boolean) => (
      <ConfirmDialog
        visible={visible}
        title="Replace project 3?"
        message="Night bus will go."
        confirmLabel="Replace"
        onConfirm={record('confirm')}
        onCancel={record('cancel')}
      />
    );
    renderInFrame(question(true));
    fireEvent.press(screen.getByRole('button', { name: 'Replace' }));
    screen.rerender(question(false));
    act(() => jest.advanceTimersByTime(1000));
    expect(screen.queryByText('Replace project 3?')).toBeNull();
    expect(calls).toEqual(['confirm']);
  });

  test('a menu closes before its action runs', () => {
    renderInFrame(
      <ActionMenu
        visible
        title="Scene 2"
        onClose={record('close')}
        actions={[{ label: 'Delete', onPress: record('delete') }]}
      />,
    );
    fireEvent.press(screen.getByRole('menuitem', { name: 'Delete' }));
    expect(calls).toEqual(['close', 'delete']);
  });

  test('Back asks a sheet to close, and its owner can keep it', () => {
    renderInFrame(
      <ActionMenu
        visible
        title="Scene 2"
        onClose={record('close')}
        actions={[]}
      />,
    );
    fireEvent(screen.getByText('Scene 2'), 'requestClose');
    act(() => jest.advanceTimersByTime(1000));
    expect(calls).toEqual(['close']);
    expect(screen.getByText('Scene 2')).toBeOnTheScreen();
  });
});

test('a toast offers Undo', () => {
  renderInFrame(
    <Toast
      message="Deleted"
      action={{ label: 'Undo', onPress: record('undo') }}
      onDismiss={record('dismiss')}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(calls).toEqual(['undo']);
});

test('a toast goes by itself, but not from under the pointer', () => {
  renderInFrame(<Toast message="Saved" onDismiss={record('dismiss')} />);
  fireEvent(screen.getByText('Saved'), 'pointerEnter');
  act(() => jest.advanceTimersByTime(60000));
  expect(calls).toEqual([]);
  fireEvent(screen.getByText('Saved'), 'pointerLeave');
  act(() => jest.advanceTimersByTime(60000));
  expect(calls).toEqual(['dismiss']);
});

test('a toast that another screen has shown keeps its timeout', () => {
  renderInFrame(
    <Toast
      message="Saved"
      shownTime={Date.now() - 3000}
      onDismiss={record('dismiss')}
    />,
  );
  act(() => jest.advanceTimersByTime(2000));
  expect(calls).toEqual(['dismiss']);
});

test('a screen that fails can be left or tried again', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  let broken = true;
  function Fragile() {
    if (broken) {
      throw new Error('broken');
    }
    return <Text>Mended</Text>;
  }
  renderInFrame(
    <ErrorBoundary onBack={record('back')}>
      <Fragile />
    </ErrorBoundary>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(calls).toEqual(['back']);
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  logged.mockRestore();
});
