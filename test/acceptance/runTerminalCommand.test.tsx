import { screen } from '@testing-library/react-native';

import { enterText } from '../support/app/actions';
import { renderTerminal } from '../support/terminal/renderTerminal';

test('11. Run a terminal command', async () => {
  await renderTerminal();

  await enterText('Terminal input', 'echo ok\r');

  expect(await screen.findByText('ok')).toBeOnTheScreen();
});
