import { screen, waitFor } from '@testing-library/react-native';

import { chooseMenuItem, openMenu, pressElement } from '../support/app/actions';
import { renderApp } from '../support/app/renderApp';
import { TestDevice } from '../support/app/TestDevice';

function FailingTerminalView(): never {
  throw new Error('TerminalView failed to render');
}

/** Starts a download that the server holds, then opens a terminal whose view throws. */
async function failDuringDownload() {
  const device = new TestDevice();
  device.addTrustedProfile('web-prod');
  device.server.tree.addFile('/home/deploy/dump.sql', { size: 1_000_000 });
  device.server.holdStreams(500_000);
  await renderApp({ device, services: { TerminalView: FailingTerminalView } });
  await pressElement('web-prod');
  await openMenu('dump.sql');
  await chooseMenuItem(/^Download/);

  // React reports the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await pressElement(/^(Open t|T)erminal$/);
  await screen.findByText('This screen stopped working');
  return device;
}

test('a transfer finishes while the recovery screen is shown', async () => {
  const { server, localFileSystem } = await failDuringDownload();
  server.releaseStreams();
  await waitFor(() => expect(localFileSystem.tree.listNames('/documents')).toEqual(['dump.sql']));
});

test('the recovery screen leads back to the connections, which are still open', async () => {
  await failDuringDownload();
  await pressElement('Back to Twinport');
  expect(await screen.findByLabelText('Recent: web-prod, Connected')).toBeOnTheScreen();
});
