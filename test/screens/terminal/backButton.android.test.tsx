import { act, screen } from '@testing-library/react-native';

import { pressAndroidBack } from '../../support/app/actions';
import { PROMPT, renderTerminal } from '../../support/terminal/renderTerminal';

test('back hides the terminal and stays in the Workspace', async () => {
  await renderTerminal();
  await pressAndroidBack();
  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('back clears a selection first', async () => {
  const { page } = await renderTerminal();
  act(() => page.postToApp({ type: 'selectionChanged', hasSelection: true }));
  await pressAndroidBack();
  expect(page.messages.at(-1)).toEqual({ type: 'clearSelection' });
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});
