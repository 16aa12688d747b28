import { createNativeHost } from '../../../drivers/native/host';
import { nativeEvent } from './nativeEvent';

const NONE = { command: false, shift: false, alt: false };
const key = (code, text = '', held = {}) => ({ code, text, ...NONE, ...held });

function setUp(system = 'ios') {
  const calls = [];
  const stateChange = nativeEvent();
  const phone = {
    system,
    isTyping: jest.fn(() => false),
    keys: {
      startListening: jest.fn(),
      onKeyDown: nativeEvent(),
      onKeyUp: nativeEvent(),
      onKeysCancelled: nativeEvent(),
    },
    keepAwake: {
      activateKeepAwake: () => calls.push('screen on'),
      deactivateKeepAwake: () => calls.push('screen free'),
    },
    safeguards: {
      beginBackgroundWork: () => calls.push('begin'),
      endBackgroundWork: () => calls.push('end'),
    },
    appRegistry: { registerHeadlessTask: jest.fn() },
    appState: {
      currentState: 'active',
      addEventListener: (_, listener) => stateChange(listener),
    },
  };
  return { ...phone, calls, stateChange, host: createNativeHost(phone) };
}

test('stays awake until the last of overlapping holds is released', async () => {
  const { host, calls, appRegistry } = setUp();
  const [first, second] = [host.stayAwake(), host.stayAwake()];
  const [, provideTask] = appRegistry.registerHeadlessTask.mock.lastCall;
  const task = provideTask()().then(() => calls.push('task done'));
  first();
  first();
  await new Promise(setImmediate);
  expect(calls).toEqual(['screen on', 'begin']);
  second();
  await task;
  expect(calls.slice(2)).toEqual(['screen free', 'end', 'task done']);
});

test('an alert over the app is not leaving it', () => {
  const { host, stateChange } = setUp();
  const heard = [];
  const stop = host.onForeground(inFront => heard.push(inFront));
  const states = ['inactive', 'active', 'inactive', 'background', 'active'];
  states.forEach(stateChange.emit);
  stop();
  stateChange.emit('background');
  expect(heard).toEqual([false, true]);
});

test.each([
  ['ios', key(0x50, 'UIKeyInputLeftArrow'), 'ArrowLeft'],
  ['ios', key(0x28, '\r'), 'Enter'],
  ['ios', key(0x15, 'r'), 'r'],
  ['android', key(21), 'ArrowLeft'],
  ['android', key(67), 'Backspace'],
  ['android', key(62, ' '), ' '],
  ['android', key(24), 'Unidentified'],
])('on %s, %j is "%s"', (system, event, name) => {
  const { host, keys } = setUp(system);
  const listener = jest.fn();
  host.onKey(listener);
  keys.onKeyDown.emit(event);
  expect(listener.mock.calls).toEqual([[{ key: name, ...NONE }]]);
});

test('the newest listener may take a key, and a text field takes them all', () => {
  const { host, keys, isTyping } = setUp();
  const heard = [];
  host.onKey(press => heard.push(`screen ${press.key}`) > 0);
  const closeSheet = host.onKey(press => press.command);
  keys.onKeyDown.emit(key(4, 'a', { command: true }));
  keys.onKeyDown.emit(key(5, 'b'));
  closeSheet();
  keys.onKeyDown.emit(key(6, 'c', { command: true }));
  isTyping.mockReturnValue(true);
  keys.onKeyDown.emit(key(7, 'd'));
  expect(heard).toEqual(['screen b', 'screen c']);
});

test('a modifier is held until both of its keys are up, or keys are cancelled', () => {
  const { host, keys } = setUp();
  [0xe1, 0xe5, 0xe3].forEach(code => keys.onKeyDown.emit(key(code)));
  keys.onKeyUp.emit(key(0xe1));
  expect(host.modifiers()).toEqual({ command: true, shift: true, alt: false });
  keys.onKeysCancelled.emit();
  expect(host.modifiers()).toEqual(NONE);
});

test.each([
  ['ios', 0x04, 'KeyA'],
  ['ios', 0x27, 'Digit0'],
  ['ios', 0x33, 'Semicolon'],
  ['android', 30, 'KeyA'],
  ['android', 17, 'KeyW'],
  ['android', 50, 'KeyM'],
])(
  'on %s, scan code %d reports one down and one up of %s',
  (system, scanCode, code) => {
    const { host, keys } = setUp(system);
    const listener = jest.fn();
    const event = { ...key(1, 'q'), scanCode };
    host.onPhysicalKey(listener);
    keys.onKeyDown.emit(event);
    keys.onKeyDown.emit(event);
    keys.onKeyUp.emit(event);
    expect(listener.mock.calls).toEqual([
      [{ type: 'down', code }],
      [{ type: 'up', code }],
    ]);
  },
);
