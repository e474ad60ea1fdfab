import { waitFor } from '@testing-library/react-native';

import { pressElement } from '../support/app/actions';
import { renderWithHeldFiles } from '../support/app/renderWithHeldFiles';
import { findInTransferRow, openTransferQueue, queueTransfers } from '../support/app/transferActions';

it('9. cancels a download and leaves no partial file', async () => {
  const { device } = await renderWithHeldFiles(['dump.sql']);
  const { tree } = device.localFileSystem;
  await queueTransfers('Download', 'dump.sql');
  await openTransferQueue();
  await findInTransferRow('dump.sql', /^52%/);
  expect(tree.listNames('/documents')).toHaveLength(1);

  await pressElement('Cancel dump.sql');

  await findInTransferRow('dump.sql', /^Cancelled/);
  await waitFor(() => expect(tree.listNames('/documents')).toEqual([]));
});
