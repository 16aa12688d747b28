import {
  confirmBeforeClose,
  waitUntilIdle,
} from '../../../drivers/web/confirmBeforeClose';

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(globalThis, { window: new EventTarget() });
});

afterEach(() => {
  jest.useRealTimers();
  Reflect.deleteProperty(globalThis, 'window');
});

test('the gap between two transfers is not idle', async () => {
  const handleIdle = jest.fn();
  const endFirstTransfer = confirmBeforeClose();
  waitUntilIdle().then(handleIdle);
  endFirstTransfer();
  await jest.advanceTimersByTimeAsync(50);
  const endSecondTransfer = confirmBeforeClose();
  await jest.advanceTimersByTimeAsync(60_000);
  endSecondTransfer();
  expect(handleIdle).not.toHaveBeenCalled();
});

test('the window is idle a second after the last transfer', async () => {
  const handleIdle = jest.fn();
  const endTransfer = confirmBeforeClose();
  waitUntilIdle().then(handleIdle);
  endTransfer();
  await jest.advanceTimersByTimeAsync(1000);
  expect(handleIdle).toHaveBeenCalled();
});
