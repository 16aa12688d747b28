import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { Slider } from '../../../src/components/Slider';
import { keyDown, layOut, renderInFrame } from '../../support/screens/render';

function showSlider() {
  const onChange = jest.fn();
  const onCommit = jest.fn();
  renderInFrame(
    <Slider
      label="Level"
      value={50}
      min={0}
      max={100}
      onChange={onChange}
      onCommit={onCommit}
    />,
  );
  const slider = screen.getByRole('slider', { name: 'Level' });
  // The thumb travels from 8 to 108.
  layOut(slider, 116, 44);
  return { slider, onChange, onCommit };
}

function drag(end: State) {
  act(() =>
    fireGestureHandler(getByGestureTestId('Level'), [
      { state: State.BEGAN, x: 58 },
      { state: State.ACTIVE, x: 68 },
      { x: 88 },
      { x: 500 },
      { state: end, x: 500 },
    ]),
  );
}

test('a drag reports each value and commits the last', () => {
  const { onChange, onCommit } = showSlider();
  drag(State.END);
  expect(onChange.mock.calls).toEqual([[60], [80], [100]]);
  expect(onCommit.mock.calls).toEqual([[100]]);
});

test('a cancelled drag goes back and commits nothing', () => {
  const { onChange, onCommit } = showSlider();
  drag(State.CANCELLED);
  expect(onChange).toHaveBeenLastCalledWith(50);
  expect(onCommit).not.toHaveBeenCalled();
});

test('a held key commits once, when it is let go', () => {
  const { slider, onCommit } = showSlider();
  keyDown(slider, 'ArrowRight');
  keyDown(slider, 'ArrowRight');
  expect(slider).toHaveAccessibilityValue({ now: 52 });
  fireEvent(slider, 'keyUp');
  expect(onCommit.mock.calls).toEqual([[52]]);
});

test('a screen reader moves it by a step', () => {
  const { slider, onCommit } = showSlider();
  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(onCommit.mock.calls).toEqual([[49]]);
});
