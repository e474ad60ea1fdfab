import { screen } from '@testing-library/react-native';

import { pressElement } from './actions';
import { renderApp } from './renderApp';
import { TestDevice } from './TestDevice';

export const FILE_SIZE = 2_000_000;
/** Where the streams are held: 52% of FILE_SIZE. */
export const HOLD_OFFSET = 1024 * 1024;

/** Opens the Workspace on a home directory with the files `fileNames`, whose transfers are held halfway. */
export async function renderWithHeldFiles(fileNames: string[], device = new TestDevice()) {
  const { server } = device;
  device.addTrustedProfile('web-prod');
  for (const name of fileNames)
    server.tree.addFile(`${server.homePath}/${name}`, Buffer.alloc(FILE_SIZE, name));
  server.holdStreams(HOLD_OFFSET);
  const app = await renderApp({ device });
  await pressElement('web-prod');
  await screen.findByText('Connected');
  return app;
}
