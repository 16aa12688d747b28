import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/Button';
import { Checkbox } from '../../../src/components/Checkbox';
import { Dropdown } from '../../../src/components/Dropdown';
import { GroupPicker } from '../../../src/components/GroupPicker';
import { SearchField } from '../../../src/components/SearchField';
import { Segmented } from '../../../src/components/Segmented';
import { Stepper } from '../../../src/components/Stepper';
import { Switch } from '../../../src/components/Switch';
import { TextField } from '../../../src/components/TextField';
import { keyDown, renderInFrame } from '../../support/screens/render';
import { setWindow } from '../../support/screens/window';

const OPTIONS = [
  { value: 0, label: 'Off' },
  { value: 24, label: '1/16' },
  { value: 48, label: '1/8' },
];
const changed = jest.fn();

beforeEach(() => changed.mockClear());

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ busy: true }, 0],
])('a button with %j is pressed %i times', (state, times) => {
  renderInFrame(<Button label="Commit" onPress={changed} {...state} />);
  fireEvent.press(screen.getByRole('button', { name: 'Commit', ...state }));
  expect(changed).toHaveBeenCalledTimes(times);
});

test('a resize clears the hover highlight', () => {
  renderInFrame(<Button label="Commit" onPress={changed} />);
  const getMarkup = () => JSON.stringify(screen.toJSON());
  const restingMarkup = getMarkup();
  fireEvent(screen.getByRole('button'), 'pointerEnter', {
    nativeEvent: { pointerType: 'mouse' },
  });
  expect(getMarkup()).not.toBe(restingMarkup);

  act(() => setWindow('desktop'));

  expect(getMarkup()).toBe(restingMarkup);
});

test('segments are chosen by touch and by the arrow keys, which wrap', () => {
  renderInFrame(
    <Segmented label="Snap" options={OPTIONS} value={0} onChange={changed} />,
  );
  fireEvent.press(screen.getByRole('tab', { name: '1/16', selected: false }));
  keyDown(
    screen.getByRole('tab', { name: 'Off', selected: true }),
    'ArrowLeft',
  );
  expect(changed.mock.calls).toEqual([[24], [48]]);
});

test('groups are named with their details', () => {
  renderInFrame(
    <GroupPicker value="A" details={{ B: '02' }} onChange={changed} />,
  );
  expect(screen.getByRole('tab', { name: 'Group A' })).toBeSelected();
  fireEvent.press(screen.getByRole('tab', { name: 'Group B, 02' }));
  expect(changed).toHaveBeenCalledWith('B');
});

test('Space turns a switch off', () => {
  renderInFrame(<Switch label="Large grid" value onChange={changed} />);
  keyDown(
    screen.getByRole('switch', { name: 'Large grid', checked: true }),
    ' ',
  );
  expect(changed.mock.calls).toEqual([[false]]);
});

test('a partly ticked checkbox becomes ticked', () => {
  renderInFrame(<Checkbox label="All" checked="mixed" onChange={changed} />);
  fireEvent.press(screen.getByRole('checkbox', { checked: 'mixed' }));
  expect(changed).toHaveBeenCalledWith(true);
});

test('a stepper stops at its end, and its fractions stay exact', () => {
  renderInFrame(
    <Stepper
      label="Pitch"
      value={0.4}
      min={0}
      max={0.4}
      step={0.1}
      onChange={changed}
    />,
  );
  expect(screen.getByRole('button', { name: 'Increase Pitch' })).toBeDisabled();
  keyDown(screen.getByRole('spinbutton'), 'ArrowUp');
  fireEvent.press(screen.getByRole('button', { name: 'Decrease Pitch' }));
  expect(changed.mock.calls).toEqual([[0.3]]);
});

test('a field shows its count, and its error in place of its hint', () => {
  renderInFrame(
    <TextField
      label="Name"
      value="kick"
      limit={16}
      hint="Short"
      error="Taken"
      onChange={changed}
    />,
  );
  expect(screen.getByText('4/16')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent('Taken');
  expect(screen.queryByText('Short')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Name'), 'snare');
  expect(changed).toHaveBeenCalledWith('snare');
});

test('a search can be cleared', () => {
  renderInFrame(<SearchField label="Search" value="kick" onChange={changed} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(changed).toHaveBeenCalledWith('');
});

test('a dropdown opens, marks the choice and closes on another', () => {
  renderInFrame(
    <Dropdown label="Snap" options={OPTIONS} value={24} onChange={changed} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Snap, 1/16' }));
  expect(screen.getByRole('menuitem', { name: '1/16' })).toBeSelected();
  fireEvent.press(screen.getByRole('menuitem', { name: 'Off' }));
  expect(changed.mock.calls).toEqual([[0]]);
  expect(screen.queryByRole('menuitem')).toBeNull();
});
