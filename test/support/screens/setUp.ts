import { configure } from '@testing-library/react-native';
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { setWindow } from './window';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 10000 });

beforeEach(() => {
  setWindow('phone');
  // The preset's views never answer, and a dropdown opens only once it knows its place.
  jest
    .mocked(View.prototype.measureInWindow)
    .mockImplementation(answer => answer(16, 100, 120, 44));
});
