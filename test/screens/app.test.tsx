import { screen } from '@testing-library/react-native';
import { TestApp } from '../support/app/TestApp';
import { renderApp } from '../support/screens/renderApp';

test('the header names the connected unit', async () => {
  await renderApp(await TestApp.connected({ model: 'ep40' }));

  expect(screen.getByLabelText('EP-40 connected')).toBeOnTheScreen();
});
