import { fireEvent, screen } from '@testing-library/react-native';
import { StartupScreen } from '../../src/screens/startup/StartupScreen';
import { renderInFrame } from '../support/screens/render';

const FAILED_PHASE = {
  name: 'failed',
  failure: { code: 'storage', message: 'The disk is full.' },
};

function renderPhase(phase) {
  const handlers = { onRetry: jest.fn(), onTakeOver: jest.fn() };
  renderInFrame(<StartupScreen phase={phase} {...handlers} />);
  return handlers;
}

test('the start-up spinner has a label', () => {
  renderPhase({ name: 'opening' });
  expect(screen.getByLabelText('Opening Padloft')).toBeOnTheScreen();
});

test('a failed start-up shows its cause', () => {
  renderPhase(FAILED_PHASE);
  expect(screen.getByText('The disk is full.')).toBeOnTheScreen();
});

test('a failed start-up can be retried', () => {
  const { onRetry } = renderPhase(FAILED_PHASE);
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('a second window can take over from the first', () => {
  const { onTakeOver } = renderPhase({ name: 'openElsewhere', busy: false });
  fireEvent.press(screen.getByRole('button', { name: 'Use Padloft here' }));
  expect(onTakeOver).toHaveBeenCalledTimes(1);
});
