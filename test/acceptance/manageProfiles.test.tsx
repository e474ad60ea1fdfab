import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressElement } from '../support/app/actions';
import { renderApp } from '../support/app/renderApp';

async function fillNewConnection() {
  await renderApp();
  await pressElement('New connection');
  await enterText('Host', 'srv.example.test');
  await enterText('Port', '22');
  await enterText('Username', 'deploy');
  await enterText('Password', 'correct horse');
  await waitFor(() => expect(screen.getByLabelText('Save')).toBeEnabled());
}

test('1. a saved profile appears in the list and in a search', async () => {
  await fillNewConnection();
  await pressElement('Save');
  expect(await screen.findByText('deploy@srv.example.test')).toBeOnTheScreen();

  await enterText('Search connections', 'srv');
  expect(await screen.findByText('Results')).toBeOnTheScreen();
  expect(screen.getByText('deploy@srv.example.test')).toBeOnTheScreen();
});

test('2. port 70000 shows an inline error and disables Save', async () => {
  await fillNewConnection();
  await enterText('Port', '70000');
  expect(await screen.findByText('Port must be between 1 and 65535')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save')).toBeDisabled();
});
