import { screen } from '@testing-library/react-native';

import { renderWithHeldFiles } from '../support/app/renderWithHeldFiles';
import { findInTransferRow, openTransferQueue, queueTransfers } from '../support/app/transferActions';

it('8. runs two of four downloads, and starts the next when one completes', async () => {
  const names = ['a.bin', 'b.bin', 'c.bin', 'd.bin'];
  const { server } = await renderWithHeldFiles(names);

  await queueTransfers('Download', ...names);
  await openTransferQueue();

  await findInTransferRow('a.bin', /^Downloading/);
  await findInTransferRow('b.bin', /^Downloading/);
  await findInTransferRow('c.bin', 'Queued');
  await findInTransferRow('d.bin', 'Queued');

  server.releaseStreams('a.bin');

  await findInTransferRow('a.bin', /^Completed/);
  await findInTransferRow('c.bin', /^Downloading/);
  await findInTransferRow('d.bin', 'Queued');
  expect(screen.getAllByText(/^Downloading( · .* left)?$/)).toHaveLength(2);
});
