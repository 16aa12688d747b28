import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '../../../src/components/Sheet';
import { renderInFrame } from '../../support/screens/render';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };

test('a phone’s sheet pads for the home bar exactly once', () => {
  jest.useFakeTimers();
  renderInFrame(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet visible title="Scene 2" onClose={() => {}} />
    </SafeAreaInsetsContext>,
  );
  const paddedViews = screen.root.findAll(
    node =>
      typeof node.type === 'string' &&
      StyleSheet.flatten(node.props.style)?.paddingBottom === INSETS.bottom,
  );
  expect(paddedViews.length).toBe(1);
});
